import { memo, use } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { space, typeScale, useColors } from '@/ui';

import { useDrawing } from '../../hooks/use-drawing';
import { VoiceContext } from './contexts';
import { Sideways } from './Sideways';
import { useProseStyles } from './use-prose-styles';

/** TeX's letters are smaller than the system font's at the same size. */
const ENLARGEMENT = 1.1;
/** A formula in a line cannot wrap or scroll, so a long one shrinks to this share of the screen. */
const WIDEST_INLINE = 0.72;

function Source({ tex }: { tex: string }) {
  const prose = useProseStyles();
  return <Text style={[prose.quiet, prose.code]}>{tex}</Text>;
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
  const screen = useWindowDimensions();
  const drawing = useDrawing(tex, display);
  if (!drawing) return <Source tex={tex} />;

  const fullEm =
    typeScale[voice === 'main' ? 'body' : 'label'].fontSize * screen.fontScale * ENLARGEMENT;
  const em = display ? fullEm : Math.min(fullEm, (screen.width * WIDEST_INLINE) / drawing.width);
  return (
    <View
      accessible
      role="math"
      aria-label={tex}
      style={!display && { transform: [{ translateY: drawing.depth * em }] }}
    >
      <SvgXml
        xml={drawing.svg}
        width={drawing.width * em}
        height={drawing.height * em}
        color={voice === 'quiet' ? colors.muted : colors.text}
      />
    </View>
  );
});

export function FormulaBlock({ tex, closed }: { tex: string; closed: boolean }) {
  return (
    <Sideways contentContainerStyle={styles.block}>
      {closed ? <Formula tex={tex} display /> : <Source tex={tex} />}
    </Sideways>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xs },
});
