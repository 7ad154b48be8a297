import { RUNS_UNASKED, startCompanionStandIn } from '../dev/stand-ins/companion';
import {
  chooseModel,
  closeSheet,
  enableParticipants,
  expandStep,
  getThread,
  openParticipants,
  sendAndWait,
  sendMessage,
  startChat,
  waitForTurnEnd,
} from './support/chat';
import { getButton, getDialog } from './support/controls';
import { addServer } from './support/servers';
import { expect, test } from './support/test';

const FORECAST_CALL = { tool: 'get_forecast', args: { city: 'Porto' } };

test.describe('with one server', () => {
  test.beforeEach(async ({ page, companion }) => {
    companion.addToolServer({
      id: 'mail',
      name: 'Mail',
      tools: [{ name: 'send_mail' }, { name: 'list_mail' }],
    });
    companion.addAgent({ id: 'scout', name: 'Scout', kind: 'a2a', remoteHost: 'scout.example' });
    await addServer(page, companion);
    await startChat(page);
  });

  test('acceptance 5: collapsing a tool call hides its details and keeps the answer', async ({
    page,
    provider,
  }) => {
    provider.script({ calls: [FORECAST_CALL] }, 'Take sunglasses.');
    await enableParticipants(page, 'Weather');
    await sendAndWait(page, 'What should I pack?');
    const card = await expandStep(page, 'get_forecast');
    await expect(card).toHaveText(/Arguments.*Porto.*Result.*sunny and 21 °C/);

    await card.getByRole('button', { expanded: true }).click();

    await expect(card.getByText('Arguments')).toBeHidden();
    await expect(getThread(page).getByText('Take sunglasses.')).toBeInViewport();
  });

  test("acceptance 6: a sub-thread card expands to the agent's messages", async ({
    page,
    provider,
  }) => {
    provider.script(
      { calls: [{ tool: 'trip_planner', args: { message: 'Plan a day in Porto.' } }] },
      'Enjoy.',
    );
    await enableParticipants(page, 'Trip Planner');
    await sendAndWait(page, 'Ask the planner.');

    const card = await expandStep(page, 'Trip Planner');

    await expect(card).toHaveText(/Done.*Plan a day in Porto\..*breakfast at the covered market/);
  });

  test('a chip in the empty chat enables its participant', async ({ page, provider }) => {
    await page.getByRole('checkbox', { name: 'Weather' }).click();

    await sendAndWait(page, 'hi');

    expect(provider.requests[0]?.tools).toMatchObject([
      { name: expect.stringContaining('get_forecast') },
    ]);
  });

  test('a tool that is switched off is not declared to the model', async ({ page, provider }) => {
    provider.script('Noted.');
    await enableParticipants(page, 'Mail');
    const sheet = await openParticipants(page);
    await sheet.getByRole('switch', { name: 'send_mail' }).click();
    await expect(sheet).toContainText('1 of 2 tools');
    await closeSheet(page);

    await sendAndWait(page, 'hi');

    expect(provider.requests[0]?.tools).toMatchObject([
      { name: expect.stringContaining('list_mail') },
    ]);
  });

  test("a remote agent's switch names its host", async ({ page }) => {
    const sheet = await openParticipants(page);

    await expect(sheet.getByRole('switch', { name: 'Scout' })).toContainText(
      'Sends to scout.example',
    );
  });

  test('an unreachable server has a banner until it answers again', async ({
    page,
    provider,
    companion,
  }) => {
    provider.script({ calls: [FORECAST_CALL] }, 'The forecast is unavailable.');
    await page.getByRole('checkbox', { name: 'Weather' }).click();
    await companion.goDown();
    await sendAndWait(page, 'hi');
    await expect(page.getByText('Home is unreachable')).toBeVisible();

    await companion.comeBack();
    await getButton(page, 'Check again').click();

    await expect(page.getByText('Home is unreachable')).toBeHidden();
  });

  test('a server that refuses its token has a banner that takes a new one', async ({
    page,
    provider,
    companion,
  }) => {
    provider.script({ calls: [FORECAST_CALL] }, 'The forecast is unavailable.');
    await page.getByRole('checkbox', { name: 'Weather' }).click();
    companion.token = 'a-rotated-token-for-the-stand-in';
    await sendMessage(page, 'hi');
    await getButton(page.getByRole('dialog'), 'Not now').click();

    await getButton(page, 'Enter token').click();
    await page.getByLabel('Access token').fill(companion.token);
    await getButton(page, 'Connect').click();

    await expect(page.getByText('Home refused its token')).toBeHidden();
  });

  test.describe('a tool that needs approval', () => {
    const MAIL_ROUND = { calls: [{ tool: 'send_mail', args: { to: 'landlord@example.com' } }] };

    test.beforeEach(async ({ page, provider }) => {
      provider.script(MAIL_ROUND, 'First answer.', MAIL_ROUND, 'Second answer.');
      await page.getByRole('checkbox', { name: 'Mail' }).click();
      await sendMessage(page, 'Write to the landlord.');
    });

    test('runs once after Allow once, and asks again', async ({ page, companion }) => {
      const card = page.getByRole('group', { name: 'Allow send_mail?' });
      await expect(card).toContainText('landlord@example.com');
      expect(companion.toolCalls).toEqual([]);

      await getButton(card, 'Allow once').click();
      await waitForTurnEnd(page);
      await sendMessage(page, 'Again.');

      await expect(card).toBeVisible();
      expect(companion.toolCalls).toHaveLength(1);
    });

    test('is shown in the chats list while it waits', async ({ page }) => {
      await expect(getButton(page, 'Allow once')).toBeVisible();
      await getButton(page, 'Back').click();
      await expect(getButton(page, /^Write to the landlord/)).toContainText('Needs your approval');
    });

    test('does not run after Deny, and the model is told', async ({
      page,
      provider,
      companion,
    }) => {
      await getButton(page, 'Deny').click();
      await waitForTurnEnd(page);

      expect(companion.toolCalls).toEqual([]);
      expect(provider.requests[1]?.messages.at(-1)?.results[0]?.text).toContain('denied');
    });

    test('runs unasked after Always allow, until the grant is revoked', async ({
      page,
      provider,
      companion,
    }) => {
      provider.script(MAIL_ROUND);
      await getButton(page, 'Always allow').click();
      await waitForTurnEnd(page);
      await sendAndWait(page, 'Again.');

      await openParticipants(page);
      await getButton(getDialog(page, 'Participants'), 'Revoke send_mail').click();
      await closeSheet(page);
      await sendMessage(page, 'Once more.');

      await expect(getButton(page, 'Allow once')).toBeVisible();
      expect(companion.toolCalls).toHaveLength(2);
    });
  });
});

test('field case 4: same-named tools and agents of two servers each reach their own target', async ({
  page,
  provider,
  companion,
  contacts,
}) => {
  const garage = await startCompanionStandIn({ token: 'the-token-of-the-second-server' });
  try {
    contacts.allow(garage.url, garage.token);
    const servers = [
      { server: companion, name: '书房', agentName: 'Fact Check' },
      { server: garage, name: '车库', agentName: 'fact-check' },
    ];
    for (const { server, name, agentName } of servers) {
      const tool = { name: 'lookup', annotations: RUNS_UNASKED, handler: () => `Found in ${name}` };
      server.addToolServer({ id: 'index', name, tools: [tool] });
      server.addAgent({ id: 'checker', name: agentName, handler: () => `Checked by ${agentName}` });
      await addServer(page, server, name);
    }
    await startChat(page);
    await enableParticipants(page, '书房', '车库', 'Fact Check', 'fact-check');
    provider.script(({ tools, messages }) =>
      messages.length > 1
        ? 'Merged.'
        : { calls: tools.map(({ name }) => ({ tool: name, args: { message: 'Go' } })) },
    );

    await sendAndWait(page, 'Use all four.');

    const [firstNames, secondNames] = provider.requests.map(({ tools }) =>
      tools.map(({ name }) => name),
    );
    expect(new Set(firstNames).size).toBe(4);
    expect(secondNames).toEqual(firstNames);
    const results = provider.requests[1]?.messages.at(-1)?.results ?? [];
    expect(results.map(({ text }) => text).sort()).toEqual([
      'Checked by Fact Check',
      'Checked by fact-check',
      'Found in 书房',
      'Found in 车库',
    ]);
    await expandStep(page, 'Fact Check');
    for (const label of ['lookup · 书房', 'lookup · 车库', 'fact-check']) {
      await expect(getThread(page)).toContainText(label);
    }
  } finally {
    await garage.close();
  }
});

test('a model that takes no tools says so when a participant is on', async ({
  page,
  companion,
}) => {
  await addServer(page, companion);
  await startChat(page, 'openrouter');
  await page.getByRole('checkbox', { name: 'Weather' }).click();

  await chooseModel(page, 'Text Only');

  await expect(page.getByRole('alert')).toContainText("Text Only can't use agents or tools");
});
