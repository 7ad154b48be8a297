import { comparePlan, jobTurn, runOutcome, type JobStep } from '@consort/engine/jobs';
import type { ToolTarget } from '@consort/engine/participants';
import type { Message, Step } from '@consort/engine/transcript';
import { describe, expect, it } from 'vitest';

import { callOf, edit, forecast, job, message, VALUES } from './samples';

const at = (city: string) => forecast({ city });
const [porto, faro] = [at('Porto'), at('Faro')];
const failed = (step: JobStep) => callOf(step, { status: 'failed' });

/** Each call is in a round of its own. */
const replyWith = (calls: Step[], fields: Partial<Message> = {}) =>
  message('assistant', {
    content: 'Sunny.',
    endReason: 'answered',
    steps: calls.map((call, round) => ({ ...call, round })),
    ...fields,
  });

const statesOf = (steps: JobStep[], reply: Message) =>
  comparePlan(steps, reply).map(({ state }) => state);

describe('what the conductor is given', () => {
  const tool = (name: string): ToolTarget => ({
    kind: 'tool',
    id: `weather/${name}`,
    name,
    source: 'Weather',
    description: '',
    inputSchema: {},
    readOnly: false,
    needsApproval: true,
    call: () => Promise.resolve({ output: [], isError: false }),
  });
  const notes = [{ id: 'note', title: 'Trip', body: 'By train' }];
  const run = { runId: 'run', startedAt: VALUES.now, timeZone: VALUES.timeZone, notes };

  it('holds the date, the plan, the notes, and only the planned targets, approved', () => {
    const targets = [tool('erase'), tool('forecast')];
    const turn = jobTurn(job({ steps: [porto, at('Fa\nro')] }), { ...run, targets });
    expect(turn.instructions).toContain('Now: Thursday 2027-01-07 08:00, time zone Europe/Berlin.');
    expect(turn.instructions).toContain(
      '\nPlan:\n1. forecast {"city":"Porto"}\n2. forecast {"city":"Fa\\nro"}',
    );
    expect(turn.targets).toMatchObject([{ id: 'weather/forecast', needsApproval: false }]);
    expect(turn.history).toMatchObject([{ role: 'user', content: 'Brief me.', notes }]);
  });

  it('speaks of no plan when there is none', () => {
    expect(jobTurn(job(), { ...run, targets: [] }).instructions).not.toMatch(/plan/i);
  });
});

describe('the plan beside what ran', () => {
  it.each<[string, Step[], string[]]>([
    ['in another order', [failed(faro), callOf(porto)], ['ok', 'failed']],
    ['with the first left out', [callOf(faro)], ['skipped', 'ok']],
    ['with new arguments', [callOf(at('Braga')), failed(at('Beja'))], ['ok', 'failed']],
    ['with a corrected try', [failed(porto), callOf(at('Oporto')), callOf(faro)], ['ok', 'ok']],
    ['with a repeated try', [failed(at('Braga')), callOf(at('Braga'))], ['ok', 'skipped']],
    [
      'after a call of its own',
      [callOf(at('Beja')), failed(porto), callOf(faro)],
      ['failed', 'ok'],
    ],
    ['before a call of its own', [callOf(porto), callOf(faro), failed(at('Beja'))], ['ok', 'ok']],
  ])('matches two steps of one tool %s', (_title, calls, states) => {
    expect(statesOf([porto, faro], replyWith(calls))).toEqual(states);
  });

  it('does not take a call in the same round for another try', () => {
    const reply = message('assistant', { steps: [failed(porto), callOf(faro)] });
    expect(statesOf([porto], reply)).toEqual(['failed']);
  });

  it('counts the answer to an agent as part of the same step', () => {
    const asked = callOf(edit('Cut'), { thread: { state: 'input_required', messages: [] } });
    expect(statesOf([edit('Cut')], replyWith([asked, failed(edit('By half'))]))).toEqual([
      'failed',
    ]);
  });

  it('shows steps as pending while the run is live', () => {
    const reply = replyWith([callOf(porto, { status: 'running' })], { status: 'streaming' });
    expect(statesOf([porto, faro], reply)).toEqual(['running', 'pending']);
  });
});

describe('the outcome', () => {
  it('is a success with an answer, and counts skipped steps', () => {
    expect(runOutcome([porto, faro], replyWith([callOf(porto)]))).toEqual({
      status: 'succeeded',
      resultText: 'Sunny.',
      skipped: 1,
      failed: 0,
    });
    expect(runOutcome([], replyWith([])).status).toBe('succeeded');
  });

  it.each<[string, Step[], Partial<Message>]>([
    ['step_failed', [failed(porto)], {}],
    ['no_step_ran', [], {}],
    ['round_limit', [callOf(porto)], { endReason: 'round_limit' }],
    ['output_limit', [callOf(porto)], { endReason: 'output_limit' }],
    ['error', [callOf(porto)], { endReason: 'error' }],
  ])('is a failure that keeps its text on %s', (failure, calls, fields) => {
    expect(runOutcome([porto], replyWith(calls, fields))).toMatchObject({
      status: 'failed',
      failure,
      resultText: 'Sunny.',
    });
  });

  it('tells an empty answer and a cancelled run apart', () => {
    expect(runOutcome([], replyWith([], { content: ' ' })).failure).toBe('no_answer');
    expect(runOutcome([porto], replyWith([], { endReason: 'stopped' })).status).toBe('cancelled');
  });
});
