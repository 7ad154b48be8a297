import { createMessage, messageSchema, type Message } from '@consort/engine/transcript';
import { z } from 'zod/v4';

import { database } from '../database';
import { parseLines, parseRecord, serializeRecord } from '../lines';
import { itemsOf, lineOf, lineSchema, type Line } from './branches';

export const PAGE_MESSAGES = 20;
/** A page this long takes no more, since a streaming reply rewrites its page every second. */
const FULL_PAGE_LENGTH = 100_000;

export const TRANSCRIPTS = 'messages';

const outlineSchema = lineSchema(z.number().int());

/**
 * One owner's messages on disk: numbered pages, and an outline that puts them in order. A message
 * with other versions starts a page, so the outline alone says which version is shown. A change to
 * several pages writes new ones, and takes effect with the outline.
 */
export class Pages {
  outline: Line<number> = [];
  /** The pages that have been read or written, as they are stored. */
  readonly held = new Map<number, Message[]>();
  private readonly lengths = new Map<number, number>();
  private readonly database = database();
  private readonly folder: string;
  private nextNumber = 0;
  private state: 'new' | 'open' | 'removed' = 'new';

  constructor(readonly ownerId: string) {
    this.folder = `${TRANSCRIPTS}/${encodeURIComponent(ownerId)}`;
  }

  async open(): Promise<void> {
    if (this.state !== 'new') return;
    const stored = this.listStoredPages();
    const [text] = stored.length > 0 ? await this.database.read([this.getKey('outline')]) : [];
    if (this.state !== 'new') return;
    // Without its outline, a transcript is still all there in the order that it was written.
    this.outline = parseRecord(text, outlineSchema) ?? lineOf(stored);
    this.nextNumber = (stored.at(-1) ?? -1) + 1;
    this.state = 'open';
  }

  /** Its owner, or all data, was deleted while work on it was under way. */
  get isGone(): boolean {
    return this.state === 'removed' || this.database !== database();
  }

  /** The pages of the line that is shown, oldest first. */
  get shown(): number[] {
    return this.outline.map(({ item }) => item);
  }

  messagesOn(page: number): Message[] {
    return this.held.get(page) ?? [];
  }

  hasRoom(page: number, count: number): boolean {
    const isLong = (this.lengths.get(page) ?? 0) >= FULL_PAGE_LENGTH;
    return !isLong && this.messagesOn(page).length + count <= PAGE_MESSAGES;
  }

  /** Reads pages and holds them, which makes them part of what a screen shows. */
  async load(pages: number[]): Promise<void> {
    for (const [page, messages] of await this.peek(pages)) this.held.set(page, messages);
  }

  /** Gives pages in the order asked, without holding any more of them. */
  async peek(pages: number[]): Promise<Map<number, Message[]>> {
    const found = new Map(pages.map((page) => [page, this.messagesOn(page)]));
    const missing = pages.filter((page) => !this.held.has(page));
    const texts = await this.database.read(missing.map((page) => this.getKey(page)));
    const createPlaceholder = (id: string) => unreadableMessage(id, this.ownerId);
    for (const [index, page] of missing.entries()) {
      const text = texts[index] ?? '';
      const entries = parseLines(this.getKey(page), text, messageSchema, createPlaceholder);
      found.set(
        page,
        entries.map(({ record }) => record),
      );
      this.lengths.set(page, text.length);
    }
    return found;
  }

  /** The page that holds a message, reading from the newest back only as far as it must. */
  async find(messageId: string, among = itemsOf(this.outline)): Promise<number | undefined> {
    for (const page of [...among].reverse()) {
      if (!this.held.has(page)) await this.load([page]);
      if (this.messagesOn(page).some(({ id }) => id === messageId)) return page;
    }
    return undefined;
  }

  write(page: number, messages: Message[]): void {
    if (this.isGone) return;
    const text = messages.map(serializeRecord).join('\n');
    this.held.set(page, messages);
    this.lengths.set(page, text.length);
    this.database.write(this.getKey(page), text);
  }

  /** Writes messages on new pages, which count once an outline names them. */
  add(messages: Message[]): Line<number> {
    const pages = [];
    for (let start = 0; start < messages.length; start += PAGE_MESSAGES) {
      pages.push(this.nextNumber);
      this.write(this.nextNumber++, messages.slice(start, start + PAGE_MESSAGES));
    }
    return lineOf(pages);
  }

  commit(outline: Line<number>): void {
    if (this.isGone) return;
    this.outline = outline;
    if (outline.length > 0) this.database.write(this.getKey('outline'), JSON.stringify(outline));
    else this.database.write(this.getKey('outline'), null);
    const used = new Set(itemsOf(outline));
    for (const page of this.listStoredPages()) {
      if (used.has(page)) continue;
      this.held.delete(page);
      this.database.write(this.getKey(page), null);
    }
  }

  /** Deletes every page, and ignores whatever work under way would still write. */
  remove(): void {
    this.commit([]);
    this.state = 'removed';
  }

  getKey(name: number | 'outline'): string {
    return `${this.folder}/${name}`;
  }

  listStoredPages(): number[] {
    const numbers = this.database.namesIn(this.folder).map(Number).filter(Number.isInteger);
    return numbers.sort((a, b) => a - b);
  }
}

function unreadableMessage(id: string, ownerId: string): Message {
  return createMessage({
    id,
    ownerId,
    role: 'assistant',
    status: 'error',
    endReason: 'error',
    fault: { code: 'unreadable' },
    createdAt: 0,
  });
}
