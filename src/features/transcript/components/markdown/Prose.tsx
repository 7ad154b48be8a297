import { openURL } from 'expo-linking';
import { memo, use, Fragment } from 'react';
import { StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';

import { showFault, space } from '@/ui';

import { isRightToLeft } from '../../model/markdown/direction';
import { passagesOf, type Span } from '../../model/markdown/spans';

import { RemoteImage } from '../files/RemoteImage';
import { ReferencesContext, VoiceContext } from './contexts';
import { Formula } from './Formula';
import { useProseStyles } from './use-prose-styles';

interface Props extends Pick<TextProps, 'style' | 'role' | 'aria-level'> {
  source: string;
  live?: boolean;
}

function drawSpan(span: Span, key: number, styles: ReturnType<typeof useProseStyles>) {
  if (span.type === 'math') return <Formula key={key} tex={span.tex} />;
  const { text, bold, italic, struck, code, href } = span;
  if (!bold && !italic && !struck && !code && !href) return text;
  return (
    <Text
      key={key}
      style={[
        bold && styles.bold,
        italic && styles.italic,
        code && styles.code,
        !!href && styles.link,
        struck && styles.struck,
      ]}
      {...(href && { role: 'link', onPress: () => void openURL(href).catch(showFault) })}
    >
      {text}
    </Text>
  );
}

/** The words of one paragraph, heading or cell. */
export const Prose = memo(function Prose({ source, live, style, ...props }: Props) {
  const prose = useProseStyles();
  const voice = [prose[use(VoiceContext)], isRightToLeft(source) && prose.rightToLeft];
  const inCell = props.role === 'cell' || props.role === 'columnheader';
  const passages = passagesOf(source, { references: use(ReferencesContext), live, inCell });
  const draw = (spans: Span[]) => spans.map((span, index) => drawSpan(span, index, prose));

  const [first] = passages;
  if (first && !first.image) {
    return (
      <Text selectable {...props} style={[voice, style]}>
        {draw(first.spans)}
      </Text>
    );
  }
  return (
    <View {...props} style={[styles.withImages, inCell && (style as ViewProps['style'])]}>
      {passages.map(({ spans, image }, index) => (
        <Fragment key={index}>
          {spans.length > 0 && (
            <Text selectable style={[voice, !inCell && style]}>
              {draw(spans)}
            </Text>
          )}
          {image && <RemoteImage {...image} />}
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ withImages: { gap: space.sm } });
