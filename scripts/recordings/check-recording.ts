import assert from 'node:assert/strict';

import { faultRecordOf } from '@consort/engine/core';
import {
  createProvider,
  type ModelEvent,
  type ModelMessage,
  type ProviderAccess,
} from '@consort/engine/providers';

import { connect } from '../../packages/engine/src/providers/connection';
import { fetchModelEntries } from '../../packages/engine/src/providers/models/list-models';
import type { Recording } from './recording';

const QUESTION: ModelMessage = { role: 'user', parts: [{ type: 'text', text: 'Hello' }] };
const { signal } = new AbortController();

/** Consort speaks Responses to OpenAI and xAI. Their Chat format is met at a custom endpoint. */
function providerFor({ provider, wireFormat }: Recording): string {
  return wireFormat === 'openai-chat' && ['openai', 'xai'].includes(provider) ? 'custom' : provider;
}

function expectedFinish(recording: Recording) {
  const { refusal, blockReason, finishDetail, finishReason, functionCalls } = recording;
  const reason = finishDetail ?? finishReason ?? '';
  if (refusal || blockReason || /refusal|content_filter|SAFETY/.test(reason)) return 'refused';
  if (/length|max_(output_)?tokens/i.test(reason)) return 'output_limit';
  return functionCalls.length > 0 ? 'calls' : 'answered';
}

function expectedUsage({ usage, rawUsage, wireFormat, provider }: Recording) {
  if (!usage) return undefined;
  const reasoning = usage.reasoning ?? 0;
  const cachedInput = usage.cachedInput ?? 0;
  const cacheWrite = rawUsage?.cache_creation_input_tokens ?? 0;
  const reasoningApart =
    wireFormat === 'google' || (wireFormat === 'openai-chat' && provider === 'xai');
  return {
    input: (usage.input ?? 0) + (wireFormat === 'anthropic' ? cachedInput + cacheWrite : 0),
    output: (usage.output ?? 0) + (reasoningApart ? reasoning : 0),
    cachedInput,
    reasoning,
  };
}

async function chat(access: ProviderAccess, messages: ModelMessage[]) {
  const model = { provider: access.provider, modelId: 'recorded' };
  const said = { text: '', reasoning: '' };
  const events: ModelEvent[] = [];
  let error: string | undefined;
  try {
    for await (const event of createProvider(access).streamChat(messages, [], signal, { model })) {
      if ('text' in event) said[event.type] += event.text;
      else events.push(event);
    }
  } catch (thrown) {
    const { code, detail } = faultRecordOf(thrown);
    error = detail ?? code;
  }
  const calls = events.filter((event) => event.type === 'call');
  return { ...said, error, calls, done: events.find((event) => event.type === 'done') };
}

async function checkStream(recording: Recording, access: ProviderAccess, requests: string[]) {
  const { text, reasoning, error, calls, done } = await chat(access, [QUESTION]);
  assert.equal(error, recording.error ?? undefined);
  assert.equal(text, recording.text);
  // The adapter puts a blank line between blocks of reasoning, where the raw value has none.
  assert.equal(reasoning.replaceAll('\n\n', ''), recording.reasoning.replaceAll('\n\n', ''));
  if (recording.error) return assert.deepEqual({ calls, done }, { calls: [], done: undefined });

  assert.deepEqual(
    calls.map(({ call, broken }) => ({ ...call, broken: broken?.rawArgs })),
    recording.functionCalls.map(({ id, name, args, argsInvalid, rawArgs }, index) => ({
      id: id ?? calls[index]?.call.id,
      name,
      args: args ?? {},
      broken: argsInvalid ? rawArgs : undefined,
    })),
  );
  assert.equal(done?.finish, expectedFinish(recording));
  assert.equal(done.refusal, recording.refusal ?? recording.blockReason ?? undefined);
  const { costUsd, cacheWrite, ...tokens } = done.usage ?? {};
  assert.deepEqual(tokens, expectedUsage(recording) ?? {});

  const round = { text, calls: calls.map(({ call }) => call), state: done.state };
  await chat(access, [QUESTION, { role: 'assistant', ...round }, QUESTION]);
  const lost = recording.opaqueState.filter((state) => !requests.at(-1)?.includes(state));
  assert.equal(lost.length, 0, 'The next request lacks a signature or encrypted reasoning.');
}

/** Throws where the adapter, given the body in these `pieces`, differs from what is expected. */
export async function checkRecording(recording: Recording, pieces: Uint8Array[]) {
  const requests: string[] = [];
  const access: ProviderAccess = {
    provider: providerFor(recording),
    apiKey: 'recorded-0000',
    baseUrl: 'https://recorded.invalid/v1',
    fetch(_url, init) {
      if (typeof init?.body === 'string') requests.push(init.body);
      const remaining = pieces.values();
      const body = new ReadableStream<Uint8Array>({
        pull(controller) {
          const { value } = remaining.next();
          if (value) controller.enqueue(value);
          else controller.close();
        },
      });
      return Promise.resolve(new Response(body, { status: recording.httpStatus }));
    },
  };
  if (recording.kind === 'stream') return checkStream(recording, access, requests);
  const listing = createProvider(access).listModels();
  if (recording.kind === 'http-error') {
    const wrongKey = recording.path.includes('wrong-key') && { code: 'key_rejected' };
    await assert.rejects(listing, { detail: recording.error, ...wrongKey });
    return assert.equal((await chat(access, [QUESTION])).error, recording.error);
  }
  assert.notEqual((await listing).length, 0, 'The list holds no chat model.');
  const entries = await fetchModelEntries(connect(access), signal);
  const ids = recording.modelIds.map((id) => id.replace(/^models\//, ''));
  assert.deepEqual([...entries.keys()], [...new Set(ids)]);
}
