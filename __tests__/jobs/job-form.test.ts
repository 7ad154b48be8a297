import { createMessage } from '@consort/engine/transcript';
import { expect } from 'vitest';

import { createChat } from '@/features/chats';
import { validateForm } from '@/features/jobs/model/editor/form-errors';
import { toFormValues, toJob } from '@/features/jobs/model/editor/job-form';
import { draftJobFromChat } from '@/features/jobs/model/editor/new-job';
import { appendMessages } from '@/services/storage';

import { createJob, FORECAST_STEP, SCHEDULED, test } from './fixture';

function listErrors(job, changedValues = {}) {
  return validateForm({ ...toFormValues(job), ...changedValues }, job, []).map(
    ({ fieldPath, message }) => [fieldPath, message],
  );
}

async function draftFromChat(chatFields, ...requests) {
  const { id } = createChat(chatFields);
  await appendMessages(
    id,
    requests.map((fields, index) =>
      createMessage({
        id: `request-${index}`,
        ownerId: id,
        role: 'user',
        createdAt: index,
        ...fields,
      }),
    ),
  );
  return draftJobFromChat(id);
}

test.for(['17 * * * *', '30 7 * * *', '0 9 * * 0,3', '*/20 9-17 * * 1-5'])(
  'an unedited form gives back its job with the rule %s',
  (cron) => {
    const job = createJob({
      ...SCHEDULED,
      schedule: { ...SCHEDULED.schedule, cron },
      inputs: [{ name: 'city', defaultValue: 'Porto' }, { name: 'mood' }],
    });
    expect(toJob(toFormValues(job), job)).toEqual(job);
  },
);

test('switching the schedule off keeps its rule, paused', () => {
  const job = createJob(SCHEDULED);
  const values = toFormValues(job);
  values.schedule.enabled = false;
  expect(toJob(values, job).schedule).toEqual({ ...SCHEDULED.schedule, paused: true });
});

test('switching to Device drops the server and the schedule', () => {
  const job = createJob(SCHEDULED);
  expect(toJob({ ...toFormValues(job), target: 'device' }, job)).toMatchObject({
    serverId: null,
    schedule: null,
  });
});

test('broken JSON is the only error of its step', () => {
  expect(
    listErrors(createJob(), { steps: [{ ...FORECAST_STEP, argumentsText: '{"city":' }] }),
  ).toEqual([['steps.0', expect.stringContaining('not valid JSON')]]);
});

test('a scheduled job needs a default for each input that it uses', () => {
  const job = createJob({ ...SCHEDULED, prompt: 'Visit {{city}}', inputs: [{ name: 'city' }] });
  expect(listErrors(job)).toEqual([
    ['inputs.0.defaultValue', expect.stringContaining('needs a default')],
  ]);
});

test('a weekly schedule needs a day', () => {
  const job = createJob(SCHEDULED);
  const schedule = { ...toFormValues(job).schedule, kind: 'weekdays', days: [] };
  expect(listErrors(job, { schedule })).toEqual([['cron', 'Choose at least one day.']]);
});

test('a job with no model asks for one', () => {
  expect(listErrors(createJob(), { model: null })).toEqual([['model', 'Choose a model.']]);
});

test("a chat's later messages and its instructions are offered for the prompt", async () => {
  const { job, extras } = await draftFromChat(
    { instructions: 'Be brief.' },
    { content: 'Plan a day.' },
    { content: 'No museums.' },
  );
  expect(job.prompt).toBe('Plan a day.');
  expect(extras.promptSuggestions).toEqual(['No museums.', 'Be brief.']);
});

test("a chat's files and deleted notes are named as left out of the job", async () => {
  const { job, extras } = await draftFromChat(
    {},
    {
      content: 'Summarise.',
      attachments: [{ fileId: null, name: 'report.pdf', mediaType: 'application/pdf', size: 1 }],
      notes: [{ id: 'deleted-note', title: 'Old style guide', body: 'Text' }],
    },
  );
  expect(job.noteIds).toEqual([]);
  expect(extras.omittedNames).toEqual(['report.pdf', 'Old style guide']);
});
