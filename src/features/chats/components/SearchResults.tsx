import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Matcher } from '@/services/text-search';
import {
  Banner,
  Button,
  CardSlice,
  FieldNote,
  List,
  Loading,
  NoMatches,
  SectionTitle,
  space,
} from '@/ui';

import { useAllChats } from '../hooks/use-chats';
import { useMessageSearch } from '../hooks/use-message-search';
import { useNoteSearch } from '../hooks/use-note-search';
import { MAX_MESSAGE_HITS } from '../model/search';
import { findTitleHits, toMessageHits, toNoteHits, type SearchHit } from '../model/search-hits';
import { SearchHitRow } from './SearchHitRow';

/** The title and note sections start collapsed, so that the message section stays in view. */
const COLLAPSED_HIT_COUNT = 3;

type SectionName = 'titles' | 'notes' | 'messages';

type ListItem = { key: string } & (
  | { type: 'heading'; section: SectionName }
  | { type: 'hit'; hit: SearchHit; isFirst: boolean; isLast: boolean }
  | { type: 'expandButton'; section: SectionName; hitCount: number }
);

function createSectionItems(
  section: SectionName,
  hits: SearchHit[],
  isExpanded: boolean,
): ListItem[] {
  if (hits.length === 0) return [];
  const visibleHits = isExpanded ? hits : hits.slice(0, COLLAPSED_HIT_COUNT);
  const items: ListItem[] = [{ key: `heading:${section}`, type: 'heading', section }];
  for (const [index, hit] of visibleHits.entries()) {
    const isLast = index === visibleHits.length - 1;
    items.push({ key: hit.href, type: 'hit', hit, isFirst: index === 0, isLast });
  }
  if (visibleHits.length < hits.length) {
    items.push({ key: `expand:${section}`, type: 'expandButton', section, hitCount: hits.length });
  }
  return items;
}

export function SearchResults({ matcher }: { matcher: Matcher }) {
  const { t } = useTranslation(['chats', 'common']);
  const [expandedSections, setExpandedSections] = useState({ titles: false, notes: false });
  const allChats = useAllChats();
  const titleHits = useMemo(() => findTitleHits(allChats, matcher), [allChats, matcher]);
  const notes = useNoteSearch(matcher);
  const { hits: messages, status, retry } = useMessageSearch(matcher);
  const items = [
    ...createSectionItems('titles', titleHits, expandedSections.titles),
    ...createSectionItems('notes', toNoteHits(notes, matcher), expandedSections.notes),
    ...createSectionItems('messages', toMessageHits(messages, matcher), true),
  ];

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'heading':
        return <SectionTitle inList>{t(`search.${item.section}`)}</SectionTitle>;
      case 'hit':
        return (
          <CardSlice first={item.isFirst} last={item.isLast}>
            <SearchHitRow hit={item.hit} />
          </CardSlice>
        );
      case 'expandButton':
        return (
          <Button
            compact
            variant="plain"
            label={t('search.showAll', { total: item.hitCount })}
            onPress={() => setExpandedSections({ ...expandedSections, [item.section]: true })}
          />
        );
    }
  }

  if (status === 'done' && items.length === 0) return <NoMatches />;
  const footer = (
    <View style={styles.footer}>
      {status === 'searching' && <Loading label={t('search.searching')} />}
      {status === 'failed' && (
        <Banner
          title={t('search.failed')}
          actions={[{ label: t('common:retry'), onPress: retry }]}
        />
      )}
      {status === 'done' && messages.length === MAX_MESSAGE_HITS && (
        <FieldNote hint={t('search.capped', { limit: MAX_MESSAGE_HITS })} />
      )}
    </View>
  );
  return <List data={items} renderItem={renderItem} ListFooterComponent={footer} />;
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
