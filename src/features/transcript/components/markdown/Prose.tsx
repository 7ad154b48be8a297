import { Fragment, memo, use } from 'react';
import { StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';

import { space } from '@/ui';

import { isRightToLeft } from '../../model/markdown/direction';
import { parseInline, type Span, type TextSpan } from '../../model/markdown/spans';
import { openLink } from '../../model/open-link';
import { RemoteImage } from '../files/RemoteImage';
import { ReferencesContext, VoiceContext } from './contexts';
import { Formula, FormulaBlock } from './Formula';
import { useCodeBackground, useProseStyles } from './use-prose-styles';

interface Props extends Pick<TextProps, 'style' | 'role' | 'aria-level'> {
  source: string;
  live?: boolean;
}

/** The inline content of one paragraph, heading or table cell. */
export const Prose = memo(function Prose({ source, live, style, ...props }: Props) {
  const proseStyles = useProseStyles();
  const codeBackground = useCodeBackground();
  const baseStyle = [
    proseStyles[use(VoiceContext)],
    isRightToLeft(source) && proseStyles.rightToLeft,
  ];
  const inCell = props.role === 'cell' || props.role === 'columnheader';
  const passages = parseInline(source, { references: use(ReferencesContext), live, inCell });

  const getSpanStyle = ({ bold, italic, struck, code, href }: TextSpan) => [
    bold && proseStyles.bold,
    italic && proseStyles.italic,
    code && [proseStyles.code, codeBackground],
    !!href && proseStyles.link,
    struck && proseStyles.struck,
  ];

  function renderSpan(span: Span, index: number) {
    if (span.type === 'math') return <Formula key={index} tex={span.tex} />;
    const { text, href } = span;
    const spanStyle = getSpanStyle(span);
    if (!spanStyle.some(Boolean)) return text;
    return (
      <Text
        key={index}
        style={spanStyle}
        {...(href && { role: 'link', onPress: () => openLink(href, text) })}
      >
        {text}
      </Text>
    );
  }

  const [first] = passages;
  if (first && !first.embed) {
    const [span] = first.spans;
    // A lone span, as in most table cells, needs no nested text unless it has a background or link.
    const isUniform = first.spans.length === 1 && span?.type === 'text' && !span.code && !span.href;
    return (
      <Text selectable {...props} style={[baseStyle, style, isUniform && getSpanStyle(span)]}>
        {isUniform ? span.text : first.spans.map(renderSpan)}
      </Text>
    );
  }
  return (
    <View {...props} style={[styles.withEmbeds, inCell && (style as ViewProps['style'])]}>
      {passages.map(({ spans, embed }, index) => (
        <Fragment key={index}>
          {spans.length > 0 && (
            <Text selectable style={[baseStyle, !inCell && style]}>
              {spans.map(renderSpan)}
            </Text>
          )}
          {embed?.type === 'image' && (
            <RemoteImage address={embed.address} description={embed.description} />
          )}
          {embed?.type === 'math' && <FormulaBlock tex={embed.tex} />}
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ withEmbeds: { gap: space.sm } });
