import type { Message } from '@consort/engine/transcript';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showVersion } from '@/services/storage';
import { IconButton, Text } from '@/ui';

import { useThreadContext } from '../../hooks/use-thread-context';

export function VersionPager({ message: { id, ownerId } }: { message: Message }) {
  const { t } = useTranslation('conversation');
  const { versions, isIdle } = useThreadContext();
  const version = versions[id];
  if (!version) return null;
  const { index, count } = version;
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        size={16}
        label={t('version.previous')}
        disabled={!isIdle || index === 0}
        onPress={() => showVersion(ownerId, id, index - 1)}
      />
      <Text variant="detail" tone="muted" style={styles.position}>
        {index + 1}/{count}
      </Text>
      <IconButton
        icon={ChevronRight}
        size={16}
        label={t('version.next')}
        disabled={!isIdle || index === count - 1}
        onPress={() => showVersion(ownerId, id, index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  position: { marginHorizontal: -8, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
});
