import { useOpenDetail } from '@/hooks/use-panes';
import { formatRecent } from '@/i18n';
import type { Excerpt } from '@/services/text-search';
import { makeStyles, Row, Text } from '@/ui';

export interface Hit {
  title: string;
  href: string;
  time: number;
  /** A function, so that only the rows in view pay for theirs. */
  excerpt: () => Excerpt | null;
}

export function SearchHit({ hit }: { hit: Hit }) {
  const styles = useStyles();
  const open = useOpenDetail();
  const excerpt = hit.excerpt();
  return (
    <Row title={hit.title} lines={1} onPress={() => open(hit.href)}>
      {excerpt && (
        <Text variant="detail" tone="muted" numberOfLines={2}>
          {excerpt.before}
          <Text variant="detail" strong style={styles.match}>
            {excerpt.match}
          </Text>
          {excerpt.after}
        </Text>
      )}
      <Text variant="caption" tone="subtle">
        {formatRecent(hit.time)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({ match: { backgroundColor: colors.warningTint } }));
