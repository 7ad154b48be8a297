import { enableParticipants, expandStep, getThread, sendAndWait, startChat } from './support/chat';
import { getButton } from './support/controls';
import { test } from './support/real-server';
import { addServer, openPairingLink, openTab } from './support/servers';
import { expect } from './support/test';

const everythingPath = require.resolve('@modelcontextprotocol/server-everything/dist/index.js');

test.describe('with server-everything', () => {
  test.use({
    homeFiles: {
      'mcp.json': {
        mcpServers: { everything: { command: process.execPath, args: [everythingPath] } },
      },
    },
  });

  test('one round calls a real MCP tool and an A2A agent, and survives a reload', async ({
    page,
    provider,
    companion,
    realServer,
  }) => {
    const { client } = realServer;
    await client.addAgent({ url: `${companion.url}/a2a/trip-planner`, token: companion.token });
    await expect
      .poll(() => client.toolServers(), { timeout: 60_000 })
      .toMatchObject([{ status: 'online' }]);
    const calls = [
      { tool: 'get-sum', args: { a: 1200, b: 34 } },
      { tool: 'trip_planner', args: { message: 'Plan a day in Ghent.' } },
    ];
    provider.script({ calls });
    await addServer(page, realServer);
    await startChat(page);
    await enableParticipants(page, 'everything', 'Trip Planner');

    await sendAndWait(page, 'Add up my budget and plan the day.');

    expect(provider.requests[1]?.messages.at(-1)?.results).toMatchObject([
      { text: expect.stringContaining('1234') },
      { text: expect.stringContaining('A day in Ghent') },
    ]);
    await expect(getThread(page)).toHaveText(/Here is what came back\..*1234.*A day in Ghent/);
    await expandStep(page, 'Trip Planner');
    const expectedText = (await getThread(page).textContent())!.replace(/Latest$/, '');
    await page.reload();
    await expandStep(page, 'Trip Planner');
    await expect(getThread(page)).toContainText(expectedText);
  });
});

test.describe('with a file', () => {
  test.use({ homeFiles: { 'files/boiler.txt': 'The boiler is serviced on 14 March.' } });

  test('the Files agent answers from a real file and shows its own tool call', async ({
    page,
    provider,
    realServer,
  }) => {
    // The phone and the hosted agent share the stand-in. Each passes on the result that it got.
    provider.script(
      { calls: [{ tool: 'delegate_to_files', args: { message: 'When is the boiler serviced?' } }] },
      { calls: [{ tool: 'read_text_file', args: { path: 'boiler.txt' } }] },
      ({ messages }) => messages.at(-1)?.results[0]?.text,
    );
    await openPairingLink(page, realServer);
    await getButton(page, 'Connect').click();
    await getButton(page, 'Install Files').click();
    await openTab(page, 'Installed');
    await expect(getButton(page, /^Files/)).toContainText('Online', { timeout: 60_000 });
    await startChat(page);
    await enableParticipants(page, 'Files');

    await sendAndWait(page, 'Ask Files about the boiler.');

    await expect(
      getThread(page).getByText('The boiler is serviced on 14 March.').last(),
    ).toBeVisible();
    const subThread = await expandStep(page, 'Files');
    await getButton(subThread, /^1 step/).click();
    await getButton(subThread, /^read_text_file/).click();
    await expect(subThread.getByRole('group', { name: 'read_text_file' })).toHaveText(
      /boiler\.txt.*14 March/,
    );
  });
});
