import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { CopyButton, makeStyles, radius, space, Text, typeScale } from '@/ui';

import { useLatest } from '../../hooks/use-latest';
import { highlight, joinLines, type CodePiece } from '../../model/markdown/highlight';
import { runsOf } from '../../model/runs';
import { Portions } from '../Portions';
import { Sideways } from './Sideways';
import { useCodeBackground } from './use-prose-styles';

const LINES_PER_RUN = 25;
const RUNS_PER_PORTION = 40;
/** Longer lines wrap: a phone cannot draw a view of any width. */
const WIDEST_LINE = 2400;

const Header = memo(function Header({ language, code }: { language: string; code: () => string }) {
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="caption" tone="muted" numberOfLines={1} style={styles.language}>
        {language || t('code.plain')}
      </Text>
      <CopyButton text={code} label={t('code.copy')} />
    </View>
  );
});

const Lines = memo(function Lines({ content }: { content: string | CodePiece[] }) {
  const styles = useStyles();
  const pieces = typeof content === 'string' ? [{ text: content }] : content;
  return (
    <NativeText selectable style={styles.lines}>
      {pieces.map(({ text, tone }, index) =>
        tone ? (
          <NativeText key={index} style={styles[tone]}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
      {/* A last line with nothing on it would get no height. */}
      {pieces.at(-1)?.text.endsWith('\n') && ' '}
    </NativeText>
  );
});

interface Props {
  code: string;
  language: string;
  /** The code is still streaming, so it is not highlighted yet. */
  live?: boolean;
}

export function CodeBlock({ code, language, live }: Props) {
  const styles = useStyles();
  const background = useCodeBackground();
  const runs = useMemo((): (string | CodePiece[])[] => {
    const highlightedLines = live ? undefined : highlight(code, language);
    return highlightedLines
      ? runsOf(highlightedLines, LINES_PER_RUN).map(joinLines)
      : runsOf(code.split('\n'), LINES_PER_RUN).map((lines) => lines.join('\n'));
  }, [code, language, live]);

  return (
    <View style={[styles.block, background]}>
      <Header language={language} code={useLatest(code)} />
      <Portions items={runs} portion={RUNS_PER_PORTION} live={live}>
        {(shown) => (
          <Sideways contentContainerStyle={styles.body}>
            {shown.map((content, index) => (
              <Lines key={index} content={content} />
            ))}
          </Sideways>
        )}
      </Portions>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  block: { borderRadius: radius.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  language: { flex: 1 },
  body: { flexDirection: 'column', paddingHorizontal: space.lg, paddingBottom: space.lg },
  lines: { ...typeScale.code, maxWidth: WIDEST_LINE, writingDirection: 'ltr', color: colors.text },
  subtle: { color: colors.subtle },
  link: { color: colors.link },
  success: { color: colors.success },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
}));
