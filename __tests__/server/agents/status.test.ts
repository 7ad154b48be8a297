import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { startCompanionStandIn } from '../../../dev/stand-ins/companion';
import { waitForAgentStatus } from '../../support/poll';
import { createSite, type RealServer, type Site } from '../../support/real-server';

const CUSTOM_AGENT = { name: 'Poet', description: 'Rhymes.', instructions: 'Answer in verse.' };

let site: Site;
let client: RealServer['client'];

beforeAll(async () => {
  site = await createSite();
  ({ client } = await site.start());
  return () => site.close();
});

describe('on a server with no model key', () => {
  test('an installed agent has the status error, with the settings to add', async () => {
    await client.addAgent({ bundleId: 'critic' });
    const { statusReason } = await waitForAgentStatus(client, 'critic', 'error');
    expect(statusReason).toMatch(/_API_KEY.*CONSORT_AGENT_MODEL/);
  });

  test('a custom agent names the key of its own provider', async () => {
    const model = { provider: 'mistral', modelId: 'any' };
    expect(await client.addAgent({ ...CUSTOM_AGENT, model })).toMatchObject({
      status: 'error',
      statusReason: expect.stringContaining('MISTRAL_API_KEY'),
    });
  });
});

test('a custom agent with an unknown tool is refused', async () => {
  await expect(client.addAgent({ ...CUSTOM_AGENT, tools: ['shed/open'] })).rejects.toMatchObject({
    code: 'invalid',
    message: 'tools: There is no tool server shed.',
  });
});

describe('a remote agent', () => {
  async function startRemote() {
    const remote = await startCompanionStandIn();
    onTestFinished(remote.close);
    return remote;
  }

  /** Skips the 5 s between two probes of an agent. */
  const makeProbesDue = () => site.queryDatabase("update agents set probed_at = 'epoch'");

  test('is offline while it is unreachable, and online again afterwards', async () => {
    const remote = await startRemote();
    const { id } = await client.addAgent({
      url: `${remote.url}/a2a/trip-planner`,
      token: remote.token,
    });
    await remote.goDown();
    await makeProbesDue();
    expect((await waitForAgentStatus(client, id, 'offline')).statusReason).toBe(
      'It cannot be reached.',
    );
    await remote.comeBack();
    await makeProbesDue();
    await waitForAgentStatus(client, id, 'online');
  });

  test('has the status error from the refusal of its token until it gets a new one', async () => {
    const remote = await startRemote();
    const { id } = await client.addAgent({
      url: `${remote.url}/a2a/trip-planner`,
      token: remote.token,
    });
    remote.token = 'rotated-token';
    await makeProbesDue();
    expect((await waitForAgentStatus(client, id, 'error')).statusReason).toContain(
      'refused the token',
    );
    expect((await client.changeAgent(id, { token: remote.token })).status).toBe('online');
  });

  test.each(['/', '/.well-known/agent-card.json', ' \n'])(
    'is found by its address plus %j',
    async (suffix) => {
      const { url, token } = await startRemote();
      expect(
        await client.addAgent({ url: `${url}/a2a/trip-planner${suffix}`, token }),
      ).toMatchObject({
        kind: 'a2a',
        status: 'online',
      });
    },
  );

  test('is refused if its address has no agent card', async () => {
    const { url, token } = await startRemote();
    await expect(client.addAgent({ url, token })).rejects.toThrow('It has no A2A agent card.');
  });
});
