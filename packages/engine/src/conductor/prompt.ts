import type { Target } from '../participants';
import type { ChatOptions, ModelMessage } from '../providers';
import type { Message, Shortening } from '../transcript';
import { readAttachmentPart } from './attachments';
import { fitMessages, measureMessage, type Fit, type MeasuredMessage } from './fit';
import { declareFunctions, type Functions } from './functions';
import { retellReply, userText } from './history';
import { systemText } from './system-text';
import { preambleTokens } from './tokens';
import type { Turn } from './turn';

/** Kept free for the answer: this share of the context, up to so many tokens. */
const ANSWER_ROOM = { share: 0.25, mostTokens: 32_000 };

/** A request that was refused as too long is tried again at no more than this share of its size. */
const SHARE_AFTER_REFUSAL = 0.75;

const UNCUT: Shortening = { resultsShortened: 0, messagesLeftOut: 0 };

/** Builds each request of one reply. */
export interface Prompt {
  functions: Functions;
  /** How the chat must be cut for the next round, if at all. */
  fit(reply: Message): Fit | undefined;
  messages(reply: Message, fit: Fit | undefined): Promise<ModelMessage[]>;
  /** Makes later requests smaller than the one that was refused. False when they cannot be. */
  tighten(reply: Message): boolean;
}

export function usableTargets(targets: Target[], model: ChatOptions['model']): Target[] {
  return model.supportsTools === false ? [] : targets;
}

function requestRoom({ contextTokens, maxOutputTokens = Infinity }: ChatOptions['model']): number {
  if (!contextTokens) return Infinity;
  const { share, mostTokens } = ANSWER_ROOM;
  return contextTokens - Math.min(contextTokens * share, mostTokens, maxOutputTokens);
}

/** The cut with which this model last answered in this chat. */
function lastCut({ history, reply, options }: Turn): Shortening {
  const { provider, modelId } = options.model;
  const answered = [...history, reply].findLast(
    ({ model, fault }) => !fault && model?.provider === provider && model.modelId === modelId,
  );
  return answered?.shortening ?? UNCUT;
}

async function userMessage(message: Message, turn: Turn): Promise<ModelMessage> {
  const parts = await Promise.all(
    message.attachments.map((file) => readAttachmentPart(file, turn)),
  );
  const text = userText(message);
  if (/\S/.test(text)) parts.push({ type: 'text', text });
  return { role: 'user', parts: parts.length > 0 ? parts : [{ type: 'text', text: '[Empty]' }] };
}

export function createPrompt(turn: Turn): Prompt {
  const { model } = turn.options;
  const targets = usableTargets(turn.targets, model);
  const functions = declareFunctions(targets);
  const system = systemText(targets, turn.instructions);
  // Where the model's limit is not known, the last cut is all that is known of it.
  const tried = model.contextTokens ? [UNCUT, lastCut(turn)] : [lastCut(turn)];
  let room = requestRoom(model) - preambleTokens(system, functions.declarations);
  let measured: MeasuredMessage[] | undefined;
  const userMessages = new Map<Message, ModelMessage>();

  function measure(reply: Message): Fit {
    measured ??= turn.history.map(measureMessage);
    const fit = fitMessages([...measured, measureMessage(reply)], room, tried);
    // Results of this reply that had to be trimmed are measured afresh for each request.
    if (!reply.steps.some((step) => fit.resultLimits.has(step))) tried.push(fit);
    return fit;
  }

  const isCut = (cut: Shortening) => cut.messagesLeftOut + cut.resultsShortened > 0;

  return {
    functions,
    fit(reply) {
      if (room === Infinity && !tried.some(isCut)) return undefined;
      const fit = measure(reply);
      return isCut(fit) ? fit : undefined;
    },
    async messages(reply, fit) {
      const messages: ModelMessage[] = system ? [{ role: 'system', text: system }] : [];
      const retelling = { nameById: functions.nameById, resultLimits: fit?.resultLimits };
      for (const message of [...turn.history.slice(fit?.messagesLeftOut), reply]) {
        if (message.role === 'user') {
          const sent = userMessages.get(message) ?? (await userMessage(message, turn));
          userMessages.set(message, sent);
          messages.push(sent);
        } else messages.push(...retellReply(message, retelling));
      }
      return messages;
    },
    tighten(reply) {
      const refused = measure(reply).tokens;
      room = refused * SHARE_AFTER_REFUSAL;
      return measure(reply).tokens < refused;
    },
  };
}
