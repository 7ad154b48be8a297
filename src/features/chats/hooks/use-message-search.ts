import type { Message } from '@consort/engine/transcript';
import { useEffect, useState } from 'react';

import type { Matcher } from '@/services/text-search';

import { searchMessages } from '../model/search';
import { chats } from '../store';

interface MessageSearch {
  hits: Message[];
  status: 'searching' | 'done' | 'failed';
}

export function useMessageSearch(matcher: Matcher): MessageSearch & { retry: () => void } {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<MessageSearch & { matcher: Matcher }>();

  useEffect(() => {
    const controller = new AbortController();
    let hits: Message[] = [];
    function publishResult(status: MessageSearch['status']) {
      if (!controller.signal.aborted) setResult({ matcher, hits, status });
    }
    async function runSearch() {
      for await (const hitsSoFar of searchMessages(chats.all(), matcher, controller.signal)) {
        hits = hitsSoFar;
        publishResult('searching');
      }
      publishResult('done');
    }
    runSearch().catch(() => publishResult('failed'));
    return () => controller.abort();
  }, [matcher, attemptCount]);

  const retry = () => setAttemptCount(attemptCount + 1);
  if (result?.matcher === matcher) return { ...result, retry };
  // Keeping the previous query's hits that still match avoids flicker while the user types.
  const hits = result?.hits.filter(({ content }) => matcher.test(content)) ?? [];
  return { hits, status: 'searching', retry };
}
