import { messageSchema, type Message } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import type { Matcher } from '../../text-search';
import { database } from '../database';
import { parseRecord } from '../lines';
import { itemsOf, mapVersions, type Line, type Place } from './branches';
import { mergeHistories } from './merge';
import { hold, withTranscript } from './open-transcript';
import { TRANSCRIPTS, type Pages } from './pages';

/** The whole line that is shown, oldest first. */
export function readMessages(ownerId: string): Promise<Message[]> {
  return withTranscript(ownerId, async (transcript, pages) => {
    const stored = await pages.peek(pages.shown);
    return [...stored.values()].flatMap((messages) => transcript.newest(messages));
  });
}

const contentSchema = z.object({ content: z.string() });

/** The shown messages whose text matches. It is fast because it tests pages before parsing them. */
export function findMessages(ownerId: string, { test }: Matcher): Promise<Message[]> {
  return withTranscript(ownerId, async (_, pages) => {
    const texts = await pages.readText(pages.shown);
    return texts
      .flatMap((text) => (text && test(text) ? text.split('\n') : []))
      .filter((line) => test(line) && test(parseRecord(line, contentSchema)?.content ?? ''))
      .flatMap((line) => parseRecord(line, messageSchema) ?? []);
  });
}

/** Every stored message, with all versions. */
export function readTranscript(ownerId: string): Promise<Line<Message>> {
  return withTranscript(ownerId, (_, pages) => unfoldPages(pages));
}

/**
 * Adds a history to what an owner has, in one step, and gives the result. Where the two part ways
 * both are kept, as versions. The change is queued, and not yet saved, when this resolves.
 */
export function mergeTranscript(ownerId: string, added: Line<Message>, show: 'stored' | 'added') {
  return withTranscript(ownerId, async (transcript, pages) => {
    const stored = await unfoldPages(pages);
    const messages = mergeHistories(stored, added, show);
    const known = new Set(itemsOf(stored));
    const changed = itemsOf(messages).some((message) => !known.has(message));
    if (changed) {
      pages.commit(foldIntoPages(messages, pages));
      transcript.publish();
    }
    return { messages, changed };
  });
}

async function unfoldPages(pages: Pages): Promise<Line<Message>> {
  const stored = await pages.peek(itemsOf(pages.outline));
  const unfold = (line: Line<number>): Line<Message> =>
    line.flatMap((place) =>
      (stored.get(place.item) ?? []).map((item, index) => ({
        item,
        ...(index === 0 && mapVersions(place, unfold)),
      })),
    );
  return unfold(pages.outline);
}

function foldIntoPages(line: Line<Message>, pages: Pages): Line<number> {
  return stretchesOf(line).flatMap(({ first, items }) => {
    const versions = mapVersions(first, (other) => foldIntoPages(other, pages));
    return pages.add(items).map((place, index) => ({ ...place, ...(index === 0 && versions) }));
  });
}

/** Cuts a line before each message that has other versions. */
function stretchesOf(line: Line<Message>) {
  const stretches: { first: Place<Message>; items: Message[] }[] = [];
  for (const place of line) {
    const current = stretches.at(-1);
    if (current && !place.earlier && !place.later) current.items.push(place.item);
    else stretches.push({ first: place, items: [place.item] });
  }
  return stretches;
}

export function removeTranscript(ownerId: string): void {
  const { transcript, release } = hold(ownerId);
  transcript.remove();
  release();
}

export function transcriptOwners(): string[] {
  return database()
    .foldersIn(TRANSCRIPTS)
    .map((folder) => decodeURIComponent(folder.slice(TRANSCRIPTS.length + 1)));
}
