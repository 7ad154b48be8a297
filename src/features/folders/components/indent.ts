import type { ViewStyle } from 'react-native';

import { space } from '@/ui';

/** Deeper rows get the same indent, which leaves room for their names. */
const MAX_INDENT_DEPTH = 5;

export function getIndentStyle(depth: number): ViewStyle {
  return { paddingLeft: space.lg * (1 + Math.min(depth, MAX_INDENT_DEPTH)) };
}
