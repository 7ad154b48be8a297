import { conduct, directJournal, type Turn } from '@consort/engine/conductor';
import type { AgentTarget, ToolTarget } from '@consort/engine/participants';
import { createProvider } from '@consort/engine/providers';
import { applyEvent, createMessage, type Message } from '@consort/engine/transcript';
import { vi } from 'vitest';

import { TEST_MODELS } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';

/** One provider for each wire format. Mistral is the strictest one in the Chat format. */
export const WIRE_FORMATS = ['openai', 'anthropic', 'google', 'mistral'] as const;

const READ_ONLY_TARGET = { description: '', readOnly: true, needsApproval: false };

let messageCount = 0;
const createChatMessage = (role, fields) =>
  createMessage({ id: `m${messageCount++}`, ownerId: 'chat', role, createdAt: 0, ...fields });

export const createUserMessage = (content, fields = {}) =>
  createChatMessage('user', { content, ...fields });
export const createReply = (fields = {}) => createChatMessage('assistant', fields);
export const createTextOutput = (text) => [{ type: 'text' as const, text }];
export const waitForever = () => new Promise<never>(() => {});
export const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 30_000, interval: 10 });
export const getCallResults = ({ messages }) => messages.flatMap(({ results = [] }) => results);

/** Returns `saved` as the next launch loads it if the process ended right after saving it. */
export function simulateRestart(saved: Message): Message {
  const loaded = JSON.parse(JSON.stringify(saved));
  return saved.status === 'streaming'
    ? applyEvent(loaded, { type: 'end', reason: 'interrupted', at: Date.now() })
    : loaded;
}

/** `handleCall` returns the text of the result. */
export function createTool(
  name,
  handleCall: any = () => `${name} ran`,
  fields: Partial<ToolTarget> = {},
) {
  return {
    kind: 'tool' as const,
    id: `shed/${name}`,
    name,
    source: 'Shed',
    inputSchema: { type: 'object' },
    ...READ_ONLY_TARGET,
    ...fields,
    call: vi.fn(async (args, context) => ({
      output: createTextOutput(await handleCall(args, context)),
      isError: false,
    })),
  };
}

/** `handleRequest` returns the fields that override those of a completed reply. */
export function createAgent(name, handleRequest?, fields: Partial<AgentTarget> = {}) {
  return {
    kind: 'agent' as const,
    id: `agent/${name}`,
    name,
    skills: [],
    ...READ_ONLY_TARGET,
    ...fields,
    send: vi.fn(async (request, context) => ({
      state: 'completed',
      output: createTextOutput(`${name} answered`),
      ...(await handleRequest?.(request, context)),
    })),
  };
}

/**
 * An in-memory model whose last answer repeats. An answer is text, or an object with `reasoning`,
 * `text`, `calls` of `[name, args, broken]`, `after` to await, and the fields of the `done` event.
 */
export function createScriptedModel(...answers) {
  const requests: any[] = [];
  return {
    requests,
    listModels: () => Promise.resolve([]),
    async *streamChat(messages, tools, _signal, options): AsyncIterable<any> {
      const request = { messages, tools, options };
      const round = requests.push(request);
      const next = answers[round - 1] ?? answers.at(-1);
      const answer = typeof next === 'function' ? next(request) : next;
      const {
        reasoning,
        text,
        calls = [],
        after,
        ...done
      } = typeof answer === 'string' ? ({ text: answer } as any) : answer;
      if (reasoning) yield { type: 'reasoning', text: reasoning };
      for (const word of text?.match(/\s*\S+/g) ?? []) yield { type: 'text', text: word };
      for (const [index, [name, args = {}, broken]] of calls.entries())
        yield { type: 'call', call: { id: `c${round}-${index}`, name, args }, broken };
      await after?.();
      yield { type: 'done', finish: calls.length > 0 ? 'calls' : 'answered', ...done };
    },
  };
}

/** Returns the fields of a turn that runs the real adapter of `provider` against `standIn`. */
export const connectStandIn = (standIn, provider, model = {}) => ({
  provider: createProvider({
    provider,
    apiKey: TEST_KEY,
    baseUrl: standIn.baseUrlOf(provider),
    fetch,
  }),
  options: { model: { provider, modelId: TEST_MODELS[provider], ...model } },
});

export function startTurn(fields: Partial<Turn> & Pick<Turn, 'provider'>) {
  const controller = new AbortController();
  const events: any[] = [];
  let reply = fields.reply ?? createReply();
  const done = conduct({
    options: { model: { provider: 'openai', modelId: 'scripted' } },
    history: [createUserMessage('Count the crates')],
    reply,
    targets: [],
    journal: directJournal,
    signal: controller.signal,
    ...fields,
    onEvent(event, updatedReply) {
      events.push(event);
      reply = updatedReply;
      fields.onEvent?.(event, updatedReply);
    },
  });
  return { done, events, getReply: () => reply, stop: () => controller.abort() };
}

export const runTurn = (fields: Parameters<typeof startTurn>[0]) => startTurn(fields).done;
