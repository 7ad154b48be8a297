import { agentContextsAfter } from '@consort/engine/conductor';
import { Fault } from '@consort/engine/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { hold } from '../../../dev/stand-ins/provider';
import {
  createAgent,
  createScriptedModel,
  createTextOutput,
  createTool,
  getCallResults,
  runTurn,
  simulateRestart,
  startTurn,
  waitForever,
} from '../../support/conducting';

const SECOND_MS = 1_000;
const MINUTE_MS = 60 * SECOND_MS;
const WRITES = { readOnly: false };
const NEEDS_APPROVAL = { readOnly: false, needsApproval: true };

const createCallingModel = (...names) =>
  createScriptedModel({ calls: names.map((name) => [name, { message: 'Go' }]) }, 'Done.');
const advanceTime = (ms) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  const timerCount = vi.getTimerCount();
  vi.useRealTimers();
  expect(timerCount).toBe(0);
});

describe('approvals', () => {
  test('a call waits for as long as the user takes, while its neighbours run', async () => {
    const [append, count, decision] = [
      createTool('append', undefined, NEEDS_APPROVAL),
      createTool('count'),
      hold(),
    ];
    const approve = () => decision.released.then(() => true);
    const turn = startTurn({
      provider: createCallingModel('append', 'count'),
      targets: [append, count],
      approve,
    });
    await advanceTime(60 * MINUTE_MS);
    expect(turn.getReply().steps).toMatchObject([
      { awaitingApproval: true, status: 'running' },
      { status: 'ok' },
    ]);
    expect(append.call).not.toHaveBeenCalled();
    decision.release();
    expect((await turn.done).steps[0]).toMatchObject({ status: 'ok', startedAt: Date.now() });
  });

  test.each([
    ['the user denies it', () => Promise.resolve(false)],
    ['asking fails', () => Promise.reject(new Error('No screen'))],
    ['nobody can be asked', undefined],
  ])('a call is not run when %s, and the model is told', async (_when, approve) => {
    const [append, provider] = [
      createTool('append', undefined, NEEDS_APPROVAL),
      createCallingModel('append'),
    ];
    const reply = await runTurn({ provider, targets: [append], approve });
    expect(reply).toMatchObject({ status: 'done', steps: [{ failure: 'denied' }] });
    expect(append.call).not.toHaveBeenCalled();
    expect(getCallResults(provider.requests[1])[0].text).toContain('denied');
  });

  test('Stop ends the wait, and the model later learns that the call never ran', async () => {
    const fields = {
      provider: createCallingModel('append'),
      targets: [createTool('append', undefined, NEEDS_APPROVAL)],
      approve: waitForever,
    };
    const turn = startTurn(fields);
    await advanceTime(SECOND_MS);
    turn.stop();
    const reply = await turn.done;
    expect(reply).toMatchObject({ status: 'cancelled', steps: [{ failure: 'stopped' }] });
    await runTurn({ ...fields, reply });
    expect(getCallResults(fields.provider.requests[1])[0].text).toMatch(
      /stopped it\.\nThe call was not run\.$/,
    );
  });
});

describe('time limits', () => {
  test.each([
    ['a minute', {}, MINUTE_MS],
    ['the time that the user set', { timeLimitMs: 5 * MINUTE_MS }, 5 * MINUTE_MS],
  ])(
    'a tool has %s from when it is connected, and being slow is no fault of its server',
    async (_time, fields, limit) => {
      const connectSlowly = (_args, { onConnected }) =>
        new Promise(() => setTimeout(() => onConnected(), 10 * SECOND_MS));
      const [slow, provider] = [
        createTool('slow', connectSlowly, { ...WRITES, ...fields }),
        createCallingModel('slow'),
      ];
      const turn = startTurn({ provider, targets: [slow] });
      await advanceTime(10 * SECOND_MS + limit - 1);
      expect(turn.getReply().steps[0].status).toBe('running');
      await advanceTime(1);
      expect(await turn.done).toMatchObject({
        status: 'done',
        steps: [{ failure: 'timeout', fault: undefined }],
      });
      expect(slow.call.mock.calls[0][1].signal.aborted).toBe(true);
      expect(getCallResults(provider.requests[1])[0].text).toMatch(/timed out.*Outcome unknown/);
    },
  );

  test.each([
    ['a minute of silence', 4, 3 * MINUTE_MS],
    ['a quarter of an hour in all', 29, 15 * MINUTE_MS],
  ])(
    'a delegation ends after %s, and later updates are ignored',
    async (_limit, updateCount, durationMs) => {
      const critic = createAgent('Critic', waitForever);
      const turn = startTurn({
        provider: createCallingModel('delegate_to_critic'),
        targets: [critic],
      });
      const sendStatus = (statusText) =>
        critic.send.mock.calls[0][1].onStatus({ state: 'working', statusText });
      for (let count = 0; count < updateCount; count++)
        await advanceTime(30 * SECOND_MS).then(() => sendStatus('Busy'));
      await advanceTime(MINUTE_MS);
      const [step] = (await turn.done).steps;
      expect(step).toMatchObject({
        failure: 'timeout',
        endedAt: step.startedAt + durationMs,
        thread: { state: 'failed' },
      });
      expect(critic.send.mock.calls[0][1].signal.aborted).toBe(true);
      sendStatus('Still here');
      expect(turn.events.at(-1).type).toBe('end');
    },
  );
});

test.each([
  ['unreachable', WRITES, 'error'],
  ['unauthorized', WRITES, 'error'],
  ['dropped', WRITES, 'outcome_unknown'],
  ['dropped', {}, 'error'],
] as const)('a server that is %s leaves a tool with %o as %s', async (code, fields, failure) => {
  const lost = createTool('lost', () => Promise.reject(new Fault(code)), fields);
  const reply = await runTurn({ provider: createCallingModel('lost'), targets: [lost] });
  expect(reply).toMatchObject({ status: 'done', steps: [{ failure, fault: { code } }] });
});

test('Resume keeps what finished, makes safe calls again, and never repeats one that may have had an effect', async () => {
  const targets = [
    createTool('finished', undefined, WRITES),
    createTool('reading', vi.fn().mockImplementationOnce(waitForever).mockReturnValue('read')),
    createTool('writing', waitForever, WRITES),
    createTool('waiting', undefined, NEEDS_APPROVAL),
  ];
  const provider = createCallingModel(...targets.map(({ name }) => name));
  const turn = startTurn({ provider, targets, approve: waitForever });
  await advanceTime(SECOND_MS);
  const reply = simulateRestart(turn.getReply());
  turn.stop();

  const approve = vi.fn().mockResolvedValue(true);
  const resumed = await runTurn({ provider, targets, approve, reply });
  expect(resumed.steps.map(({ failure, status }) => failure ?? status)).toEqual([
    'ok',
    'ok',
    'outcome_unknown',
    'ok',
  ]);
  expect(targets.map(({ call }) => call.mock.calls.length)).toEqual([1, 2, 1, 1]);
  expect(approve).toHaveBeenCalledOnce();
  expect(getCallResults(provider.requests[1])[2].text).toContain('Outcome unknown');
});

test('only one of two delegations in a round answers the question that an agent left open', async () => {
  const critic = createAgent('Critic', ({ text }) => ({
    contextId: 'talk',
    taskId: text,
    ...(text === 'vague' && { state: 'input_required', output: createTextOutput('Which shelf?') }),
  }));
  const round = (...texts) => ({
    calls: texts.map((message) => ['delegate_to_critic', { message }]),
  });
  const provider = createScriptedModel(
    round('vague', 'clear'),
    'Which shelf?',
    round('top', 'other'),
    'Done.',
  );

  const agentContexts = agentContextsAfter({}, await runTurn({ provider, targets: [critic] }));
  expect(agentContexts).toEqual({ [critic.id]: { contextId: 'talk', taskId: 'vague' } });
  const reply = await runTurn({ provider, targets: [critic], agentContexts });
  expect(critic.send.mock.calls.slice(2).map(([request]) => request)).toEqual([
    { text: 'top', contextId: 'talk', taskId: 'vague' },
    { text: 'other', contextId: 'talk' },
  ]);
  expect(agentContextsAfter(agentContexts, reply)).toEqual({ [critic.id]: { contextId: 'talk' } });
});
