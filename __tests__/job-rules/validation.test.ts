import {
  JOB_STEP_LIMIT,
  validateJob,
  type JobDefinition,
  type JobSurroundings,
} from '@consort/engine/jobs';
import { expect, it } from 'vitest';

import { edit, forecast, job, TARGETS, VALUES } from './samples';

const porto = forecast({ city: 'Porto' });
const model = { provider: 'groq', modelId: 'small', supportsTools: true };

const problemsOf = (fields: Partial<JobDefinition>, around: Partial<JobSurroundings> = {}) =>
  validateJob(job(fields), { providers: ['groq'], targets: TARGETS, values: VALUES, ...around });

it('accepts a sound job, and a name of 80 characters of any kind', () => {
  const fields = { name: '🌱'.repeat(80), steps: [porto, edit('Since {{last_success}}')] };
  expect(problemsOf(fields, { models: [model], siblingNames: ['Other'] })).toEqual([]);
});

it.each<[string, string, Partial<JobDefinition>, Partial<JobSurroundings>]>([
  ['name', 'empty', { name: '  ' }, {}],
  ['name', 'too_long', { name: 'x'.repeat(81) }, {}],
  ['name', 'taken', { name: 'Café ' }, { siblingNames: ['cafe\u0301'] }],
  ['model', 'key_missing', {}, { providers: ['openai'] }],
  ['model', 'retired', { modelId: 'old' }, { models: [model] }],
  ['model', 'no_tools', { steps: [porto] }, { models: [{ ...model, supportsTools: false }] }],
  ['prompt', 'empty', { prompt: '\n' }, {}],
  ['steps', 'too_many', { steps: Array(JOB_STEP_LIMIT + 1).fill(porto) }, {}],
  ['step', 'target_missing', { steps: [porto] }, { targets: [] }],
  ['step', 'target_missing', { steps: [{ ...porto, targetId: 'editor' }] }, {}],
  ['step', 'bad_argument', { steps: [{ ...edit(''), args: {} }] }, {}],
  ['input', 'bad_name', { inputs: [{ name: '{city}' }] }, {}],
  ['input', 'reserved', { inputs: [{ name: 'today' }] }, {}],
  ['input', 'duplicate', { inputs: [{ name: 'a' }, { name: 'a' }] }, {}],
  ['input', 'unknown_placeholder', { inputs: [{ name: 'a', defaultValue: '{{a}}' }] }, {}],
  ['notes', 'too_long', {}, { notes: [{ body: 'x'.repeat(50_001) }] }],
])('reports %s: %s', (field, code, fields, around) => {
  expect(problemsOf(fields, around)).toMatchObject([{ field, code }]);
});

it('names each unknown placeholder once, and blames no argument for it', () => {
  const steps = [porto, forecast({ city: '{{twon}}', days: '{{twon}}' })];
  expect(problemsOf({ prompt: '{{constructor}} {{\\kept}} {{ color: 1 }}', steps })).toEqual([
    { field: 'prompt', code: 'unknown_placeholder', name: 'constructor' },
    { field: 'step', index: 1, code: 'unknown_placeholder', name: 'twon' },
  ]);
});

it('points at the step and the argument that is wrong', () => {
  expect(problemsOf({ steps: [porto, forecast({ city: 'Faro', days: '3' })] })).toMatchObject([
    { field: 'step', index: 1, issue: { path: ['days'], keyword: 'type' } },
  ]);
});

it('checks an input against the schema once it has a value', () => {
  const fields = { steps: [forecast({ city: 'Faro', days: '{{n}}' })], inputs: [{ name: 'n' }] };
  const given = (inputs: Record<string, string>) =>
    problemsOf(fields, { values: { ...VALUES, inputs } });
  expect(problemsOf(fields)).toEqual([]);
  expect(given({})).toEqual([{ field: 'input', index: 0, code: 'value_missing' }]);
  expect(given({ n: '2' })).toEqual([]);
  expect(given({ n: '0' })).toMatchObject([{ issue: { keyword: 'minimum' } }]);
  expect(given({ n: 'two' })).toMatchObject([{ issue: { keyword: 'type' } }]);
});
