import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '@/i18n';
import { Button, Card, Cluster, ProgressBar, Text } from '@/ui';

import { cancelTransfer, useTransfer } from '../store';

export function TransferProgress() {
  const { t } = useTranslation(['backup', 'common']);
  const progress = useTransfer((transfer) => transfer.progress);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!progress) return null;
  const label = t(`phase.${progress.phase}`);
  const fraction = progress.percent / 100;
  return (
    <Card padded>
      <Cluster>
        <Text strong style={styles.label}>
          {label}
        </Text>
        <Text variant="label" tone="muted">
          {formatNumber(fraction, 'percent')}
        </Text>
      </Cluster>
      <ProgressBar label={label} fraction={fraction} />
      {/* A restore cannot be cancelled: a partial one could leave dangling references. */}
      {progress.phase !== 'restoring' && (
        <Button compact label={t('common:cancel')} onPress={cancelTransfer} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
