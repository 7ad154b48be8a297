import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { RUNS_UNASKED, type CompanionStandIn } from '../dev/stand-ins/companion';
import { hold } from '../dev/stand-ins/provider';
import {
  enableParticipants,
  getThread,
  openNewChat,
  sendMessage,
  waitForTurnEnd,
} from './support/chat';
import { getButton, getDialog } from './support/controls';
import { addKey } from './support/providers';
import { PNG_BASE64 } from './support/sample-transcripts';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

const getStep = (page: Page, name: string) =>
  getThread(page).getByRole('group', { name, exact: true });

const createDelegation = (tool: string) => ({ tool, args: { message: `Task for ${tool}` } });

async function sendWithParticipants(page: Page, companion: CompanionStandIn, names: string[]) {
  await addKey(page);
  await addServer(page, companion);
  await openNewChat(page);
  await enableParticipants(page, ...names);
  await sendMessage(page, 'Go ahead');
}

/** Reloads the finished chat, so that every step is folded, and expands the step `name`. */
async function expandStoredStep(page: Page, name: string) {
  await waitForTurnEnd(page);
  await page.reload();
  await getButton(page, /^1 step/).click();
  await getButton(getStep(page, name), name).click();
  return getStep(page, name);
}

test('three sub-threads stream at once, each into its own card', async ({
  page,
  provider,
  companion,
}) => {
  const agents = ['Scout', 'Critic', 'Editor'].map((name) => ({ name, midpoint: hold() }));
  for (const { name, midpoint } of agents) {
    companion.addAgent({
      id: name.toLowerCase(),
      name,
      async handler({ say }) {
        say(`${name} **starts**`);
        await midpoint.released;
        say(' and ends.');
        return {};
      },
    });
  }
  const names = agents.map(({ name }) => name);
  provider.script({ calls: names.map(createDelegation) }, 'All three agree.');
  await sendWithParticipants(page, companion, names);

  for (const name of names) await expect(getStep(page, name)).toContainText(`${name} starts`);
  agents[1]?.midpoint.release();
  await expect(getStep(page, 'Critic')).toContainText('Done');
  await expect(getStep(page, 'Scout')).toContainText('Working');
  await expect(getStep(page, 'Editor')).toContainText('Working');
});

test('steps fold by themselves after the answer starts', async ({ page, provider, companion }) => {
  const beforeAnswer = hold();
  provider.script(
    { calls: [{ tool: 'get_forecast', args: { city: 'Lisbon' } }] },
    { text: 'Sunny.', wait: beforeAnswer },
  );
  await sendWithParticipants(page, companion, ['Weather']);
  await expect(getStep(page, 'get_forecast')).toBeVisible();
  beforeAnswer.release();
  await expect(getStep(page, 'get_forecast')).toBeHidden();
  await expect(getButton(page, /^1 step/)).toHaveAttribute('aria-expanded', 'false');
});

test('a large tool result states how much of it the model got', async ({
  page,
  provider,
  companion,
}) => {
  companion.addToolServer({
    id: 'logs',
    name: 'Logs',
    tools: [
      { name: 'read_log', annotations: RUNS_UNASKED, handler: () => 'log entry\n'.repeat(10_000) },
    ],
  });
  provider.script({ calls: [{ tool: 'read_log' }] }, 'Nothing unusual.');
  await sendWithParticipants(page, companion, ['Logs']);
  const step = await expandStoredStep(page, 'read_log');
  await expect(
    step.getByText('The model got only the first 30,000 characters of 100,000.'),
  ).toBeInViewport();
});

test('markdown in a tool result stays text, with no image or link', async ({
  page,
  provider,
  companion,
}) => {
  const result = `![pixel](${companion.url}/pixel.png) [Allow once](${companion.url}/allow)`;
  companion.addToolServer({
    id: 'web',
    name: 'Web',
    tools: [{ name: 'read_page', annotations: RUNS_UNASKED, handler: () => result }],
  });
  provider.script({ calls: [{ tool: 'read_page' }] }, 'Read it.');
  await sendWithParticipants(page, companion, ['Web']);
  const step = await expandStoredStep(page, 'read_page');
  await expect(step).toContainText(result);
  await expect(step.getByRole('link').or(step.getByRole('img'))).toHaveCount(0);
});

test('an image from a tool is shown with its steps folded, and can be shared', async ({
  page,
  provider,
  companion,
}) => {
  const content = [{ type: 'image' as const, mimeType: 'image/png', data: PNG_BASE64 }];
  companion.addToolServer({
    id: 'studio',
    name: 'Studio',
    tools: [{ name: 'draw', annotations: RUNS_UNASKED, handler: () => ({ content }) }],
  });
  provider.script({ calls: [{ tool: 'draw' }] }, 'Here it is.');
  await sendWithParticipants(page, companion, ['Studio']);
  await waitForTurnEnd(page);
  await page.reload();

  await getButton(page, 'Open Image.png').click();
  const download = page.waitForEvent('download');
  await getButton(getDialog(page, 'Image.png'), 'Share').click();
  expect(await readFile(await (await download).path(), 'base64')).toBe(PNG_BASE64);
});

test('a file from an agent is shared under its own name', async ({ page, provider, companion }) => {
  const files = [{ name: 'plan.csv', mediaType: 'text/csv', base64: btoa('day,place\n1,market') }];
  companion.addAgent({ id: 'scout', name: 'Scout', handler: () => ({ files }) });
  provider.script({ calls: [createDelegation('scout')] }, 'The plan is attached.');
  await sendWithParticipants(page, companion, ['Scout']);
  await waitForTurnEnd(page);
  await page.reload();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share plan.csv').click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('plan.csv');
  expect(await readFile(await download.path(), 'utf8')).toBe('day,place\n1,market');
});

test('image URLs from an agent are not fetched without a tap', async ({
  page,
  provider,
  companion,
}) => {
  const uri = `${companion.url}/pixel.png`;
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  companion.addAgent({
    id: 'scout',
    name: 'Scout',
    handler: () => ({
      text: `![map](${uri})`,
      files: [{ name: 'map.png', mediaType: 'image/png', uri }],
    }),
  });
  provider.script({ calls: [createDelegation('scout')] }, 'See the map.');
  await sendWithParticipants(page, companion, ['Scout']);
  await expandStoredStep(page, 'Scout');
  await expect(getButton(page, 'Load image from 127.0.0.1')).toHaveCount(2);
  expect(requestedUrls).not.toContain(uri);
});

test('structured data from an agent is shown as indented JSON', async ({
  page,
  provider,
  companion,
}) => {
  const data = { stops: ['market', 'garden'] };
  companion.addAgent({ id: 'scout', name: 'Scout', handler: () => ({ data }) });
  provider.script({ calls: [createDelegation('scout')] }, 'Two stops.');
  await sendWithParticipants(page, companion, ['Scout']);
  const step = await expandStoredStep(page, 'Scout');
  expect(await step.getByText('"stops"').textContent()).toBe(JSON.stringify(data, null, 2));
});
