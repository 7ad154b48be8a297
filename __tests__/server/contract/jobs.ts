import { randomUUID } from 'node:crypto';

import { runMessages, type JobDefinition, type JobStep } from '@consort/engine/jobs';
import { answerOf, applyEvent, isCall } from '@consort/engine/transcript';
import type { Task } from '@consort/protocol';
import { expect, test } from 'vitest';

import { pollValue } from '../../support/poll';
import { MODEL, type Subject } from './subjects';

const createEchoStep = (message: string | number): JobStep => ({
  targetType: 'tool',
  targetId: 'everything/echo',
  args: { message },
});
const createAgentStep = (targetId: string): JobStep => ({
  targetType: 'agent',
  targetId,
  args: { message: 'Have a look around.' },
});
const createJob = (...steps: JobStep[]): JobDefinition => ({
  ...MODEL,
  name: 'Morning',
  prompt: 'Report.',
  steps,
});
const rule = { cron: '30 7 * * *', timeZone: 'Asia/Tokyo' };

function foldReply({ id, startedAt, events }: Task) {
  const { reply } = runMessages(createJob(), { runId: id, startedAt, notes: [] });
  return events.map(({ event }) => event).reduce(applyEvent, reply);
}

export function defineTasksContract(getSubject: () => Subject) {
  test('runs a job once however often it is sent, and its events fold into the transcript', async () => {
    const { client, workingAgent } = getSubject();
    const id = randomUUID();
    const request = {
      job: {
        ...createJob(createEchoStep('{{word}}'), createAgentStep(workingAgent)),
        inputs: [{ name: 'word' }],
      },
      inputs: { word: 'a "quoted" word' },
      notes: [{ title: 'Style', body: 'Be brief.' }],
      jobId: 'job-that-runs',
    };
    expect(await client.submitTask(id, request)).toMatchObject({
      id,
      name: 'Morning',
      trigger: 'manual',
    });
    await client.submitTask(id, request);
    await pollValue(() => client.task(id)).toMatchObject({ status: 'succeeded', error: null });

    const task = await client.task(id);
    expect(task.ran).toMatchObject({
      job: { steps: [createEchoStep('a "quoted" word'), createAgentStep(workingAgent)] },
      notes: request.notes,
    });
    expect(foldReply(task).steps.filter(isCall)).toMatchObject([
      { targetId: 'everything/echo', status: 'ok', output: [{ text: 'Echo: a "quoted" word' }] },
      { targetId: workingAgent, status: 'ok', thread: { state: 'completed' } },
    ]);
    expect(task.resultText).toBe(answerOf(foldReply(task)).trim());

    const rest = await client.task(id, task.events[1]!.seq);
    expect([rest.events, rest.ran]).toEqual([task.events.slice(2), undefined]);
    const { jobId } = request;
    expect(await client.tasks({ jobId })).toMatchObject({
      tasks: [{ id, status: 'succeeded' }],
      next: null,
    });
    expect((await client.tasks({ jobId, since: task.startedAt + 1 })).tasks).toEqual([]);

    await client.cancelTask(id);
    expect((await client.task(id)).status).toBe('succeeded');
    await client.removeTask(id);
    await expect(client.task(id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('cancels a run, and leaves nothing in its transcript running', async () => {
    const { client, hangingAgent } = getSubject();
    const id = randomUUID();
    await client.submitTask(id, { job: createJob(createAgentStep(hangingAgent)) });
    await pollValue(async () => foldReply(await client.task(id)).steps.some(isCall)).toBe(true);
    await client.cancelTask(id);
    await pollValue(() => client.task(id)).toMatchObject({
      status: 'cancelled',
      endedAt: expect.any(Number),
    });
    const reply = foldReply(await client.task(id));
    expect(reply.status).toBe('cancelled');
    expect(reply.steps.filter(isCall)).toMatchObject([{ status: 'failed', failure: 'stopped' }]);
  });

  test.each([
    ['a wrong argument', createJob(createEchoStep(1)), 'invalid'],
    ['a removed agent', createJob(createAgentStep('unknown')), 'invalid'],
    ['a retired model', { ...createJob(), modelId: 'retired' }, 'invalid'],
    [
      'a provider that it has no key for',
      { ...createJob(), provider: 'custom:phone' },
      'key_missing',
    ],
  ])('refuses to run or schedule a job with %s', async (_fault, job, code) => {
    const { client } = getSubject();
    const id = randomUUID();
    await expect(client.submitTask(id, { job })).rejects.toMatchObject({ code });
    await expect(client.task(id)).rejects.toMatchObject({ code: 'not_found' });
    await expect(client.saveSchedule('refused', { job, ...rule })).rejects.toMatchObject({ code });
  });
}

export function defineSchedulesContract(getSubject: () => Subject) {
  test('keeps one schedule for a job, in its time zone, until it is removed', async () => {
    const { client } = getSubject();
    const job = createJob(createEchoStep('hello'));
    await client.saveSchedule('daily', { job, cron: '0 0 1 1 *', timeZone: 'UTC' });
    const saved = await client.saveSchedule('daily', { job, ...rule });
    expect(saved).toMatchObject({ jobId: 'daily', name: 'Morning', ...rule, lastRunAt: null });
    expect(new Date(saved.nextRunAt!).toISOString()).toContain('T22:30:00');
    expect(await client.schedules()).toMatchObject([{ jobId: 'daily', ...rule }]);

    await client.removeSchedule('daily');
    expect(await client.schedules()).toEqual([]);
    await expect(client.removeSchedule('daily')).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([{ cron: 'every morning' }, { timeZone: 'Mars/Olympus' }])(
    'refuses %o',
    async (fault) => {
      const saving = getSubject().client.saveSchedule('refused', {
        job: createJob(),
        ...rule,
        ...fault,
      });
      await expect(saving).rejects.toMatchObject({ code: 'invalid' });
    },
  );
}
