import { agentContextsAfter } from '@consort/engine/conductor';
import { applyEvent, messageSchema, type Message } from '@consort/engine/transcript';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { startCompanionStandIn } from '../../../dev/stand-ins/companion';
import { startProviderStandIn, TEST_MODELS } from '../../../dev/stand-ins/provider';
import {
  connectStandIn,
  createReply,
  createUserMessage,
  runTurn,
  simulateRestart,
  startTurn,
  waitUntil,
  WIRE_FORMATS,
} from '../../support/conducting';
import { createFaultyTargets, FUNCTION_NAMES } from './faulty-targets';

const SEED = Number(process.env.SEED ?? 8);
const RUN_COUNT = Number(process.env.RUNS ?? 60);
const MALFORMED_CHUNK = { raw: 'data: {"broken\n\n' };

const callArbitrary = fc.record({
  tool: fc.constantFrom(...FUNCTION_NAMES, 'made up!'),
  behaviour: fc.constantFrom('answers', 'answers', 'drops', 'asks', 'denied', 'malformed'),
});

const streamFailureArbitrary = fc.constantFrom<any>(
  { end: 'drop' },
  { end: 'close' },
  { end: 'output_limit' },
  { error: 'capacity reached' },
  { refusal: 'I cannot.' },
  { httpError: { status: 429 } },
  { text: ['Half ', MALFORMED_CHUNK, 'way'] },
);

const roundArbitrary = fc.record({
  reasoning: fc.constantFrom(undefined, 'Let me think.'),
  text: fc.constantFrom(undefined, ' ', 'So far so good.'),
  calls: fc.array(callArbitrary, { maxLength: 4 }),
  failure: fc.oneof(
    { weight: 3, arbitrary: fc.constant({}) },
    { weight: 2, arbitrary: streamFailureArbitrary },
  ),
});

const turnArbitrary = fc.record({
  provider: fc.constantFrom(...Object.keys(TEST_MODELS)),
  resumesLastReply: fc.boolean(),
  rounds: fc.array(roundArbitrary, { minLength: 1, maxLength: 3 }),
  interruption: fc.constantFrom('none', 'stop', 'restart'),
  eventsBeforeInterruption: fc.integer({ min: 1, max: 20 }),
});

const standIn = await startProviderStandIn();
const companion = await startCompanionStandIn();
const targets = createFaultyTargets(companion);
afterAll(() => Promise.all([standIn.close(), companion.close()]));

/** Returns the live set of pending timers that the engine or its protocol clients started. */
function trackTimers() {
  const pendingTimers = new Set();
  const { setTimeout: realSetTimeout, clearTimeout: realClearTimeout } = globalThis;
  vi.stubGlobal('setTimeout', (callback, delayMs, ...args) => {
    const caller = new Error().stack?.split('\n')[2] ?? '';
    if (!/packages\/engine|@modelcontextprotocol\/client|@ai-sdk/.test(caller))
      return realSetTimeout(callback, delayMs, ...args);
    const timer = realSetTimeout(() => {
      pendingTimers.delete(timer);
      callback(...args);
    }, delayMs);
    pendingTimers.add(timer);
    return timer;
  });
  vi.stubGlobal('clearTimeout', (timer) => {
    pendingTimers.delete(timer);
    realClearTimeout(timer);
  });
  onTestFinished(() => void vi.unstubAllGlobals());
  return pendingTimers;
}

let callCount = 0;

/** Each call gets a unique `message`, so that a repeated execution can be detected. */
const createScriptedCall = ({ tool, behaviour }) => ({
  tool,
  args: { message: `${tool} ${behaviour} ${callCount++}` },
  ...(behaviour === 'malformed' && { rawArgs: '{"message":"cut' }),
});

function expectEnded(message) {
  expect(message.status).not.toBe('streaming');
  for (const step of message.steps) {
    expect(step).toMatchObject({
      status: expect.stringMatching(/ok|failed/),
      endedAt: expect.any(Number),
    });
    step.thread?.messages.forEach(expectEnded);
  }
}

/** Runs one generated turn, and appends its reply to `history` as storage would hold it. */
async function runGeneratedTurn(history: Message[], turn) {
  const { provider, resumesLastReply, rounds, interruption, eventsBeforeInterruption } = turn;
  standIn.reset();
  standIn.script(
    ...rounds.map(({ calls, failure, ...content }) => ({
      ...content,
      ...failure,
      calls: calls.map(createScriptedCall),
    })),
    () => 'Done.',
  );
  const initialReply = (resumesLastReply ? history.pop() : undefined) ?? createReply();
  if (history.at(-1)?.role !== 'user') history.push(createUserMessage('Go on'));

  let replyAtInterruption: Message | undefined;
  const controller = new AbortController();
  let eventCount = 0;
  const { done, events } = startTurn({
    ...connectStandIn(standIn, provider),
    history,
    reply: initialReply,
    targets,
    signal: controller.signal,
    agentContexts: history.reduce(agentContextsAfter, {}),
    approve: ({ input }) => Promise.resolve(!JSON.stringify(input).includes('denied')),
    onEvent(_event, reply) {
      if (interruption === 'none' || ++eventCount !== eventsBeforeInterruption) return;
      replyAtInterruption = reply;
      controller.abort();
    },
  });
  const finalReply = await done;
  const savedReply = interruption === 'restart' ? (replyAtInterruption ?? finalReply) : finalReply;
  history.push(messageSchema.parse(simulateRestart(savedReply)));

  expect(standIn.refusals).toEqual([]);
  expect(events.reduce(applyEvent, initialReply)).toEqual(finalReply);
  expect(events.findIndex(({ type }) => type === 'end')).toBe(events.length - 1);
  expectEnded(finalReply);
  expectEnded(history.at(-1));
}

async function expectAcceptedInAllWireFormats(history: Message[]) {
  standIn.reset();
  standIn.script(() => 'Fine.');
  for (const provider of WIRE_FORMATS) {
    const reply = await runTurn({ ...connectStandIn(standIn, provider), history, targets });
    expect(reply.content).toBe('Fine.');
  }
  expect(standIn.refusals).toEqual([]);
}

function expectNoRepeatedOrDeniedEffect() {
  const effects = [
    ...companion.toolCalls.filter(({ tool }) => tool !== 'read').map(({ args }) => args.message),
    ...companion.delegations.map(({ text }) => text),
  ];
  expect(effects).toEqual([...new Set(effects)]);
  expect(effects).not.toContainEqual(expect.stringContaining('guarded denied'));
}

test('a chat stays consistent under any sequence of faults', { timeout: 300_000 }, async () => {
  const pendingTimers = trackTimers();
  const stepOutcomes = new Set();
  const property = fc.asyncProperty(
    fc.array(turnArbitrary, { minLength: 1, maxLength: 4 }),
    async (turns) => {
      const history: Message[] = [];
      for (const turn of turns) {
        await runGeneratedTurn(history, turn);
        for (const { failure } of history.at(-1)!.steps) stepOutcomes.add(failure ?? 'ok');
      }
      await expectAcceptedInAllWireFormats([...history, createUserMessage('And now?')]);
      await waitUntil(() => {
        expect(standIn.openConnections).toBe(0);
        expect(companion.countOpenResponses()).toBe(0);
        expect(pendingTimers.size).toBe(0);
      });
      expectNoRepeatedOrDeniedEffect();
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });

  // The generated cases must reach every way in which a step can end.
  expect(stepOutcomes).toEqual(
    new Set(['ok', 'error', 'timeout', 'stopped', 'denied', 'interrupted', 'outcome_unknown']),
  );
});
