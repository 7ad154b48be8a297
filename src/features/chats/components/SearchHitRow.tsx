import { useOpenDetail } from '@/hooks/use-panes';
import { formatRecent } from '@/i18n';
import { ExcerptText, HighlightedText, Row, Text } from '@/ui';

import type { SearchHit } from '../model/search-hits';

export function SearchHitRow({ hit }: { hit: SearchHit }) {
  const openDetail = useOpenDetail();
  const excerpt = hit.getExcerpt();
  const isTitleMatch = hit.matchLocation === 'title';
  const title = excerpt && isTitleMatch ? <HighlightedText excerpt={excerpt} /> : hit.title;
  return (
    <Row title={title} lines={1} onPress={() => openDetail(hit.href)}>
      {excerpt && !isTitleMatch && <ExcerptText excerpt={excerpt} />}
      <Text variant="caption" tone="subtle">
        {formatRecent(hit.timestamp)}
      </Text>
    </Row>
  );
}
