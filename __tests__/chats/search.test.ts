import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_MESSAGE_HITS, searchMessages } from '@/features/chats/model/search';
import { chats } from '@/features/chats/store';
import { addVersion } from '@/services/storage';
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
    await seedMatchingChats(60);
    const readKeys: string[] = [];
    phone.faults.beforeRead = (key) => readKeys.push(key);

    const { value: firstHits } = await startSearch('tide').next();
    expect(firstHits?.[0]?.content).toBe('tide 59');
    expect(readKeys).not.toContain('1/messages/chat-0/0');
  });

  it('are limited to the newest hits', async () => {
    await seedMatchingChats(MAX_MESSAGE_HITS + 30);
    const texts = await findTexts('tide');
    expect(texts).toHaveLength(MAX_MESSAGE_HITS);
    expect(texts.at(-1)).toBe('tide 30');
  });

  it('stop arriving after an abort', async () => {
    await seedMatchingChats(60);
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
