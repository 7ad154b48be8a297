import type { Excerpt } from '@/services/text-search';

import { Text } from './Text';
import { makeStyles } from './theme/use-theme';

/** Renders a search excerpt with its match highlighted. */
export function ExcerptText({ excerpt }: { excerpt: Excerpt }) {
  const styles = useStyles();
  return (
    <Text variant="detail" tone="muted" numberOfLines={2}>
      {excerpt.before}
      <Text variant="detail" strong style={styles.match}>
        {excerpt.match}
      </Text>
      {excerpt.after}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({ match: { backgroundColor: colors.warningTint } }));
