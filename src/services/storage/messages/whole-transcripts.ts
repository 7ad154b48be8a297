import { messageSchema, type Message } from '@consort/engine/transcript';

import { database } from '../database';
import { parseRecord } from '../lines';
import { itemsOf, mapVersions, type Line, type Place } from './branches';
import { hold, withTranscript } from './open-transcript';
import { TRANSCRIPTS } from './pages';

/** The whole line that is shown, oldest first. */
export function readMessages(ownerId: string): Promise<Message[]> {
  return withTranscript(ownerId, async (transcript, pages) => {
    const stored = await pages.peek(pages.shown);
    return [...stored.values()].flatMap((messages) => transcript.newest(messages));
  });
}

/** The shown messages whose JSON passes a test. It is fast because it parses no others. */
export function scanMessages(ownerId: string, mayMatch: (json: string) => boolean) {
  return withTranscript(ownerId, async (_, pages): Promise<Message[]> => {
    const texts = await pages.readText(pages.shown);
    return texts
      .flatMap((text) => (text && mayMatch(text) ? text.split('\n').filter(mayMatch) : []))
      .flatMap((line) => parseRecord(line, messageSchema) ?? []);
  });
}

/** Every message, with all versions. */
export function readTranscript(ownerId: string): Promise<Line<Message>> {
  return withTranscript(ownerId, async (transcript, pages) => {
    const stored = await pages.peek(itemsOf(pages.outline));
    const unfold = (line: Line<number>): Line<Message> =>
      line.flatMap((place) =>
        transcript
          .newest(stored.get(place.item) ?? [])
          .map((item, index) => ({ item, ...(index === 0 && mapVersions(place, unfold)) })),
      );
    return unfold(pages.outline);
  });
}

/** Replaces all that an owner has, in one step. It is queued, and not yet saved, on return. */
export function writeTranscript(ownerId: string, messages: Line<Message>): Promise<void> {
  return withTranscript(ownerId, (transcript, pages) => {
    const fold = (line: Line<Message>): Line<number> =>
      stretchesOf(line).flatMap(({ first, items }) => {
        const versions = mapVersions(first, fold);
        return pages.add(items).map((place, index) => ({ ...place, ...(index === 0 && versions) }));
      });
    pages.commit(fold(messages));
    transcript.publish();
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
