import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePending } from '@/hooks/use-pending';
import { IconButton, showFault, showMenu, Spinner, TARGET } from '@/ui';

import { useLeaveAfter } from '../../hooks/use-leave-after';
import { serverPageHref } from '../../model/hrefs';
import type { Server } from '../../model/records';
import { askToRemoveServer } from '../../model/removals';

export function ServerActions({ server }: { server: Server }) {
  const { t } = useTranslation(['servers', 'common']);
  const [handleRemove, isRemoving] = usePending(
    useLeaveAfter(() => askToRemoveServer(server)),
    showFault,
  );
  const openMenu = () =>
    showMenu({
      title: server.name,
      subtitle: server.baseUrl,
      items: [
        {
          label: t('edit'),
          icon: Pencil,
          onPress: () => router.navigate(serverPageHref(server.id, 'edit')),
        },
        { label: t('remove.action'), icon: Trash, danger: true, onPress: handleRemove },
      ],
    });

  if (!isRemoving)
    return <IconButton icon={Ellipsis} label={t('common:more')} onPress={openMenu} />;
  return (
    <View role="status" aria-label={t('remove.pending')} style={styles.pending}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({ pending: { width: TARGET } });
