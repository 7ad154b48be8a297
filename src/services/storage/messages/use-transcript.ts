import { useEffect } from 'react';

import {
  hold,
  useViews,
  withTranscript,
  type OpenTranscript,
  type TranscriptView,
} from './open-transcript';
import { PAGE_MESSAGES } from './pages';

const LOADING: TranscriptView = { status: 'loading', messages: [], versions: {}, hasOlder: false };

async function loadAndShow(ownerId: string, load: (transcript: OpenTranscript) => Promise<void>) {
  const { transcript, release } = hold(ownerId);
  const status = await withTranscript(ownerId, load).then(
    () => 'ready' as const,
    () => 'failed' as const,
  );
  transcript.publish(status);
  release();
}

/** Keeps a view of the newest page, or of all back to a given message, until it is closed. */
export function openView(ownerId: string, reachMessageId?: string) {
  const { release } = hold(ownerId);
  const loaded = loadAndShow(ownerId, async (transcript) => {
    await transcript.loadAtLeast(PAGE_MESSAGES);
    if (reachMessageId) await transcript.pages.find(reachMessageId, transcript.pages.shown);
  });
  return { loaded, close: release };
}

export function useTranscript(ownerId: string, reachMessageId?: string): TranscriptView {
  useEffect(() => openView(ownerId, reachMessageId).close, [ownerId, reachMessageId]);
  return useViews((views) => views[ownerId] ?? LOADING);
}

/** A failure shows as the view's status, and calling this again retries. */
export function loadOlderMessages(ownerId: string): Promise<void> {
  return loadAndShow(ownerId, (transcript) => transcript.loadOlder());
}
