import type { Message } from '@consort/engine/transcript';

import { database } from '../database';
import { itemsOf, mapVersions, type Line, type Place } from './branches';
import { mergeHistories, type MergePreference } from './merge';
import { hold, withTranscript } from './open-transcript';
import type { Pages } from './pages';
import { TRANSCRIPTS } from './pages';

/** The whole line that is shown, oldest first. */
export function readMessages(ownerId: string): Promise<Message[]> {
  return withTranscript(ownerId, async (transcript, pages) => {
    const stored = await pages.peek(pages.shown);
    return [...stored.values()].flatMap((messages) => transcript.newest(messages));
  });
}

/** Returns every stored message of `ownerId`, with all versions. */
export function readTranscript(ownerId: string): Promise<Line<Message>> {
  return withTranscript(ownerId, (_, pages) => readHistory(pages));
}

/**
 * Merges `incoming` into the stored history of `ownerId` in one commit. Where the two diverge, both
 * are kept as versions. When this resolves, the writes are queued but not yet durable.
 */
export function mergeTranscript(
  ownerId: string,
  incoming: Line<Message>,
  preference: MergePreference,
): Promise<{ history: Line<Message>; hasChanged: boolean }> {
  return withTranscript(ownerId, async (transcript, pages) => {
    const stored = await readHistory(pages);
    const history = mergeHistories(stored, incoming, preference);
    const storedMessages = new Set(itemsOf(stored));
    const hasChanged = itemsOf(history).some((message) => !storedMessages.has(message));
    if (hasChanged) {
      pages.commit(writeHistory(history, pages));
      transcript.publish();
    }
    return { history, hasChanged };
  });
}

async function readHistory(pages: Pages): Promise<Line<Message>> {
  const messagesByPage = await pages.peek(itemsOf(pages.outline));
  const expandOutline = (outline: Line<number>): Line<Message> =>
    outline.flatMap((node) =>
      (messagesByPage.get(node.item) ?? []).map((item, index) => ({
        item,
        ...(index === 0 && mapVersions(node, expandOutline)),
      })),
    );
  return expandOutline(pages.outline);
}

/** Writes `history` to new pages and returns the outline that references them. */
function writeHistory(history: Line<Message>, pages: Pages): Line<number> {
  return splitAtVersions(history).flatMap(({ firstNode, messages }) => {
    const versions = mapVersions(firstNode, (version) => writeHistory(version, pages));
    return pages.add(messages).map((node, index) => ({ ...node, ...(index === 0 && versions) }));
  });
}

/** Splits `history` before each message that has other versions. */
function splitAtVersions(history: Line<Message>) {
  const segments: { firstNode: Place<Message>; messages: Message[] }[] = [];
  for (const node of history) {
    const segment = segments.at(-1);
    if (segment && !node.earlier && !node.later) segment.messages.push(node.item);
    else segments.push({ firstNode: node, messages: [node.item] });
  }
  return segments;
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
