import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { tintOf, type StatusTone } from '../theme/palette';
import { radius, space } from '../theme/tokens';
import { useColors } from '../theme/use-theme';
import { Spinner } from './Spinner';

interface Props {
  label: string;
  tone?: StatusTone;
  /** A word on a tint, in place of a dot and a word. */
  pill?: boolean;
  busy?: boolean;
}

/** A state, always in words as well as in colour. */
export function Status({ label, tone = 'muted', pill, busy }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.status, pill && [styles.pill, { backgroundColor: tintOf(colors, tone) }]]}>
      {busy ? (
        <Spinner tone={tone} size={12} />
      ) : (
        !pill && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      )}
      <Text variant={pill ? 'caption' : 'detail'} tone={tone} strong={pill} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  pill: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.md },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  label: { flexShrink: 1 },
});
