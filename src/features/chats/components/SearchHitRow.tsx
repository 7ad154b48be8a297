import { useOpenDetail } from '@/hooks/use-panes';
import { formatRecent } from '@/i18n';
import { ExcerptText, Row, Text } from '@/ui';

import type { SearchHit } from '../model/search-hits';

export function SearchHitRow({ hit }: { hit: SearchHit }) {
  const openDetail = useOpenDetail();
  const excerpt = hit.getExcerpt();
  return (
    <Row title={hit.title} lines={1} onPress={() => openDetail(hit.href)}>
      {excerpt && <ExcerptText excerpt={excerpt} />}
      <Text variant="caption" tone="subtle">
        {formatRecent(hit.timestamp)}
      </Text>
    </Row>
  );
}
