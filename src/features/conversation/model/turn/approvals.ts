import type { Step } from '@consort/engine/transcript';

import { allowAlways } from '@/features/servers';
import type { ApprovalAnswer } from '@/features/transcript';

interface ApprovalRequest {
  step: Step;
  resolve: (isAllowed: boolean) => void;
}

const pendingRequests = new Set<ApprovalRequest>();

/** Resolves to the user's answer on the card of `step`, or to false when `signal` aborts. */
export function requestApproval(step: Step, signal: AbortSignal): Promise<boolean> {
  if (signal.aborted) return Promise.resolve(false);
  return new Promise((resolve) => {
    const handleAbort = () => request.resolve(false);
    const request: ApprovalRequest = {
      step,
      resolve(isAllowed) {
        pendingRequests.delete(request);
        signal.removeEventListener('abort', handleAbort);
        resolve(isAllowed);
      },
    };
    pendingRequests.add(request);
    signal.addEventListener('abort', handleAbort);
  });
}

/**
 * An agent chooses the `id` and `targetId` of each step in its sub-thread, but never the `ownerId`.
 * So a card answers only the request whose step has the same `ownerId` as well as the same `id`.
 */
export function answerApproval({ id, ownerId }: Step, answer: ApprovalAnswer): void {
  const request = [...pendingRequests].find(
    ({ step }) => step.id === id && step.ownerId === ownerId,
  );
  if (!request) return;
  request.resolve(answer !== 'deny');

  const { targetId } = request.step;
  if (answer !== 'always' || !targetId) return;
  allowAlways(targetId);
  for (const otherRequest of pendingRequests) {
    if (otherRequest.step.targetId === targetId) otherRequest.resolve(true);
  }
}
