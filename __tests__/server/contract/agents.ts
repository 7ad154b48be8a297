import { expect, onTestFinished, test } from 'vitest';

import { startCompanionStandIn } from '../../../dev/stand-ins/companion';
import { pollValue } from '../../support/poll';
import { MODEL, type Subject } from './subjects';

export function defineAgentsContract(getSubject: () => Subject) {
  test('installs a bundle once, and uninstalls it', async () => {
    const { client, uninstalledBundle: bundleId } = getSubject();
    const { name, version } = (await client.catalog()).bundles.find(({ id }) => id === bundleId)!;
    const agent = await client.addAgent({ bundleId });
    expect(agent).toMatchObject({ bundleId, name, version, status: 'installing' });
    await pollValue(() => client.agents()).toContainEqual(
      expect.objectContaining({
        id: agent.id,
        kind: 'custom',
        status: 'online',
        updateAvailable: false,
        needsApproval: false,
        endpoint: client.agentUrl(agent.id),
      }),
    );
    await expect(client.addAgent({ bundleId })).rejects.toMatchObject({ code: 'conflict' });
    await expect(client.changeAgent(agent.id, { name: 'Mine' })).rejects.toMatchObject({
      code: 'invalid',
    });

    await client.removeAgent(agent.id);
    await expect(client.agent(agent.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('offers an update, and applies it once', async () => {
    const { client, outdatedAgent: id } = getSubject();
    await pollValue(() => client.agent(id)).toMatchObject({
      version: '1.0.0',
      latestVersion: '1.1.0',
      updateAvailable: true,
    });
    expect(await client.updateAgent(id)).toMatchObject({ status: 'updating', version: '1.0.0' });
    const updated = { status: 'online', version: '1.1.0', updateAvailable: false };
    await pollValue(() => client.agent(id)).toMatchObject(updated);
    expect(await client.updateAgent(id)).toMatchObject(updated);
  });

  test("keeps a custom agent's definition, and changes only what is sent", async () => {
    const { client } = getSubject();
    const definition = {
      name: 'Parrot',
      description: 'Repeats.',
      instructions: 'Repeat.',
      model: MODEL,
      tools: ['everything/echo'],
    };
    const { id } = await client.addAgent(definition);
    await client.changeAgent(id, { name: 'Macaw' });
    expect(await client.agent(id)).toMatchObject({
      name: 'Macaw',
      kind: 'custom',
      bundleId: null,
      definition: { ...definition, name: 'Macaw' },
    });
    await expect(client.updateAgent(id)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('adds a remote agent and a remote tool server, and never returns their token', async () => {
    const { client } = getSubject();
    const { url, token, close } = await startCompanionStandIn({ token: 'token-of-the-remote' });
    onTestFinished(close);
    const remoteHost = new URL(url).host;

    const agent = await client.addAgent({ url: `${url}/a2a/trip-planner`, token });
    expect(agent).toMatchObject({ kind: 'a2a', remoteHost, readOnly: false, definition: null });
    expect(await client.changeAgent(agent.id, { token })).toMatchObject({ id: agent.id });
    const tools = await client.addToolServer({ name: 'Remote', url: `${url}/mcp/weather`, token });
    expect(tools).toMatchObject({ name: 'Remote', origin: 'api', remoteHost });
    expect(JSON.stringify([await client.agents(), await client.toolServers()])).not.toContain(
      token,
    );

    await client.removeAgent(agent.id);
    await client.removeToolServer(tools.id);
    expect((await client.toolServers()).map(({ id }) => id)).not.toContain(tools.id);
  });
}
