import type { Message } from '@consort/engine/transcript';

import { database } from '../database';
import { versionsAt, withoutPlace, withVersions } from './branches';
import { withTranscript, type OpenTranscript } from './open-transcript';
import { PAGE_MESSAGES, type Pages } from './pages';
import { markUnsettled } from './unsettled';

export type SavedMessageListener = (message: Message, before: Message | undefined) => void;

export interface SaveOptions {
  /** A server writes this reply, and goes on when the app ends. */
  remote?: boolean;
}

let onSaved: SavedMessageListener | undefined;

export function listenToSavedMessages(listener: SavedMessageListener): void {
  onSaved = listener;
}

async function edit(
  ownerId: string,
  change: (pages: Pages, transcript: OpenTranscript) => Promise<void>,
): Promise<void> {
  const store = database();
  await withTranscript(ownerId, async (transcript, pages) => {
    await change(pages, transcript);
    transcript.publish();
  });
  await store.saved();
}

/**
 * Wraps a write so that launch can finish what a crash cut short: end a reply that was streaming,
 * or tell an owner of files that would otherwise be swept away.
 */
function track(messages: Message[], options: SaveOptions, write: () => void, before?: Message) {
  const isLive = ({ status }: Message) => status === 'streaming' && !options.remote;
  for (const message of messages) {
    if (isLive(message) || message.attachments.length > 0) markUnsettled(message, true);
  }
  write();
  for (const message of messages) onSaved?.(message, before);
  for (const message of messages) markUnsettled(message, isLive(message));
}

/** Lets an owner's summary follow when a message that did not change becomes the last. */
function tellOfLast(pages: Pages): void {
  const last = pages.shown
    .slice(-1)
    .flatMap((page) => pages.messagesOn(page))
    .at(-1);
  if (last) onSaved?.(last, last);
}

export function appendMessages(ownerId: string, messages: Message[], options: SaveOptions = {}) {
  return edit(ownerId, async (pages) => {
    const last = pages.shown.at(-1);
    if (last !== undefined) await pages.load([last]);
    if (pages.isGone) return;
    track(messages, options, () => {
      if (last !== undefined && pages.hasRoom(last, messages.length)) {
        pages.write(last, [...pages.messagesOn(last), ...messages]);
      } else {
        pages.commit([...pages.outline, ...pages.add(messages)]);
      }
    });
  });
}

/** Replaces the stored message that has this one's id, if there still is one. */
export function replaceMessage(message: Message, options: SaveOptions = {}) {
  return edit(message.ownerId, async (pages, { unsaved }) => {
    const page = await pages.find(message.id);
    if (unsaved.get(message.id) === message) unsaved.delete(message.id);
    if (page === undefined || pages.isGone) return markUnsettled(message, false);
    const stored = pages.messagesOn(page);
    const before = stored.find(({ id }) => id === message.id);
    const changed = stored.map((other) => (other === before ? message : other));
    track([message], options, () => pages.write(page, changed), before);
  });
}

/** Takes messages out of the line that is shown. */
export function removeMessages(ownerId: string, ids: string[]) {
  return edit(ownerId, async (pages, transcript) => {
    for (const id of [...ids].reverse()) {
      const page = await pages.find(id, pages.shown);
      if (page === undefined) continue;
      const left = pages.messagesOn(page).filter((message) => message.id !== id);
      if (left.length > 0) pages.write(page, left);
      else pages.commit(withoutPlace(pages.outline, pages.shown.indexOf(page)));
      markUnsettled({ ownerId, id }, false);
    }
    await transcript.loadAtLeast(PAGE_MESSAGES);
    tellOfLast(pages);
  });
}

/** Shows `messages` in place of a message and all after it, which stay as an earlier version. */
export function addVersion(ownerId: string, messageId: string, messages: Message[]) {
  return edit(ownerId, async (pages) => {
    const page = await pages.find(messageId, pages.shown);
    if (page === undefined || pages.isGone || messages.length === 0) return;
    track(messages, {}, () => {
      const { line, at } = startPageAt(pages, page, messageId);
      const { all } = versionsAt(line, at);
      pages.commit(withVersions(line, at, [...all, pages.add(messages)], all.length));
    });
  });
}

/** Gives an outline in which the message is first on its page, and that page's place. */
function startPageAt(pages: Pages, page: number, messageId: string) {
  const at = pages.shown.indexOf(page);
  const messages = pages.messagesOn(page);
  const cut = messages.findIndex(({ id }) => id === messageId);
  const line = [...pages.outline];
  if (cut === 0) return { line, at };
  const head = pages.add(messages.slice(0, cut)).map((place) => ({ ...line[at], ...place }));
  line.splice(at, 1, ...head, ...pages.add(messages.slice(cut)));
  return { line, at: at + head.length };
}

export function showVersion(ownerId: string, messageId: string, index: number) {
  return edit(ownerId, async (pages) => {
    const page = await pages.find(messageId, pages.shown);
    if (page === undefined || pages.messagesOn(page)[0]?.id !== messageId) return;
    const at = pages.shown.indexOf(page);
    const { all } = versionsAt(pages.outline, at);
    const version = all[index];
    if (!version) return;
    await pages.load(version.map(({ item }) => item));
    pages.commit(withVersions(pages.outline, at, all, index));
    tellOfLast(pages);
  });
}
