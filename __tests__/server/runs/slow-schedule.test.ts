import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { pollValue, waitForToolServerStatus } from '../../support/poll';
import type { RealServer } from '../../support/real-server';
import {
  createAppendStep,
  createJob,
  createRunFixture,
  createToolStep,
  type RunFixture,
} from '../../support/run-fixture';

const RULE = { cron: '0 7 29 2 *', timeZone: 'UTC' };

let fixture: RunFixture;
let server: RealServer;

beforeAll(async () => {
  fixture = await createRunFixture();
  server = await fixture.site.start();
});
afterAll(() => fixture.close());

const listRuns = async (jobId: string) => (await server.client.tasks({ jobId })).tasks;

const makeScheduleDue = (jobId: string) =>
  fixture.runQuery('update schedules set next_run_at = 0 where job_id = $1', jobId);

/** `starting` never answers the MCP handshake, and `error` exits at once. */
async function setToolServerStatus(status: 'starting' | 'error') {
  const script = status === 'starting' ? 'process.stdin.resume()' : '';
  await fixture.addMcpServers({ slow: { command: process.execPath, args: ['-e', script] } });
  await waitForToolServerStatus(server.client, 'slow', status);
}

/** Once this schedule has its run, the server has also read every schedule that was due before. */
async function fireEmptySchedule(jobId: string) {
  await server.client.saveSchedule(jobId, { ...RULE, job: createJob([]) });
  await makeScheduleDue(jobId);
  await pollValue(() => listRuns(jobId)).toHaveLength(1);
}

async function startBlockedFiring(jobId: string) {
  await setToolServerStatus('error');
  await server.client.saveSchedule(jobId, {
    ...RULE,
    job: createJob([createToolStep('slow/any')]),
  });
  await setToolServerStatus('starting');
  await makeScheduleDue(jobId);
  await fireEmptySchedule(`${jobId}-marker`);
}

describe('a due schedule that waits for its tool server', () => {
  it('delays no other schedule', async () => {
    await startBlockedFiring('blocked');
    await fireEmptySchedule('later');
    expect(await listRuns('blocked')).toEqual([]);
  });

  it('runs the job as it was edited during the wait', async () => {
    await startBlockedFiring('edited');
    await server.client.saveSchedule('edited', {
      ...RULE,
      job: createJob([createAppendStep('new')]),
    });
    await setToolServerStatus('error');
    await pollValue(() => fixture.getLines('append')).toEqual(['new']);
  });

  it('stays due through a clean shutdown', async () => {
    await startBlockedFiring('stopped');
    expect(await server.stop()).toBe(0);
    expect(await fixture.runQuery('select job_id from schedules where next_run_at = 0')).toEqual([
      { job_id: 'stopped' },
    ]);
  });
});
