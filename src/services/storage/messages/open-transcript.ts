import type { Message } from '@consort/engine/transcript';
import { create } from 'zustand';

import { takeTurns } from '../../take-turns';
import { PAGE_MESSAGES, Pages } from './pages';

export interface TranscriptView {
  status: 'loading' | 'ready' | 'failed';
  /** The newest part of the line that is shown, oldest first. */
  messages: Message[];
  /** By message id, for those that have other versions. */
  versions: Record<string, { index: number; count: number }>;
  hasOlder: boolean;
}

export const useViews = create<Record<string, TranscriptView | undefined>>(() => ({}));

/** A transcript that is in memory because a screen shows it or something is writing to it. */
export class OpenTranscript {
  readonly inTurn = takeTurns();
  pages: Pages;
  /** The newest state of streaming replies, ahead of what is stored. */
  readonly unsaved = new Map<string, Message>();
  /** How many screens, operations and waiting saves need it. */
  holders = 0;

  constructor(readonly ownerId: string) {
    this.pages = new Pages(ownerId);
  }

  /** Reads back until about a page more is held, or the start is reached. */
  async loadOlder(): Promise<void> {
    await this.loadAtLeast(this.loadedMessages().length + PAGE_MESSAGES);
  }

  async loadAtLeast(count: number): Promise<void> {
    while (this.firstLoaded() > 0 && this.loadedMessages().length < count) {
      const first = this.firstLoaded();
      await this.pages.load(this.pages.shown.slice(first - 1, first));
    }
  }

  /** Tells screens of a change. With no status, only those that already have a view. */
  publish(status = useViews.getState()[this.ownerId]?.status): void {
    if (!status) return;
    const before = useViews.getState()[this.ownerId]?.versions;
    const versions = this.versions();
    const view: TranscriptView = {
      status,
      messages: this.loadedMessages(),
      versions: before && JSON.stringify(before) === JSON.stringify(versions) ? before : versions,
      hasOlder: this.firstLoaded() > 0,
    };
    useViews.setState({ [this.ownerId]: view });
  }

  newest(stored: Message[]): Message[] {
    return stored.map((message) => this.unsaved.get(message.id) ?? message);
  }

  remove(): void {
    this.pages.remove();
    this.pages = new Pages(this.ownerId);
    this.publish();
  }

  private loadedMessages(): Message[] {
    const loaded = this.pages.shown.slice(this.firstLoaded());
    return loaded.flatMap((page) => this.newest(this.pages.messagesOn(page)));
  }

  private firstLoaded(): number {
    return this.pages.outline.findLastIndex(({ item }) => !this.pages.held.has(item)) + 1;
  }

  private versions(): TranscriptView['versions'] {
    const versions: TranscriptView['versions'] = {};
    for (const { item, earlier = [], later = [] } of this.pages.outline) {
      const count = earlier.length + 1 + later.length;
      const [first] = this.pages.messagesOn(item);
      if (first && count > 1) versions[first.id] = { index: earlier.length, count };
    }
    return versions;
  }
}

const opened = new Map<string, OpenTranscript>();

/** Keeps a transcript in memory until `release` is called. */
export function hold(ownerId: string): { transcript: OpenTranscript; release: () => void } {
  const transcript = opened.get(ownerId) ?? new OpenTranscript(ownerId);
  opened.set(ownerId, transcript);
  transcript.holders++;
  const release = () => {
    if (--transcript.holders > 0 || opened.get(ownerId) !== transcript) return;
    opened.delete(ownerId);
    const { [ownerId]: view, ...others } = useViews.getState();
    if (view) useViews.setState(others, true);
  };
  return { transcript, release };
}

/** Works on a transcript after all earlier work on it has ended. */
export async function withTranscript<T>(
  ownerId: string,
  work: (transcript: OpenTranscript, pages: Pages) => T | Promise<T>,
): Promise<T> {
  const { transcript, release } = hold(ownerId);
  const { pages } = transcript;
  try {
    return await transcript.inTurn(async () => {
      await pages.open();
      return work(transcript, pages);
    });
  } finally {
    release();
  }
}

export function forgetOpenTranscripts(): void {
  opened.clear();
  useViews.setState({}, true);
}
