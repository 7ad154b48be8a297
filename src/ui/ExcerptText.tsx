import { Text as NativeText } from 'react-native';

import type { Excerpt } from '@/services/text-search';

import { Text } from './Text';
import { makeStyles } from './theme/use-theme';

/** Highlights the match of `excerpt`. It must be nested in a Text, whose font it inherits. */
export function HighlightedText({ excerpt }: { excerpt: Excerpt }) {
  const styles = useStyles();
  return (
    <>
      {excerpt.before}
      <NativeText style={styles.match}>{excerpt.match}</NativeText>
      {excerpt.after}
    </>
  );
}

/** Renders a search excerpt with its match highlighted. */
export function ExcerptText({ excerpt }: { excerpt: Excerpt }) {
  return (
    <Text variant="detail" tone="muted" numberOfLines={2}>
      <HighlightedText excerpt={excerpt} />
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  match: { color: colors.text, backgroundColor: colors.warningTint, fontWeight: '600' },
}));
