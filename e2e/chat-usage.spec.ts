import { createMessage } from '@consort/engine/transcript';

import { chooseModel, getThread, sendAndWait, startChat, waitForTurnEnd } from './support/chat';
import { getButton, getDialog } from './support/controls';
import { openSeededChat } from './support/seed';
import { expect, test } from './support/test';

const REPLY = {
  text: 'Done.',
  usage: { input: 250_000, cachedInput: 50_000, output: 2_000, reasoning: 0 },
};

test('a reply and its chat show tokens, and money only after a price is entered', async ({
  page,
  provider,
}) => {
  provider.script(REPLY);
  await startChat(page);
  await sendAndWait(page, 'hi');
  await expect(getThread(page)).toContainText('250,000 in · 50,000 cached · 2,000 out');
  await expect(getThread(page)).not.toContainText('$');
  await getButton(page, 'Context and cost: 25%').click();
  await expect(getDialog(page, 'Context and cost')).toHaveText(
    /Tokens in\s*250,000.*Cost\s*Not known/,
  );

  await getButton(page, 'Enter a price').click();
  await page.getByLabel('Input', { exact: true }).fill('2');
  await page.getByLabel('Output').fill('10');
  await getButton(page, 'Save').click();

  await expect(getThread(page)).toContainText('2,000 out · $0.52');
});

test("a chat's cost includes the versions that are not shown", async ({ page, provider }) => {
  const reply = {
    text: 'Done.',
    usage: { input: 100_000, cachedInput: 0, output: 10_000, reasoning: 0 },
  };
  provider.script(reply, reply);
  await startChat(page, 'openrouter');
  await sendAndWait(page, 'hi');
  await getButton(page, 'Regenerate').click();
  await waitForTurnEnd(page);
  await expect(getThread(page)).toContainText('$0.45');

  await getButton(page, 'Context and cost').click();

  await expect(getDialog(page, 'Context and cost')).toHaveText(
    /Tokens in\s*200,000.*Cost\s*\$0\.90/,
  );
});

test("a chat past the model's context is shortened under a divider", async ({ page, provider }) => {
  provider.script('word '.repeat(3_000), 'Short answer.');
  await startChat(page, 'openrouter');
  await sendAndWait(page, 'Oldest question');
  await chooseModel(page, 'Small Context');
  await expect(getButton(page, /Context and cost: 9\d%/)).toBeVisible();

  await sendAndWait(page, 'Newest question');

  await expect(getThread(page)).toContainText('2 earlier messages left out');
  expect(JSON.stringify(provider.requests[1]?.messages)).not.toContain('Oldest question');
});

test('the context meter shows a lower bound while older messages are uncounted', async ({
  page,
}) => {
  const messages = Array.from({ length: 400 }, (_, index) =>
    createMessage({
      id: `message-${index}`,
      ownerId: 'seeded',
      role: 'user',
      content: `Message ${index}`,
      createdAt: index,
    }),
  );
  await openSeededChat(page, messages);
  await expect(getButton(page, 'Context and cost: At least')).toBeVisible();
});
