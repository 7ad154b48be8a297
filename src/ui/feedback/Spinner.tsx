import { ActivityIndicator, Platform } from 'react-native';

import type { Tone } from '../theme/palette';
import { useColors } from '../theme/use-theme';

/** iOS draws the indicator at this size, whatever its `size` prop is. */
const IOS_INDICATOR_SIZE = 20;

/** It says nothing to a screen reader, so words or a busy state go beside it. */
export function Spinner({ tone = 'muted', size = 16 }: { tone?: Tone; size?: number }) {
  const scale = Platform.OS === 'ios' ? size / IOS_INDICATOR_SIZE : 1;
  return (
    <ActivityIndicator
      aria-hidden
      size={size}
      color={useColors()[tone]}
      style={{ transform: [{ scale }] }}
    />
  );
}
