import type { AgentContext } from '../participants';
import type { Message } from '../transcript';

/** Where a chat stands with each agent, by target id, once this reply's delegations are counted. */
export function agentContextsAfter(
  before: Record<string, AgentContext> | undefined,
  { steps }: Pick<Message, 'steps'>,
): Record<string, AgentContext> {
  const contexts = new Map(Object.entries(before ?? {}));
  const askedInRound = new Map<string, number>();
  for (const { targetId, thread, round } of steps) {
    if (!targetId || !thread || !(thread.contextId ?? thread.taskId)) continue;
    // A question stays open even if another task of the same agent ended beside it.
    if (askedInRound.get(targetId) === round) continue;
    const asks = thread.state === 'input_required';
    if (asks) askedInRound.set(targetId, round);
    contexts.set(targetId, {
      contextId: thread.contextId ?? contexts.get(targetId)?.contextId,
      ...(asks && { taskId: thread.taskId }),
    });
  }
  return Object.fromEntries(contexts);
}
