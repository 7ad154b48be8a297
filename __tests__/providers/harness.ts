import { faultRecordOf, type FaultRecord } from '@consort/engine/core';
import {
  createProvider,
  type ChatOptions,
  type ModelEvent,
  type ModelMessage,
  type ProviderAccess,
  type ToolDeclaration,
} from '@consort/engine/providers';
import { afterAll, beforeEach } from 'vitest';

import { startProviderStandIn, TEST_MODELS, type ProviderId } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';

export const standIn = await startProviderStandIn();
beforeEach(standIn.reset);
afterAll(standIn.close);

export const PROVIDERS = Object.keys(TEST_MODELS) as ProviderId[];

export const FORECAST: ToolDeclaration = {
  name: 'get_forecast',
  description: 'The weather in a city.',
  inputSchema: { type: 'object', properties: { city: { type: 'string' } } },
};

export const user = (text: string): ModelMessage => ({
  role: 'user',
  parts: [{ type: 'text', text }],
});

export const providerAt = (provider: string, access?: Partial<ProviderAccess>) =>
  createProvider({
    provider,
    apiKey: TEST_KEY,
    baseUrl: standIn.baseUrlOf(provider),
    fetch,
    ...access,
  });

/** In place of the stand-in, for bodies that it does not write. */
export const answering = (body: string | object, init?: ResponseInit) => ({
  fetch: () =>
    Promise.resolve(new Response(typeof body === 'string' ? body : JSON.stringify(body), init)),
});

export const eventStream = (...events: (object | string)[]) =>
  events
    .map((event) => `data: ${typeof event === 'string' ? event : JSON.stringify(event)}\n\n`)
    .join('');

export const lastRequest = () => standIn.requests.at(-1)!;
export const lastBody = (): any => lastRequest().body;

interface Round extends Omit<ChatOptions, 'model'> {
  messages?: ModelMessage[];
  tools?: ToolDeclaration[];
  model?: Partial<ChatOptions['model']>;
  access?: Partial<ProviderAccess>;
  signal?: AbortSignal;
  onText?: () => unknown;
}

/** Streams one round to its end or its fault, and gives all that came of it. */
export async function ask(id: string, round: Round = {}, provider = providerAt(id, round.access)) {
  const { messages = [user('Hi')], tools = [], signal = new AbortController().signal } = round;
  const modelId = TEST_MODELS[id as ProviderId] ?? TEST_MODELS.custom;
  const options = { ...round, model: { provider: id, modelId, ...round.model } };
  const said = { text: '', reasoning: '' };
  const events: ModelEvent[] = [];
  let fault: FaultRecord | undefined;
  try {
    for await (const event of provider.streamChat(messages, tools, signal, options)) {
      events.push(event);
      if ('text' in event) said[event.type] += event.text;
      if (event.type === 'text') await round.onText?.();
    }
  } catch (error) {
    fault = faultRecordOf(error);
  }
  const callEvents = events.filter((event) => event.type === 'call');
  const calls = callEvents.map(({ call }) => call);
  const done = events.find((event) => event.type === 'done');
  const results = calls.map(({ id, name }) => ({
    callId: id,
    name,
    text: 'Sunny',
    isError: false,
  }));
  const added: ModelMessage[] = [{ role: 'assistant', text: said.text, calls, state: done?.state }];
  if (calls.length > 0) added.push({ role: 'tool', results });
  return {
    ...said,
    calls,
    broken: callEvents.map(({ broken }) => broken),
    done,
    fault,
    /** With this round and its results, as it comes back from storage. */
    history: JSON.parse(JSON.stringify([...messages, ...added])) as ModelMessage[],
  };
}
