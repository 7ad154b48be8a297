import { Task, TaskState } from '@a2a-js/sdk';
import { AgentEvent, type AgentExecutor } from '@a2a-js/sdk/server';
import { faultRecordOf } from '@consort/engine/core';
import { untilAborted } from '@consort/engine/net';

import { pause, wordsOf } from '../pacing';
import type { AgentHandler, AgentScript, Delegation } from './agent-script';
import { createTaskReporter } from './task-reporter';

const repeatRequest: AgentHandler = ({ text }) => `This reply is scripted. I was asked: ${text}`;

/** Runs a scripted agent's turns, and notes each in `delegations`. */
export function createAgentExecutor(
  { id: agentId, handler = repeatRequest }: AgentScript,
  delegations: Delegation[],
  paceMs?: number,
): AgentExecutor & { isBusy: () => boolean } {
  const cancellers = new Map<string, () => void>();
  let working = 0;

  return {
    isBusy: () => working > 0,

    async execute({ taskId, contextId, userMessage, task }, bus) {
      const text = userMessage.parts
        .map(({ content }) => (content?.$case === 'text' ? content.value : ''))
        .join('');
      const delegation = { agentId, text, contextId, taskId, cancelled: false };
      const { finish, cancel, ...voice } = createTaskReporter(bus, delegation);
      const stop = new AbortController();
      const { signal } = stop;
      delegations.push(delegation);
      cancellers.set(taskId, () => {
        delegation.cancelled = true;
        cancel();
        stop.abort();
      });

      const status = { state: TaskState.TASK_STATE_SUBMITTED };
      bus.publish(AgentEvent.task(Task.fromJSON({ id: taskId, contextId, status })));
      voice.status();
      working++;
      try {
        const turn = { text, contextId, taskId, isAnswer: Boolean(task), signal, ...voice };
        const answer = await untilAborted(Promise.resolve(handler(turn)), signal);
        const result = typeof answer === 'string' ? { text: answer } : answer;
        for (const word of wordsOf(result.text ?? '')) {
          voice.say(word);
          await untilAborted(pause(paceMs), signal);
        }
        finish(result);
      } catch (error) {
        if (!signal.aborted)
          finish({ failure: faultRecordOf(error).detail ?? 'The agent failed.' });
      } finally {
        working--;
      }
    },

    cancelTask: (taskId) => Promise.resolve(cancellers.get(taskId)?.()),
  };
}
