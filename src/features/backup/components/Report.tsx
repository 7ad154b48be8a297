import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/i18n';
import { Card, space, Text } from '@/ui';

/** Banners over a row of counts. */
export function Report({ counts, children }: PropsWithChildren<{ counts: [string, number][] }>) {
  return (
    <View style={styles.report}>
      {children}
      {counts.some(([, count]) => count > 0) && (
        <Card padded role="list" style={styles.counts}>
          {counts.map(([label, count]) => (
            <View key={label} accessible role="listitem" style={styles.count}>
              <Text variant="heading">{formatNumber(count)}</Text>
              <Text variant="detail" tone="muted">
                {label}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: space.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { flexGrow: 1, alignItems: 'center' },
});
