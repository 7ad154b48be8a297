import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { Tone } from './theme/palette';
import { typeScale, type TextVariant } from './theme/tokens';
import { useColors } from './theme/use-theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  strong?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  centered,
  style,
  ...props
}: Props) {
  const color = useColors()[tone];
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        strong && styles.strong,
        centered && styles.centered,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
