import type { Page } from '@playwright/test';

import { hang } from '../../dev/stand-ins/companion';
import { hold } from '../../dev/stand-ins/provider';
import { enableParticipants, getThread, openNewChat, sendMessage } from '../support/chat';
import { getButton, getDialog } from '../support/controls';
import { addKey } from '../support/providers';
import { SAMPLE_TRANSCRIPTS } from '../support/sample-transcripts';
import { createChatRecord, openSeededChat, seedRecords } from '../support/seed';
import { addServer } from '../support/servers';
import { expect, test } from '../support/test';

async function expandFolds(page: Page, names: string[]) {
  for (const name of names) {
    await getThread(page).getByRole('button', { name, expanded: false }).click();
  }
}

test.beforeEach(({ page }) => addKey(page));

test('stored transcripts', async ({ page, look }) => {
  const samples = Object.entries(SAMPLE_TRANSCRIPTS);
  await seedRecords(
    page,
    samples.map(([name, messages]) => createChatRecord(name, messages)),
  );
  for (const [name] of samples) {
    await page.goto(`/chats/${name}`);
    await expect(getButton(page, 'Copy reply').last()).toBeInViewport();
    if (name === 'math') await expect(page.getByRole('math').first()).toBeVisible();
    await look(`transcript-${name}`);
  }
});

test('expanded steps', async ({ page, look }) => {
  await openSeededChat(page, SAMPLE_TRANSCRIPTS.steps);
  await expandFolds(page, ['2 steps']);
  await look('transcript-timeline');
  await expandFolds(page, ['Trip Planner', 'get_forecast', 'Reasoning']);
  await expect(getThread(page).getByText('"sky": "sunny"')).toBeVisible();
  await look('transcript-steps-expanded');
});

test('failed steps with long names', async ({ page, look }) => {
  await openSeededChat(page, SAMPLE_TRANSCRIPTS.failures);
  await expandFolds(page, ['5 steps', 'synchronise_every']);
  await expect(page.getByText('It took too long and was cancelled.')).toBeVisible();
  await look('transcript-failures-expanded');
});

for (const { name, sample, trigger, title } of [
  { name: 'image', sample: 'files', trigger: 'Open logo.png', title: 'logo.png' },
  { name: 'note', sample: 'files', trigger: 'Brand voice', title: 'Brand voice' },
  { name: 'link', sample: 'prose', trigger: 'the forecast', title: 'example.com' },
] as const) {
  test(`the ${name} sheet`, async ({ page, look }) => {
    await openSeededChat(page, SAMPLE_TRANSCRIPTS[sample]);
    await page.getByRole(name === 'link' ? 'link' : 'button', { name: trigger }).click();
    await expect(getDialog(page, title)).toBeVisible();
    await look(`transcript-${name}-sheet`);
  });
}

test('a reply in progress', async ({ page, provider, companion, look }) => {
  const [beforeReasoning, beforeCalls] = [hold(), hold()];
  companion.addAgent({
    id: 'scout',
    name: 'Scout',
    handler({ say, signal }) {
      say('Start at the **covered market**, then');
      return hang(signal);
    },
  });
  companion.addToolServer({
    id: 'mail',
    name: 'Mail',
    tools: [{ name: 'send_mail', handler: () => 'Sent' }],
  });
  provider.script({
    wait: beforeReasoning,
    reasoning: ['The plan and the invitation are independent, so both can start now.', beforeCalls],
    calls: [
      {
        tool: 'send_mail',
        args: {
          to: 'team@example.com',
          subject: 'Lisbon',
          body: 'Keep Saturday free. A plan for the whole day follows.',
        },
      },
      { tool: 'scout', args: { message: 'Plan one relaxed day in Lisbon.' } },
    ],
  });
  await addServer(page, companion);
  await openNewChat(page);
  await enableParticipants(page, 'Scout', 'Mail');
  await sendMessage(page, 'Plan Saturday and invite the team.');
  await expect(page.getByRole('progressbar', { name: 'Waiting for the reply' })).toBeVisible();
  await look('transcript-waiting');

  beforeReasoning.release();
  await expect(getThread(page).getByText('both can start now')).toBeVisible();
  await look('transcript-reasoning');

  beforeCalls.release();
  await expect(getButton(page, 'Allow once')).toBeVisible();
  await expect(getThread(page).getByText('covered market')).toBeVisible();
  await look('transcript-approval');
});
