import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatNumber } from '@/i18n';
import { Button, Card, Cluster, ProgressBar, Text } from '@/ui';

import { cancelTransfer, useTransfer } from '../store';

export function TransferProgress() {
  const { t } = useTranslation(['backup', 'common']);
  const running = useTransfer((transfer) => transfer.running);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!running) return null;
  const label = t(`phase.${running.phase}`);
  const fraction = running.percent / 100;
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
      {/* Half a restore could leave a note without its folder. */}
      {running.phase !== 'restoring' && (
        <Button compact label={t('common:cancel')} onPress={cancelTransfer} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
