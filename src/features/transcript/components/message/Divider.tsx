import { View } from 'react-native';

import { hairline, makeStyles, space, Text } from '@/ui';

/** A line across the thread, with a remark in it. */
export function Divider({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text variant="caption" tone="subtle" centered style={styles.label}>
        {label}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  line: { flexGrow: 1, minWidth: space.lg, height: hairline, backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
