import { createMessage } from './create-message';
import type { TranscriptEvent } from './events';
import type { EndReason, Message, Round, Step, StepFailure, Thread } from './records';
import { isCall } from './segments';
import { addUsage } from './usage';

type EventOf<Type> = Extract<TranscriptEvent, { type: Type }>;

const STATUS_AFTER: Record<EndReason, Message['status']> = {
  answered: 'done',
  output_limit: 'done',
  round_limit: 'done',
  refused: 'done',
  stopped: 'cancelled',
  interrupted: 'error',
  error: 'error',
};

const UNDER_WAY = {
  status: 'streaming',
  endReason: undefined,
  fault: undefined,
  refusal: undefined,
  endedAt: undefined,
} as const;

const PARAGRAPH_BREAK = '\n\n';

/** Folds one event into a reply. It is pure, and whatever did not change keeps its identity. */
export function applyEvent(message: Message, event: TranscriptEvent): Message {
  switch (event.type) {
    case 'round-start':
      return startRound(message, event);
    case 'text':
      return appendText(message, event.text);
    case 'reasoning':
      return changeStep(message, event.stepId, (step) => {
        const [part] = step.output ?? [];
        return {
          ...step,
          output: [{ type: 'text', text: (part?.type === 'text' ? part.text : '') + event.text }],
        };
      });
    case 'round-end':
      return {
        ...message,
        rounds: closeRound(message, { state: event.state, usage: event.usage }),
        usage: addUsage(message.usage, event.usage),
      };
    case 'step-start':
      return startStep(message, { ...event.step, ownerId: message.id });
    case 'step-approved':
      return changeStep(message, event.stepId, (step) => ({
        ...step,
        awaitingApproval: undefined,
        startedAt: event.at,
      }));
    case 'step-progress':
      return changeStep(message, event.stepId, (step) => ({
        ...step,
        progress: { text: event.text, fraction: event.fraction },
      }));
    case 'step-end':
      return changeStep(message, event.stepId, (step) =>
        endStep(
          { ...step, output: event.output ?? step.output, fault: event.fault },
          event.failure,
          event.at,
        ),
      );
    case 'thread-status':
      return changeThread(message, event.stepId, (thread) => ({
        ...event.status,
        contextId: event.status.contextId ?? thread.contextId,
        taskId: event.status.taskId ?? thread.taskId,
        messages: thread.messages,
      }));
    case 'thread-message':
      return changeThread(message, event.stepId, (thread, step) => ({
        ...thread,
        messages: [
          ...thread.messages.filter(({ id }) => id !== event.messageId),
          createMessage({
            id: event.messageId,
            ownerId: message.ownerId,
            parentStepId: step.id,
            role: 'agent',
            agentId: step.targetId,
            createdAt: event.at,
          }),
        ],
      }));
    case 'thread-event':
      return changeThread(message, event.stepId, (thread) => ({
        ...thread,
        messages: thread.messages.map((inner) =>
          inner.id === event.messageId ? applyEvent(inner, event.event) : inner,
        ),
      }));
    case 'end':
      return endMessage(message, event);
  }
}

function startRound(
  message: Message,
  { round, final, model, shortening }: EventOf<'round-start'>,
): Message {
  const kept = closeRound(message).slice(0, round);
  const content =
    round < message.rounds.length
      ? message.content.slice(0, kept.at(-1)?.textEnd ?? 0)
      : message.content;
  return {
    ...message,
    content,
    rounds: [...kept, { textStart: content.length, textEnd: null, ...(final && { final }) }],
    steps: message.steps.filter((step) => step.round < round),
    usage: kept.map(({ usage }) => usage).reduce(addUsage, undefined),
    model: model ?? message.model,
    shortening: shortening ?? message.shortening,
    ...UNDER_WAY,
  };
}

function startStep(message: Message, step: Step): Message {
  const { steps } = message.steps.some(({ id }) => id === step.id)
    ? changeStep(message, step.id, () => step)
    : { steps: [...message.steps, step] };
  return { ...message, steps, ...UNDER_WAY };
}

/** Text after calls or a final round starts a paragraph. Text that continues a cut reply does not. */
function appendText(message: Message, text: string): Message {
  const { content, rounds, steps } = message;
  const open = rounds.at(-1);
  const startsParagraph =
    content !== '' &&
    open?.textStart === content.length &&
    (steps.some((step) => isCall(step) && rounds[step.round]?.textEnd === content.length) ||
      rounds.some((round) => round.final && round.textEnd === content.length));
  if (!startsParagraph || !text) return { ...message, content: content + text };
  return {
    ...message,
    content: content + PARAGRAPH_BREAK + text,
    rounds: [
      ...rounds.slice(0, -1),
      { ...open, textStart: content.length + PARAGRAPH_BREAK.length },
    ],
  };
}

function closeRound({ rounds, content }: Message, outcome?: Partial<Round>): Round[] {
  const last = rounds.at(-1);
  return last?.textEnd === null
    ? [...rounds.slice(0, -1), { ...last, ...outcome, textEnd: content.length }]
    : rounds;
}

function changeStep(message: Message, stepId: string, change: (step: Step) => Step): Message {
  return {
    ...message,
    steps: message.steps.map((step) => (step.id === stepId ? change(step) : step)),
  };
}

function changeThread(
  message: Message,
  stepId: string,
  change: (thread: Thread, step: Step) => Thread,
): Message {
  return changeStep(message, stepId, (step) => ({
    ...step,
    thread: change(step.thread ?? { state: 'working', messages: [] }, step),
  }));
}

function endStep(step: Step, failure: StepFailure | undefined, at: number): Step {
  return {
    ...step,
    status: failure ? 'failed' : 'ok',
    failure,
    awaitingApproval: undefined,
    progress: undefined,
    endedAt: at,
    thread: step.thread && endThread(step.thread, failure, at),
  };
}

function endThread(thread: Thread, failure: StepFailure | undefined, at: number): Thread {
  const [state, reason] = !failure
    ? (['completed', 'answered'] as const)
    : failure === 'stopped'
      ? (['cancelled', 'stopped'] as const)
      : (['failed', 'interrupted'] as const);
  const live = thread.state === 'submitted' || thread.state === 'working';
  return {
    ...thread,
    ...(live && { state, statusText: undefined }),
    messages: thread.messages.map((inner) =>
      inner.status === 'streaming' ? endMessage(inner, { type: 'end', reason, at }) : inner,
    ),
  };
}

/** A call that was under way when its reply broke off may have had its effect. */
function failureOfOpenStep(step: Step, reason: EndReason): StepFailure {
  if (reason === 'stopped') return 'stopped';
  return isCall(step) && !step.readOnly && !step.awaitingApproval
    ? 'outcome_unknown'
    : 'interrupted';
}

function endMessage(message: Message, { reason, fault, refusal, at }: EventOf<'end'>): Message {
  return {
    ...message,
    rounds: closeRound(message),
    steps: message.steps.map((step) =>
      step.status === 'running' ? endStep(step, failureOfOpenStep(step, reason), at) : step,
    ),
    status: STATUS_AFTER[reason],
    endReason: reason,
    fault,
    refusal,
    endedAt: at,
  };
}
