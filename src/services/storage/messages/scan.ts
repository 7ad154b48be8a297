import { messageSchema, type Message } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import { isRefinement, type Matcher } from '../../text-search';
import { database, type Database } from '../database';
import { parseRecord } from '../lines';
import { Pages } from './pages';

/** A batch ends with the transcript that brings it to this many pages. */
export const PAGES_PER_BATCH = 64;
/** Storage reads the next batches while one is scanned. This also bounds the text in memory. */
export const MAX_PENDING_BATCHES = 4;

const contentSchema = z.object({ content: z.string() });

type TextsByKey = Map<string, string | null | undefined>;

interface MissCache {
  writeCount: number;
  /** For each transcript, a matcher that none of its pages passed. */
  matchersByOwnerId: Map<string, Matcher>;
}

interface BatchResult {
  /** The matches of each transcript, newest first. */
  messages: Message[];
  lastOwnerId: string;
  readErrors: unknown[];
}

const missCaches = new WeakMap<Database, MissCache>();

/** Returns the misses of earlier scans. Any write discards them. */
function getMisses(): MissCache['matchersByOwnerId'] {
  const { writeCount } = database();
  let cache = missCaches.get(database());
  if (cache?.writeCount !== writeCount) {
    cache = { writeCount, matchersByOwnerId: new Map() };
    missCaches.set(database(), cache);
  }
  return cache.matchersByOwnerId;
}

function* splitIntoBatches(ownerIds: string[]): Generator<Pages[], undefined> {
  let batch: Pages[] = [];
  let pageCount = 0;
  for (const ownerId of ownerIds) {
    const pages = new Pages(ownerId);
    batch.push(pages);
    pageCount += pages.listStoredPages().length;
    if (pageCount < PAGES_PER_BATCH) continue;
    yield batch;
    batch = [];
    pageCount = 0;
  }
  if (batch.length > 0) yield batch;
}

/** Reads every page of `batch` in one storage call. */
async function readBatch(batch: Pages[]): Promise<TextsByKey> {
  const keys = batch.flatMap((pages) => pages.listStoredPages().map((page) => pages.getKey(page)));
  const texts = await database().read(keys);
  return new Map(keys.map((key, index) => [key, texts[index]]));
}

/** Returns the text of each page that matches, by page number. Nothing is parsed. */
function findMatchingPages(pages: Pages, textsByKey: TextsByKey, { test }: Matcher) {
  const textsByPage = new Map<number, string>();
  for (const page of pages.listStoredPages()) {
    const text = textsByKey.get(pages.getKey(page));
    if (text && test(text)) textsByPage.set(page, text);
  }
  return textsByPage;
}

/** Returns the messages of the active versions whose text matches, newest first. */
async function parseMatches(pages: Pages, textsByPage: Map<number, string>, { test }: Matcher) {
  await pages.open();
  return pages.shown
    .flatMap((page) => textsByPage.get(page)?.split('\n') ?? [])
    .filter((line) => test(line) && test(parseRecord(line, contentSchema)?.content ?? ''))
    .flatMap((line) => parseRecord(line, messageSchema) ?? [])
    .reverse();
}

/**
 * Searches the transcripts of `ownerIds` in order, and yields once per batch. It skips those that
 * did not match a shorter form of the query, so each key press continues the scan before it.
 */
export async function* scanTranscripts(
  ownerIds: string[],
  matcher: Matcher,
): AsyncGenerator<BatchResult> {
  const misses = getMisses();
  const canMatch = (ownerId: string) => {
    const missedMatcher = misses.get(ownerId);
    return !missedMatcher || !isRefinement(matcher, missedMatcher);
  };
  const batches = splitIntoBatches(ownerIds.filter(canMatch));
  const pendingReads: { batch: Pages[]; texts: Promise<TextsByKey | undefined> }[] = [];

  function startReads(maxPendingCount: number): void {
    while (pendingReads.length < maxPendingCount) {
      const batch = batches.next().value;
      if (!batch) return;
      pendingReads.push({ batch, texts: readBatch(batch).catch(() => undefined) });
    }
  }

  async function scanTranscript(pages: Pages, batchTexts: TextsByKey | undefined) {
    // A failed batch is read again by transcript, so that one bad page hides no other transcript.
    const textsByPage = findMatchingPages(pages, batchTexts ?? (await readBatch([pages])), matcher);
    if (textsByPage.size > 0) return parseMatches(pages, textsByPage, matcher);
    misses.set(pages.ownerId, matcher);
    return [];
  }

  // The first batch is read alone, so that a recent hit does not wait behind the read-ahead.
  startReads(1);
  for (let read = pendingReads.shift(); read; read = pendingReads.shift()) {
    const texts = await read.texts;
    const readErrors: unknown[] = [];
    const matches = await Promise.all(
      read.batch.map((pages) =>
        scanTranscript(pages, texts).catch((error: unknown): Message[] => {
          readErrors.push(error);
          return [];
        }),
      ),
    );
    yield { messages: matches.flat(), lastOwnerId: read.batch.at(-1)?.ownerId ?? '', readErrors };
    startReads(MAX_PENDING_BATCHES);
  }
}
