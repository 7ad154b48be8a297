import { memo, use } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { space, typeScale, useColors } from '@/ui';

import { useDrawing } from '../../hooks/use-drawing';
import { VoiceContext } from './contexts';
import { Sideways } from './Sideways';
import { useProseStyles } from './use-prose-styles';

/** TeX glyphs are smaller than the system font's at the same font size. */
const GLYPH_SCALE = 1.1;
/** An inline formula cannot wrap or scroll, so it shrinks to this fraction of the window width. */
const MAX_INLINE_WIDTH_RATIO = 0.72;

function TexSource({ tex }: { tex: string }) {
  const proseStyles = useProseStyles();
  return <Text style={[proseStyles.quiet, proseStyles.code]}>{tex}</Text>;
}

export const Formula = memo(function Formula({
  tex,
  display = false,
}: {
  tex: string;
  display?: boolean;
}) {
  const colors = useColors();
  const voice = use(VoiceContext);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const drawing = useDrawing(tex, display);
  if (!drawing) return <TexSource tex={tex} />;

  const fontSize = typeScale[voice === 'main' ? 'body' : 'label'].fontSize * fontScale;
  const maxWidth = display ? Infinity : windowWidth * MAX_INLINE_WIDTH_RATIO;
  const em = Math.min(fontSize * GLYPH_SCALE, maxWidth / drawing.width);
  return (
    <View
      accessible
      role="math"
      aria-label={tex}
      style={!display && { transform: [{ translateY: drawing.depth * em }] }}
    >
      {/* The native view truncates a fractional size, which would shrink a short formula. */}
      <SvgXml
        xml={drawing.svg}
        width={Math.ceil(drawing.width * em)}
        height={Math.ceil(drawing.height * em)}
        color={voice === 'quiet' ? colors.muted : colors.text}
      />
    </View>
  );
});

/** A display formula. While `live`, its TeX may be incomplete, so it is not typeset. */
export function FormulaBlock({ tex, live }: { tex: string; live?: boolean }) {
  return (
    <Sideways contentContainerStyle={styles.block}>
      {live ? <TexSource tex={tex} /> : <Formula tex={tex} display />}
    </Sideways>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xs },
});
