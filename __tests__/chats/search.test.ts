import { beforeEach, describe, expect, it, vi } from 'vitest';

import { MAX_MESSAGE_HITS, searchMessages } from '@/features/chats/model/search';
import { chats } from '@/features/chats/store';
import { platform } from '@/services/platform/current';
import { addVersion, saved } from '@/services/storage';
import { MAX_PENDING_BATCHES, PAGES_PER_BATCH } from '@/services/storage/messages/scan';
import { createMatcher } from '@/services/text-search';

import type { MemoryPhone } from '../../dev/memory';
import { startOfflineApp } from '../support/app-state';
import { appendTexts, seedChat } from '../support/chats';
import { createReply, getContents } from '../support/stored-messages';

let phone: MemoryPhone;

beforeEach(async () => {
  phone = await startOfflineApp();
});

const startSearch = (query: string, signal = new AbortController().signal) =>
  searchMessages(chats.all(), createMatcher(query)!, signal);

async function findTexts(query: string) {
  let texts: string[] = [];
  for await (const hits of startSearch(query)) texts = getContents(hits);
  return texts;
}

async function seedMatchingChats(chatCount: number) {
  for (let index = 0; index < chatCount; index++) {
    await seedChat(`chat-${index}`, [`tide ${index}`], { updatedAt: index + 1 });
  }
}

async function recordReads() {
  await saved();
  const readKeys: string[] = [];
  phone.faults.beforeRead = (key) => readKeys.push(key);
  return readKeys;
}

describe('matching', () => {
  it.each([
    ['cafe', 'Un CAFÉ, por favor'],
    ['CAFÉ', 'a cafe'],
    ['café', 'cafe\u0301 in decomposed form'],
    ['strasse', 'Hauptstraße 5'],
    ['istanbul', 'İstanbul'],
    ['lodz', 'Łódź'],
    ['tieng viet', 'Tiếng Việt'],
    ['οδος', 'ΟΔΌΣ'],
    ['москва', 'МОСКВА'],
    ['周五', '请在周五之前提交'],
    ['金曜', '締切：金曜日です'],
    ['배송', '배송비는 제외'],
    ['abc', 'ＡＢＣ'],
    ['مرحبا', 'مَرْحَبًا'],
    ["don't", 'Don’t'],
    ['🌱', 'Seeds 🌱'],
    ['order seed', 'Seed\norder'],
    ['"hi"', 'She said "hi"'],
    ['c:\\temp', 'Open C:\\Temp'],
    ['a[0].*(', 'a[0].*(x)'],
  ])('"%s" finds "%s"', async (query, text) => {
    await seedChat('chat', [text, 'Unrelated']);
    expect(await findTexts(query)).toEqual([text]);
  });

  it.each([
    ['seed potato', 'Seed order'],
    ['a.c', 'abc'],
    ['かき', 'かぎ'],
    ['createdAt', 'A field name of the stored record'],
    ['nb', 'a\nb'],
  ])('"%s" does not find %j', async (query, text) => {
    await seedChat('chat', [text]);
    expect(await findTexts(query)).toEqual([]);
  });

  it('a blank query has no matcher', () => {
    expect(createMatcher(' \u3000')).toBeNull();
  });

  it('an excerpt has no markdown syntax', () => {
    const excerpt = createMatcher('beans')!.excerpt(
      '- Buy **beans** [today](https://shop.example)',
    );
    expect(excerpt).toEqual({ before: 'Buy ', match: 'beans', after: ' today' });
  });

  it("an excerpt shows a match inside a link's address", () => {
    expect(createMatcher('shop')!.excerpt('[Buy](https://shop.example)')?.match).toBe('shop');
  });

  it('an excerpt keeps the original spelling and starts at a word', () => {
    const excerpt = createMatcher('cafe')!.excerpt(
      'We walked for an hour and then found a Café\nby the river',
    );
    expect(excerpt).toEqual({
      before: '…hour and then found a ',
      match: 'Café',
      after: ' by the river',
    });
  });
});

describe('results', () => {
  it('are ordered by message time across chats', async () => {
    await seedChat('a', ['tide 1']);
    await seedChat('b', ['tide 2'], { updatedAt: 2 });
    await appendTexts('a', ['tide 3'], 3);
    expect(await findTexts('tide')).toEqual(['tide 3', 'tide 2', 'tide 1']);
  });

  it('leave out a version that is not shown, which a hit could not open', async () => {
    await seedChat('chat', ['Question', 'tide at noon']);
    await addVersion('chat', 'tide at noon', [createReply('chat', 'tide at six')]);
    expect(await findTexts('tide')).toEqual(['tide at six']);
  });

  it('arrive before the older chats are read', async () => {
    await seedMatchingChats(PAGES_PER_BATCH + 1);
    const readKeys = await recordReads();

    const { value: firstHits } = await startSearch('tide').next();
    expect(firstHits?.[0]?.content).toBe(`tide ${PAGES_PER_BATCH}`);
    expect(readKeys).not.toContain('1/messages/chat-0/0');
  });

  it('are limited to the newest hits', async () => {
    await seedMatchingChats(MAX_MESSAGE_HITS + 30);
    const texts = await findTexts('tide');
    expect(texts).toHaveLength(MAX_MESSAGE_HITS);
    expect(texts.at(-1)).toBe('tide 30');
  });

  it('stop arriving after an abort', async () => {
    await seedMatchingChats(PAGES_PER_BATCH + 1);
    const controller = new AbortController();
    const search = startSearch('tide', controller.signal);
    await search.next();
    controller.abort();
    expect((await search.next()).done).toBe(true);
  });

  it('include the other chats when one cannot be read', async () => {
    await seedMatchingChats(3);
    phone.faults.beforeRead = (key) => {
      if (key.includes('chat-1')) throw new Error('Simulated I/O error');
    };
    const search = startSearch('tide');
    expect((await search.next()).value).toHaveLength(2);
    await expect(search.next()).rejects.toThrow('Simulated I/O error');
  });
});

describe('reading', () => {
  it('takes one storage call per batch', async () => {
    await seedMatchingChats(PAGES_PER_BATCH * 2);
    await saved();
    const getMany = vi.spyOn(platform().keyValue, 'getMany');
    await findTexts('zeppelin');
    expect(getMany).toHaveBeenCalledTimes(2);
  });

  it('runs a bounded number of batches ahead of the scan', async () => {
    await seedMatchingChats(PAGES_PER_BATCH * (MAX_PENDING_BATCHES + 2));
    const readKeys = await recordReads();
    const search = startSearch('tide');
    await search.next();
    await search.next();
    const pageKeys = readKeys.filter((key) => !key.endsWith('outline'));
    expect(pageKeys).toHaveLength(PAGES_PER_BATCH * (MAX_PENDING_BATCHES + 1));
  });
});

describe('a query that follows another', () => {
  it('skips the chats that its prefix did not match', async () => {
    await seedChat('match', ['A zeppelin']);
    await seedChat('miss', ['A balloon']);
    await findTexts('zep');
    const readKeys = await recordReads();
    expect(await findTexts('zeppelin a')).toEqual(['A zeppelin']);
    expect(readKeys).not.toContain('1/messages/miss/0');
  });

  it.each([
    ['zeppelins', 'zeppelin', 'A zeppelin'],
    ['zeppelin hangar', 'zeppelin', 'A zeppelin'],
    ['stras', 'strass', 'Straße'],
    ['encyclopa', 'encyclopae', 'Encyclopædia'],
  ])('after "%s" found nothing, "%s" finds "%s"', async (firstQuery, secondQuery, text) => {
    await seedChat('chat', [text]);
    expect(await findTexts(firstQuery)).toEqual([]);
    expect(await findTexts(secondQuery)).toEqual([text]);
  });

  it('finds a message that was added in between', async () => {
    await seedChat('chat', ['A balloon']);
    await findTexts('zep');
    await appendTexts('chat', ['A zeppelin'], 2);
    expect(await findTexts('zepp')).toEqual(['A zeppelin']);
  });

  it('searches a chat that could not be read before', async () => {
    await seedChat('chat', ['A zeppelin']);
    await saved();
    phone.faults.beforeRead = () => {
      throw new Error('Simulated I/O error');
    };
    await expect(findTexts('zep')).rejects.toThrow('Simulated I/O error');
    phone.faults = {};
    expect(await findTexts('zepp')).toEqual(['A zeppelin']);
  });
});
