import {
  chooseReplyMenuItem,
  expandStep,
  getMessageInput,
  getThread,
  sendAndWait,
  startChat,
  waitForTurnEnd,
} from './support/chat';
import { getButton } from './support/controls';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

test.describe('after one reply', () => {
  test.beforeEach(async ({ page, provider }) => {
    provider.script('First version.', 'Second version.');
    await startChat(page);
    await sendAndWait(page, 'Name a colour.');
  });

  test('Regenerate keeps the earlier version to page back to', async ({ page, provider }) => {
    await getButton(page, 'Regenerate').click();
    await expect(getThread(page)).toHaveText(/Second version\..*2\/2/);

    await getButton(page, 'Previous version').click();

    await expect(getThread(page)).toHaveText(/First version\..*1\/2/);
    expect(provider.requests[1]?.messages).toMatchObject([{ text: 'Name a colour.' }]);
  });

  test('a reply can be regenerated with another model', async ({ page, provider }) => {
    await chooseReplyMenuItem(page, 'Regenerate with another model');
    await page.getByRole('radio', { name: 'Claude Haiku 4.5' }).click();

    await expect(getThread(page)).toHaveText(/Second version\..*Claude Haiku 4\.5/);
    expect(provider.requests[1]?.model).toBe('claude-haiku-4-5');
  });

  test('an edited message is resent, and the original keeps its reply', async ({
    page,
    provider,
  }) => {
    await getButton(page, 'Edit message').click();
    await expect(getMessageInput(page)).toHaveValue('Name a colour.');
    await sendAndWait(page, 'Name a fruit.');
    await expect(getThread(page)).toHaveText(/Name a fruit\..*2\/2.*Second version\./);

    await getButton(page, 'Previous version').click();

    await expect(getThread(page)).toHaveText(/Name a colour\..*1\/2.*First version\./);
    expect(provider.requests[1]?.messages).toMatchObject([{ text: 'Name a fruit.' }]);
  });

  test('cancelling an edit restores the draft that it replaced', async ({ page }) => {
    await getMessageInput(page).fill('half a thought');
    await getButton(page, 'Edit message').click();

    await getButton(page, 'Cancel editing').click();

    await expect(getMessageInput(page)).toHaveValue('half a thought');
  });
});

test('Continue extends a reply that was cut at the output limit', async ({ page, provider }) => {
  provider.script({ text: 'Once upon', end: 'output_limit' }, ' a time.');
  await startChat(page);
  await sendAndWait(page, 'Tell a story.');

  await getButton(page, 'Continue').click();
  await waitForTurnEnd(page);

  await expect(getThread(page).getByText('Once upon a time.')).toBeVisible();
  await expect(page.getByText('Cut off at the output limit')).toBeHidden();
});

test('a fork holds the history up to its reply, with the sub-threads', async ({
  page,
  provider,
  companion,
}) => {
  provider.script(
    { calls: [{ tool: 'trip_planner', args: { message: 'A day in Rome.' } }] },
    'Planned.',
    'Later reply.',
  );
  await addServer(page, companion);
  await startChat(page);
  await page.getByRole('checkbox', { name: 'Trip Planner' }).click();
  await sendAndWait(page, 'Plan Rome');
  await sendAndWait(page, 'Later question');

  await chooseReplyMenuItem(page, 'Fork from here', 0);

  await expect(getThread(page)).toContainText('Forked from “Plan Rome”');
  await expect(getThread(page)).not.toContainText('Later');
  await expect(await expandStep(page, 'Trip Planner')).toContainText('the botanical garden');
  await getButton(page, 'Back').click();
  await expect(getThread(page)).toContainText('Later reply.');
});
