import type { JsonObject } from '@consort/engine/core';
import { fillJob, inputsToAsk, jobFromChat } from '@consort/engine/jobs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { callOf, edit, forecast, job, message, TARGETS, VALUES } from './samples';

const promptAt = (prompt: string, now: string, timeZone: string) =>
  fillJob(job({ prompt }), { ...VALUES, now: Date.parse(now), timeZone }, []).prompt;

function filled(args: JsonObject, inputs: Record<string, string>) {
  const declared = Object.keys(inputs).map((name) => ({ name }));
  const saved = job({ steps: [forecast(args)], inputs: declared });
  return fillJob(saved, { ...VALUES, inputs }, TARGETS).steps[0]?.args;
}

describe('dates', () => {
  it('fills each built-in placeholder', () => {
    const prompt = String.raw`{{today}}, {{ yesterday }}, {{last_success}}, C:\logs\{{today}}.md`;
    expect(fillJob(job({ prompt }), VALUES, []).prompt).toBe(
      String.raw`2027-01-07, 2027-01-06, 2027-01-05T07:00:00Z, C:\logs\2027-01-07.md`,
    );
  });

  it.each([
    ['2026-12-31T11:30:00Z', 'Pacific/Auckland', '2027-01-01 2026-12-31'],
    ['2027-01-01T03:00:00Z', 'America/Los_Angeles', '2026-12-31 2026-12-30'],
    ['2028-03-01T00:00:00Z', 'UTC', '2028-03-01 2028-02-29'],
    // Just after a day of 23 hours, and at the end of one of 25.
    ['2027-03-28T22:30:00Z', 'Europe/Berlin', '2027-03-29 2027-03-28'],
    ['2027-10-31T22:30:00Z', 'Europe/Berlin', '2027-10-31 2027-10-30'],
  ])('reads %s by the calendar of %s', (now, timeZone, expected) => {
    expect(promptAt('{{today}} {{yesterday}}', now, timeZone)).toBe(expected);
  });
});

describe('inputs', () => {
  it('fills a value as data, whatever it holds', () => {
    const city = '", "days": 9, "x": "\\\n$& {{today}}';
    expect(filled({ city: 'near {{city}}' }, { city })).toEqual({ city: `near ${city}` });
  });

  it('gives a number or a boolean only where the schema takes no text', () => {
    const args = {
      city: '{{n}}',
      days: '{{n}}',
      limit: '{{n}}',
      heights: ['{{h}}'],
      hourly: '{{b}}',
    };
    expect(filled(args, { n: '3', h: ' -1.5 ', b: 'True' })).toEqual({
      city: '3',
      days: 3,
      limit: 3,
      heights: [-1.5],
      hourly: true,
    });
  });

  it.each(['', '1,5', '0x10', '9007199254740993', '1e999'])(
    'does not guess a number from "%s"',
    (n) => {
      expect(filled({ city: 'Porto', days: '{{n}}' }, { n })?.days).toBe(n);
    },
  );

  it('takes a default, which may hold a date, unless a value is given', () => {
    const saved = job({
      prompt: '{{day}} in {{城市}}',
      inputs: [
        { name: 'day', defaultValue: '{{today}}' },
        { name: '城市', defaultValue: 'Porto' },
      ],
    });
    expect(fillJob(saved, { ...VALUES, inputs: { 城市: '杭州' } }, []).prompt).toBe(
      '2027-01-07 in 杭州',
    );
  });

  it('asks only for inputs that are used and have no default', () => {
    const saved = job({
      prompt: '{{tone}}',
      steps: [forecast({ city: '{{city}}' })],
      inputs: [{ name: 'tone', defaultValue: 'dry' }, { name: 'city' }, { name: 'unused' }],
    });
    expect(inputsToAsk(saved)).toEqual([{ name: 'city' }]);
  });
});

describe('a job from a chat', () => {
  it('takes the successful calls in order, the first message and every note once', () => {
    const note = { id: 'note', title: 'Trip', body: '' };
    const inner = message('agent', { steps: [callOf(forecast({ city: 'Inner' }))] });
    const draft = jobFromChat([
      message('user', { content: 'Weather?', notes: [note] }),
      message('assistant', {
        steps: [
          callOf(forecast({}), { type: 'reasoning', targetId: null }),
          callOf(forecast({ city: 'Lisboa' }), { status: 'failed' }),
          callOf(forecast({ city: 'Lisbon' })),
        ],
      }),
      message('user', { content: 'Shorter.', notes: [note] }),
      message('assistant', {
        steps: [callOf(edit('Cut it'), { thread: { state: 'completed', messages: [inner] } })],
      }),
    ]);
    expect(draft).toEqual({
      prompt: 'Weather?',
      laterPrompts: ['Shorter.'],
      steps: [forecast({ city: 'Lisbon' }), edit('Cut it')],
      noteIds: ['note'],
    });
  });

  it('runs with the very text of the chat, even where that looks like a placeholder', () => {
    const pieces = fc.constantFrom(
      '{{',
      '}}',
      '{',
      '\\',
      ' ',
      'today',
      'user.name',
      '$1',
      '{{today}}',
    );
    fc.assert(
      fc.property(fc.string({ unit: pieces, maxLength: 12 }), (text) => {
        const steps = [forecast({ city: text, heights: [{ [text]: text }] })];
        const draft = jobFromChat([
          message('user', { content: `Fill ${text}` }),
          message('assistant', { steps: steps.map((step) => callOf(step)) }),
        ]);
        expect(fillJob(job(draft), VALUES, TARGETS)).toEqual(
          job({ prompt: `Fill ${text}`, steps }),
        );
      }),
      { seed: 7, numRuns: 1000 },
    );
  });
});
