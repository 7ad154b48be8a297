import { memo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { createMarkdownParser } from '../../model/markdown/document';
import { PlainText } from '../PlainText';
import { Portions } from '../Portions';
import { BLOCK_GAP, Blocks } from './Blocks';

const RUNS_PER_PORTION = 40;

interface Props {
  text: string;
  /** More of the text is on its way. */
  streaming?: boolean;
}

function Document({ text, streaming = false }: Props) {
  const [parseMarkdown] = useState(createMarkdownParser);
  const { runs, references } = parseMarkdown(text, streaming);
  return (
    <View style={styles.document}>
      <Portions items={runs} portion={RUNS_PER_PORTION} live={streaming}>
        {(shown) =>
          shown.map((blocks, index) => (
            <Blocks
              key={index}
              blocks={blocks}
              references={references}
              live={streaming && index === runs.length - 1}
            />
          ))
        }
      </Portions>
    </View>
  );
}

export const Markdown = memo(function Markdown(props: Props) {
  return (
    <ErrorBoundary
      fallback={<PlainText text={props.text} variant="body" />}
      resetKeys={[props.text]}
    >
      <Document {...props} />
    </ErrorBoundary>
  );
});

const styles = StyleSheet.create({ document: { gap: BLOCK_GAP } });
