import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/i18n';
import { Card, space, Text } from '@/ui';

/** Stacks the banners and counts that describe a finished restore or import. */
export function TransferReport({ children }: PropsWithChildren) {
  return <View style={styles.report}>{children}</View>;
}

/** Renders nothing if every count is zero. */
export function CountsCard({ counts }: { counts: { label: string; count: number }[] }) {
  if (counts.every(({ count }) => count === 0)) return null;
  return (
    <Card padded role="list" style={styles.counts}>
      {counts.map(({ label, count }) => (
        <View key={label} accessible role="listitem" style={styles.count}>
          <Text variant="heading" tone={count > 0 ? 'text' : 'subtle'}>
            {formatNumber(count)}
          </Text>
          <Text variant="detail" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  report: { gap: space.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { flexGrow: 1, alignItems: 'center' },
});
