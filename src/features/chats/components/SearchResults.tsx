import type { Message } from '@consort/engine/transcript';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Matcher } from '@/services/text-search';
import {
  Banner,
  Button,
  CardSlice,
  EmptyState,
  FieldNote,
  List,
  Loading,
  SectionTitle,
  space,
} from '@/ui';

import { useFoundNotes } from '../hooks/use-found-notes';
import { useMessageSearch } from '../hooks/use-message-search';
import type { Chat } from '../model/chat';
import { newestFirst } from '../model/list';
import { HIT_LIMIT } from '../model/search';
import { plainText } from '../model/summary';
import { chatTitle } from '../model/title';
import { chats, getChat } from '../store';
import { SearchHit, type Hit } from './SearchHit';

/** More titles or notes than this wait behind a button, so that the messages stay in reach. */
const SHOWN_AT_FIRST = 5;

type Kind = 'titles' | 'notes' | 'messages';

type Item = { key: string } & (
  | { type: 'heading'; kind: Kind }
  | { type: 'more'; kind: Kind; total: number }
  | { type: 'hit'; hit: Hit; first: boolean; last: boolean }
);

function section(kind: Kind, hits: Hit[], whole: boolean): Item[] {
  if (hits.length === 0) return [];
  const shown = whole ? hits : hits.slice(0, SHOWN_AT_FIRST);
  const items: Item[] = [{ key: kind, type: 'heading', kind }];
  for (const [index, hit] of shown.entries()) {
    items.push({
      key: hit.href,
      type: 'hit',
      hit,
      first: index === 0,
      last: index === shown.length - 1,
    });
  }
  if (shown.length < hits.length)
    items.push({ key: `more ${kind}`, type: 'more', kind, total: hits.length });
  return items;
}

const titleHit = ({ id, title, snippet, updatedAt }: Chat): Hit => ({
  title,
  href: `/chats/${id}`,
  time: updatedAt,
  excerpt: () => ({ before: snippet, match: '', after: '' }),
});

function messageHit({ id, ownerId, content, createdAt }: Message, matcher: Matcher): Hit | [] {
  const chat = getChat(ownerId);
  if (!chat) return [];
  return {
    title: chatTitle(chat),
    href: `/chats/${ownerId}?message=${encodeURIComponent(id)}`,
    time: createdAt,
    excerpt: () => matcher.excerpt(plainText(content)) ?? matcher.excerpt(content),
  };
}

export function SearchResults({ matcher }: { matcher: Matcher }) {
  const { t } = useTranslation(['chats', 'common']);
  const [whole, setWhole] = useState({ titles: false, notes: false });
  const all = chats.useAll();
  const titles = useMemo(
    () => newestFirst(all.filter(({ title }) => matcher.test(title))).map(titleHit),
    [all, matcher],
  );
  const notes = useFoundNotes(matcher).map((note) => ({
    ...note,
    time: note.updatedAt,
    excerpt: () => note.excerpt,
  }));
  const { hits, status, retry } = useMessageSearch(matcher);
  const messages = hits.flatMap((message) => messageHit(message, matcher));
  const items = [
    ...section('titles', titles, whole.titles),
    ...section('notes', notes, whole.notes),
    ...section('messages', messages, true),
  ];

  function renderItem({ item }: { item: Item }) {
    switch (item.type) {
      case 'heading':
        return <SectionTitle inList>{t(`search.${item.kind}`)}</SectionTitle>;
      case 'more':
        return (
          <Button
            compact
            variant="plain"
            label={t('search.showAll', { total: item.total })}
            onPress={() => setWhole({ ...whole, [item.kind]: true })}
          />
        );
      case 'hit':
        return (
          <CardSlice first={item.first} last={item.last}>
            <SearchHit hit={item.hit} />
          </CardSlice>
        );
    }
  }

  if (status === 'done' && items.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t('common:noMatches')} hint={t('common:noMatchesHint')} />
    );
  }
  const footer = (
    <View style={styles.footer}>
      {status === 'searching' && <Loading label={t('search.searching')} />}
      {status === 'failed' && (
        <Banner
          title={t('search.failed')}
          actions={[{ label: t('common:retry'), onPress: retry }]}
        />
      )}
      {status === 'done' && hits.length === HIT_LIMIT && (
        <FieldNote hint={t('search.capped', { limit: HIT_LIMIT })} />
      )}
    </View>
  );
  return <List data={items} renderItem={renderItem} ListFooterComponent={footer} />;
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
