import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../theme/tokens';

/** Chips, pills or buttons side by side, wrapping where they do not fit. */
export function Cluster({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.cluster, style]} />;
}

const styles = StyleSheet.create({
  cluster: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
});
