import { expect } from 'vitest';

import { jobs, updateJob } from '@/features/jobs/model/job';
import { deleteJobs, moveJob } from '@/features/jobs/model/job-changes';
import { createChatFromRun } from '@/features/jobs/model/runs/continue-in-chat';
import { resumeOnDevice } from '@/features/jobs/model/runs/device-runs';
import { runs } from '@/features/jobs/model/runs/run';
import { cancelRun } from '@/features/jobs/model/runs/run-control';
import { getDisplayStatus } from '@/features/jobs/model/runs/run-text';
import { readMessages, saved } from '@/services/storage';

import { hold } from '../../dev/stand-ins/provider';
import {
  addJob,
  AGENT_STEP,
  APPEND_STEP,
  FORECAST_STEP,
  pollValue,
  putNote,
  runToEnd,
  startRun,
  test,
  tryRun,
  waitForRunEnd,
} from './fixture';

const FORECAST_CALL = { calls: [{ tool: 'get_forecast', args: { city: 'Lisbon' } }] };
const APPEND_CALL = { calls: [{ tool: 'append_log', args: {} }] };

test("a device run declares only its steps' targets, and lists them as the plan", async ({
  provider,
}) => {
  await runToEnd(await addJob());
  const [request] = provider.requests;
  expect(request!.tools).toHaveLength(1);
  expect(request!.system).toContain(`1. ${request!.tools[0]!.name} {"city":"Lisbon"}`);
});

test('a step that changes things runs without approval', async ({ companion }) => {
  const run = await runToEnd(await addJob({ steps: [APPEND_STEP] }));
  expect(run.status).toBe('succeeded');
  expect(companion.toolCalls).toHaveLength(1);
});

test('an input is filled in as data, whatever characters it holds', async ({ companion }) => {
  const city = 'Porto", "admin": true, "x": "{{today}}';
  await runToEnd(
    await addJob({
      steps: [{ ...FORECAST_STEP, args: { city: '{{city}}' } }],
      inputs: [{ name: 'city' }],
    }),
    { city },
  );
  expect(companion.toolCalls[0]!.args).toEqual({ city });
});

test('a run reads the latest text of its notes', async ({ provider }) => {
  const job = await addJob({ noteIds: [putNote('Museums only')] });
  putNote('No museums');
  await runToEnd(job);
  expect(provider.requests[0]!.messages[0]!.text).toContain('No museums');
});

test('last_success is the start of the latest run that succeeded', async ({ provider }) => {
  const job = await addJob();
  const succeededRun = await runToEnd(job);
  provider.script('I will not call anything.');
  await runToEnd(job);
  expect(jobs.get(job.id)!.lastSuccessAt).toBe(succeededRun.startedAt);
});

test('a skipped step is counted on the run', async ({ provider }) => {
  provider.script(FORECAST_CALL, 'Sunny.');
  const run = await runToEnd(await addJob({ steps: [FORECAST_STEP, AGENT_STEP] }));
  expect(run).toMatchObject({ status: 'succeeded', skippedStepCount: 1 });
});

test('a double tap starts one run', async ({ provider }) => {
  provider.script({ wait: hold() });
  const job = await addJob();
  await Promise.all([tryRun(job), tryRun(job)]);
  expect(runs.all()).toHaveLength(1);
});

test('Run returns the active run instead of starting another', async ({ provider }) => {
  provider.script({ wait: hold() });
  const job = await addJob();
  expect(await startRun(job)).toBe(await startRun(job));
});

test('Cancel keeps the partial text', async ({ provider }) => {
  provider.script({ text: ['So far', hold()] });
  const runId = await startRun(await addJob());
  await pollValue(async () => (await readMessages(runId))[1]!.content).toBe('So far');
  await cancelRun(runs.get(runId)!);
  expect(runs.get(runId)).toMatchObject({ status: 'cancelled', resultSnippet: 'So far' });
});

test('field case 9: a run cut off in the background resumes without repeating its tool', async ({
  provider,
  companion,
  phone,
}) => {
  const lockScreen = hold();
  provider.script(APPEND_CALL, { text: ['The log ', lockScreen], end: 'drop' }, 'is written.');
  const runId = await startRun(await addJob({ steps: [APPEND_STEP] }));
  await pollValue(() => provider.requests).toHaveLength(2);
  phone.setForeground(false);
  lockScreen.release();
  const interruptedRun = await waitForRunEnd(runId);
  phone.setForeground(true);
  expect(getDisplayStatus(interruptedRun)).toBe('interrupted');

  await resumeOnDevice(interruptedRun);
  expect(runs.get(runId)!.status).toBe('succeeded');
  expect(companion.toolCalls).toHaveLength(1);
});

test('a run that was active when the app ended is interrupted at launch', async ({
  provider,
  phone,
}) => {
  provider.script(FORECAST_CALL, { wait: hold() });
  const runId = await startRun(await addJob());
  await pollValue(() => provider.requests).toHaveLength(2);
  await saved();
  await phone.restart();
  expect(runs.get(runId)).toMatchObject({ status: 'failed', failure: 'interrupted' });
});

test('editing or moving a job changes no past run', async () => {
  const job = await addJob();
  const run = structuredClone(await runToEnd(job));
  updateJob(job.id, { name: 'Renamed', prompt: 'Changed', steps: [] });
  moveJob(job, 'another-folder');
  expect(runs.get(run.id)).toEqual(run);
});

test('deleting a job stops its run and leaves no transcript', async ({ provider, phone }) => {
  provider.script({ text: ['So far', hold()] });
  const job = await addJob();
  const runId = await startRun(job);
  await pollValue(() => provider.requests).toHaveLength(1);
  await deleteJobs([job.id]);
  await saved();
  await pollValue(() => provider.openConnections).toBe(0);
  expect([...phone.records].join()).not.toContain(runId);
});

test("continuing in a chat copies the transcript and switches the run's participants on", async () => {
  const run = await runToEnd(await addJob({ steps: [FORECAST_STEP, FORECAST_STEP, AGENT_STEP] }));
  const chat = await createChatFromRun(run);
  const listContents = async (ownerId) =>
    (await readMessages(ownerId)).map(({ content }) => content);
  expect(await listContents(chat.id)).toEqual(await listContents(run.id));
  expect(chat.participants).toEqual([
    { kind: 'toolServer', serverId: 'home', id: 'weather' },
    { kind: 'agent', serverId: 'home', id: 'trip-planner' },
  ]);
});
