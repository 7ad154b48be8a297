import type { Journal, Turn } from '@consort/engine/conductor';
import type { Message } from '@consort/engine/transcript';

import { saveMessage, streamMessage } from '@/services/storage';
import { setTurnBlocked } from '@/stores/active-turns';

/** Events that arrive within this time of the first, as from parallel agents, share one render. */
const RENDER_DELAY_MS = 16;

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
  let renderTimer: ReturnType<typeof setTimeout> | undefined;

  function renderReply(): void {
    renderTimer = undefined;
    streamMessage(reply);
  }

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
      renderTimer ??= setTimeout(renderReply, RENDER_DELAY_MS);
      setTurnBlocked(reply.ownerId, isBlockedOnApproval(reply));
    },
    dispose: () => clearTimeout(renderTimer),
  };
}
