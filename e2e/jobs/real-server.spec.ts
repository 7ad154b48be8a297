import { join } from 'node:path';

import pg from 'pg';

import { ROOT } from '../../scripts/expo';
import {
  chooseChatMenuItem,
  enableParticipants,
  getThread,
  openNewChat,
  sendMessage,
  waitForTurnEnd,
} from '../support/chat';
import { getButton } from '../support/controls';
import {
  chooseServerTarget,
  enableSchedule,
  getHistoryRows,
  getPlanItems,
  getRunStatus,
  goBack,
  pressRun,
  saveJob,
} from '../support/jobs';
import { addKey } from '../support/providers';
import { test } from '../support/real-server';
import { addServer } from '../support/servers';
import { expect } from '../support/test';
import { hold } from '../../dev/stand-ins/provider';

const REFERENCE_SERVER = join(
  ROOT,
  'node_modules/@modelcontextprotocol/server-everything/dist/index.js',
);

const SUM_CALL = { calls: [{ tool: 'get-sum', args: { a: 19, b: 23 } }] };
const AGENT_ANSWER = 'Forty-two holds up.';

test.use({
  homeFiles: {
    'mcp.json': {
      mcpServers: { everything: { command: process.execPath, args: [REFERENCE_SERVER] } },
    },
  },
});

/** Moves the next time of every schedule into the past, instead of waiting for it. */
async function makeSchedulesDue(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client
    .query('update schedules set next_run_at = $1', [Date.now()])
    .finally(() => client.end());
}

async function expectFullTranscript(page) {
  await expect(getRunStatus(page)).toContainText('Succeeded');
  await expect(getPlanItems(page)).toHaveText([/get-sumDone/, /echoDone/, /CriticDone/i]);
  for (const result of ['19 and 23 is 42', 'Echo: 42', AGENT_ANSWER])
    await expect(getThread(page)).toContainText(result);
}

test('a chat with two real MCP tools and an agent runs on the device, on the server and on a schedule', async ({
  page,
  context,
  provider,
  realServer,
  site,
}) => {
  const { client } = realServer;
  const agent = await client.addAgent({ bundleId: 'critic' });
  await expect.poll(async () => (await client.agent(agent.id)).status).toBe('online');
  await expect
    .poll(async () => (await client.toolServers()).map(({ status }) => status), { timeout: 60_000 })
    .toEqual(['online']);
  provider.script(({ messages }) =>
    messages[0]!.text.includes('Judge 42') ? AGENT_ANSWER : undefined,
  );

  const jobId = await test.step('save a chat as a job', async () => {
    await addKey(page);
    await addServer(page, realServer);
    await openNewChat(page);
    await enableParticipants(page, 'everything', agent.name);
    provider.script(
      SUM_CALL,
      { calls: [{ tool: 'echo', args: { message: '42' } }] },
      { calls: [{ tool: 'critic', args: { message: 'Judge 42' } }] },
    );
    await sendMessage(page, 'Add 19 and 23, echo the sum, and have it judged');
    await expect(getThread(page)).toContainText('Here is what came back');
    await waitForTurnEnd(page);
    await chooseChatMenuItem(page, 'Save as job');
    return saveJob(page);
  });

  await test.step('run it on the device', async () => {
    await pressRun(page);
    await expect(getRunStatus(page)).toContainText('Succeeded');
    await goBack(page);
  });

  await test.step('run it on the server while the app is closed', async () => {
    await getButton(page, 'Edit job').click();
    await chooseServerTarget(page);
    await saveJob(page);
    const appClosed = hold();
    provider.script({ ...SUM_CALL, wait: appClosed });
    await pressRun(page);
    await expect(getRunStatus(page)).toContainText('Running');
    await page.close();
    appClosed.release();
    await expect
      .poll(async () => (await client.tasks()).tasks.map(({ status }) => status))
      .toEqual(['succeeded']);
  });

  const reopenedPage = await context.newPage();
  await test.step('find both transcripts', async () => {
    await reopenedPage.goto(`/jobs/${jobId}`);
    await expect(getHistoryRows(reopenedPage)).toHaveText([
      /Succeeded.*Server/,
      /Succeeded.*Device/,
    ]);
    for (const index of [0, 1]) {
      await getHistoryRows(reopenedPage).nth(index).click();
      await expectFullTranscript(reopenedPage);
      await goBack(reopenedPage);
    }
  });

  await test.step('see a scheduled run turn up by itself', async () => {
    await getButton(reopenedPage, 'Edit job').click();
    await enableSchedule(reopenedPage);
    await saveJob(reopenedPage);
    await expect.poll(() => client.schedules()).toHaveLength(1);
    await makeSchedulesDue(site.databaseUrl);
    const newestRow = getHistoryRows(reopenedPage).first();
    await expect(newestRow).toHaveText(/Succeeded.*Scheduled.*New$/, { timeout: 60_000 });
    await newestRow.click();
    await expectFullTranscript(reopenedPage);
  });
});
