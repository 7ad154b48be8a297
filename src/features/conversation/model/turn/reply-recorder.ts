import type { Journal, Turn } from '@consort/engine/conductor';
import type { Message } from '@consort/engine/transcript';

import { saveMessage, streamMessage } from '@/services/storage';
import { setTurnBlocked } from '@/stores/active-turns';

import { createThrottle } from '../throttle';

const RENDER_INTERVAL_MS = 16;

interface ReplyRecorder extends Pick<Turn, 'journal' | 'onEvent'> {
  /** Cancels the pending render, which would otherwise overwrite the reply's final state. */
  dispose: () => void;
}

function isBlockedOnApproval({ steps }: Message): boolean {
  const runningSteps = steps.filter(({ status }) => status === 'running');
  return runningSteps.length > 0 && runningSteps.every((step) => step.awaitingApproval);
}

/** Connects the conductor to the screen and to device storage for one reply. */
export function createReplyRecorder(initialReply: Message): ReplyRecorder {
  let reply = initialReply;
  const renderThrottle = createThrottle(() => streamMessage(reply), RENDER_INTERVAL_MS);

  // The stored reply is the whole journal. A call is stored as running before it starts, so after
  // a crash it reads as "outcome unknown" and is not repeated.
  const journal: Journal = {
    async record({ kind }, work) {
      if (kind === 'model') return work({ begunBefore: false });
      await saveMessage(reply);
      const events = await work({ begunBefore: false });
      await saveMessage(reply);
      return events;
    },
  };

  return {
    journal,
    onEvent(event, nextReply) {
      if (event.type === 'end') return;
      reply = nextReply;
      renderThrottle.request();
      setTurnBlocked(reply.ownerId, isBlockedOnApproval(reply));
    },
    dispose: renderThrottle.cancel,
  };
}
