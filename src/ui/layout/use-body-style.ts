import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, space } from '../theme/tokens';

/** The gutters of a screen's scrolling body, clear of the home bar. */
export function useBodyStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      ...column,
      paddingHorizontal: space.lg,
      paddingTop: space.sm,
      paddingBottom: bottom + space.xl,
    }),
    [bottom],
  );
}
