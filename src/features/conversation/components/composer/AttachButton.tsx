import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, showMenu, Spinner, TARGET } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { attachFiles, useIsAttaching } from '../../model/attachments/attach-files';
import { pickDocuments, pickPhotos, takePhoto } from '../../model/attachments/pickers';

const PICKERS = [
  { name: 'photos', icon: Images, pick: pickPhotos },
  { name: 'camera', icon: Camera, pick: takePhoto },
  { name: 'documents', icon: FileText, pick: pickDocuments },
] as const;

export function AttachButton({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation('conversation');
  const { chatId } = useChatContext();
  const isAttaching = useIsAttaching(chatId);

  function openMenu() {
    showMenu({
      title: t('attach.title'),
      subtitle: t('attach.hint'),
      items: PICKERS.map(({ name, icon, pick }) => ({
        label: t(`attach.${name}`),
        icon,
        onPress: async () => attachFiles(chatId, await pick()),
      })),
    });
  }

  if (isAttaching) {
    return (
      <View accessible role="status" aria-label={t('attach.preparing')} style={styles.progress}>
        <Spinner />
      </View>
    );
  }
  return (
    <IconButton icon={Paperclip} label={t('attach.title')} disabled={disabled} onPress={openMenu} />
  );
}

const styles = StyleSheet.create({ progress: { width: TARGET, alignItems: 'center' } });
