import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { Tone } from './theme/palette';
import { useColors } from './theme/use-theme';

export type Glyph = LucideIcon;

export function Icon({
  icon: Drawing,
  size = 18,
  tone = 'muted',
}: {
  icon: Glyph;
  size?: number;
  tone?: Tone;
}) {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} strokeWidth={tone === 'inverse' ? 2.2 : 1.8} />
    </View>
  );
}
