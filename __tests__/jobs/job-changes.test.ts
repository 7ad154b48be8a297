import { expect } from 'vitest';

import { jobs } from '@/features/jobs/model/job';
import { duplicateJob, moveJob } from '@/features/jobs/model/job-changes';
import { dependantsOf } from '@/services/lifecycle';

import { addJob, AGENT_STEP, ON_SERVER, putNote, test } from './fixture';

test('each duplicate gets the next free name', async () => {
  const job = await addJob();
  expect([duplicateJob(job).name, duplicateJob(job).name]).toEqual([
    'Briefing (2)',
    'Briefing (3)',
  ]);
});

test("a duplicate's name stays within 80 characters", async () => {
  const copy = duplicateJob(await addJob({ name: '🌱'.repeat(80) }));
  expect(copy.name).toBe(`${'🌱'.repeat(76)} (2)`);
});

test('a move into a folder that has a job of the same name is refused', async () => {
  await addJob({ name: 'BRIEFING', folderId: 'work' });
  const job = await addJob();
  expect(moveJob(job, 'work')).toBe(false);
  expect(jobs.get(job.id)!.folderId).toBeNull();
});

test.for([
  [{ kind: 'provider', id: 'anthropic' }, ['Tool job', 'Note job']],
  [{ kind: 'server', id: 'home' }, ['Tool job', 'Agent job']],
  [{ kind: 'toolServer', serverId: 'home', id: 'weather' }, ['Tool job']],
  [{ kind: 'toolServer', serverId: 'home', id: 'weath' }, []],
  [{ kind: 'agent', serverId: 'home', id: 'trip-planner' }, ['Agent job']],
  [{ kind: 'agent', serverId: 'office', id: 'trip-planner' }, []],
  [{ kind: 'note', id: 'note' }, ['Note job']],
] as const)('removing %o lists the jobs %j', async ([subject, expectedNames]) => {
  await addJob({ name: 'Tool job' });
  await addJob({ name: 'Agent job', steps: [AGENT_STEP], ...ON_SERVER });
  await addJob({ name: 'Note job', steps: [], noteIds: [putNote('Text')] });
  expect(dependantsOf(subject).map(({ name }) => name)).toEqual(expectedNames);
});
