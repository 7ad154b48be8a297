import { Fault } from '@consort/engine/core';
import { expect, test } from 'vitest';

import {
  createAgent,
  createReply,
  createScriptedModel,
  createTool,
  runTurn,
  simulateRestart,
  startTurn,
} from '../../support/conducting';

/** A key with no events is work that began and never finished. */
function createDurableJournal(records = new Map()) {
  return {
    records,
    async record({ key }, work) {
      if (!records.get(key)) {
        const begunBefore = records.has(key);
        records.set(key, null);
        records.set(key, JSON.stringify(await work({ begunBefore })));
      }
      return JSON.parse(records.get(key));
    },
  };
}

function createFixture() {
  const targets = [
    createTool('count', (_args, { onProgress }) => onProgress({ fraction: 0.5 }) ?? '12'),
    createTool('append', undefined, { readOnly: false }),
    createAgent('Critic', (_request, { onEvent }) =>
      onEvent('only', { type: 'text', text: 'Fine' }),
    ),
  ] as const;
  const provider = createScriptedModel(({ messages }) =>
    messages.at(-1).role === 'tool'
      ? 'All is done.'
      : {
          text: 'Three jobs.',
          calls: [['count'], ['append'], ['delegate_to_critic', { message: 'Go' }]],
        },
  );
  const [count, append] = targets;
  return {
    count,
    append,
    turn: { provider, targets: [...targets], reply: createReply({ id: 'run' }) },
  };
}

test('a replay gives the same reply, and does and tells nothing again, even after Stop', async () => {
  const journal = createDurableJournal();
  const first = await runTurn({ ...createFixture().turn, journal });
  expect([...journal.records.keys()]).toEqual(['model-0', 'call-0', 'call-1', 'call-2', 'model-1']);

  const { turn, count } = createFixture();
  const replay = startTurn({ ...turn, journal, signal: AbortSignal.abort() });
  expect(await replay.done).toEqual(first);
  expect([replay.events, turn.provider.requests, count.call.mock.calls]).toEqual([[], [], []]);
});

test('records hold whole texts and no progress', async () => {
  const journal = createDurableJournal();
  await runTurn({ ...createFixture().turn, journal });
  const getEventTypes = (key) => JSON.parse(journal.records.get(key)).map(({ type }) => type);
  expect(getEventTypes('model-1')).toEqual(['round-start', 'text', 'round-end', 'end']);
  expect(getEventTypes('call-0')).toEqual(['step-end']);
});

test('after a crash in mid-call, only a call that changes nothing is made again', async () => {
  const journal = createDurableJournal();
  await runTurn({ ...createFixture().turn, journal });
  journal.records.set('call-0', null).set('call-1', null).delete('model-1');

  const { turn, count, append } = createFixture();
  const reply = await runTurn({ ...turn, journal });
  expect(reply).toMatchObject({
    status: 'done',
    steps: [{ status: 'ok' }, { failure: 'outcome_unknown' }, { status: 'ok' }],
  });
  expect(count.call).toHaveBeenCalledOnce();
  expect(append.call).not.toHaveBeenCalled();
});

test('a resumed reply does not replay the ending of its earlier try', async () => {
  const turn = { ...createFixture().turn, journal: createDurableJournal() };
  const reply = await runTurn({ ...turn, signal: AbortSignal.abort() });
  expect(reply.status).toBe('cancelled');
  expect((await runTurn({ ...turn, reply })).status).toBe('done');
});

test("a journal's failure ends the reply, and is not told to the model as a tool's error", async () => {
  const { turn, append } = createFixture();
  const record = ({ key }, work) =>
    key === 'call-1' ? Promise.reject(new Fault('storage')) : work({ begunBefore: false });
  const reply = await runTurn({ ...turn, journal: { record } });
  expect(reply).toMatchObject({ status: 'error', fault: { code: 'storage' } });
  expect(reply.steps.map(({ status }) => status)).toEqual(['ok', 'failed', 'ok']);
  expect(append.call).not.toHaveBeenCalled();
  expect(turn.provider.requests).toHaveLength(1);
});

test("a listener's failure ends the reply and spoils no step", async () => {
  const reply = await runTurn({
    ...createFixture().turn,
    onEvent({ type }) {
      if (type === 'step-progress') throw new Error('No screen');
    },
  });
  expect(reply.fault).toEqual({ code: 'unknown', detail: 'No screen' });
  expect(reply.steps.map(({ status }) => status)).toEqual(['ok', 'ok', 'ok']);
});

test('what is saved before an approved call counts it as begun', async () => {
  let latest, saved;
  await runTurn({
    provider: createScriptedModel({ calls: [['append']] }, 'Done.'),
    targets: [createTool('append', undefined, { readOnly: false, needsApproval: true })],
    approve: () => Promise.resolve(true),
    onEvent: (_event, reply) => (latest = reply),
    journal: {
      record({ kind }, work) {
        if (kind === 'call') saved = latest;
        return work({ begunBefore: false });
      },
    },
  });
  expect(simulateRestart(saved).steps[0].failure).toBe('outcome_unknown');
});
