import { ActivityIndicator } from 'react-native';

import type { Tone } from '../theme/palette';
import { useColors } from '../theme/use-theme';

/** It says nothing to a screen reader, so words or a busy state go beside it. */
export function Spinner({ tone = 'muted', size = 16 }: { tone?: Tone; size?: number }) {
  return <ActivityIndicator aria-hidden size={size} color={useColors()[tone]} />;
}
