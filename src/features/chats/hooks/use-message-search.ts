import type { Message } from '@consort/engine/transcript';
import { useEffect, useState } from 'react';

import type { Matcher } from '@/services/text-search';

import { searchMessages } from '../model/search';
import { chats } from '../store';

interface Search {
  hits: Message[];
  status: 'searching' | 'done' | 'failed';
}

export function useMessageSearch(matcher: Matcher): Search & { retry: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [found, setFound] = useState<Search & { matcher: Matcher }>();

  useEffect(() => {
    const controller = new AbortController();
    let hits: Message[] = [];
    const report = (status: Search['status']) => {
      if (!controller.signal.aborted) setFound({ matcher, hits, status });
    };
    const search = async () => {
      for await (hits of searchMessages(chats.all(), matcher, controller.signal))
        report('searching');
      report('done');
    };
    search().catch(() => report('failed'));
    return () => controller.abort();
  }, [matcher, attempt]);

  const retry = () => setAttempt(attempt + 1);
  if (found?.matcher === matcher) return { ...found, retry };
  // While the user types on, the hits that still match stay, so the list does not flicker.
  const hits = found?.hits.filter(({ content }) => matcher.test(content)) ?? [];
  return { hits, status: 'searching', retry };
}
