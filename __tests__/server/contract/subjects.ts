import { createRequire } from 'node:module';

import { createCompanionClient, type CompanionClient } from '@consort/protocol';

import { hang, startCompanionStandIn } from '../../../dev/stand-ins/companion';
import { startProviderStandIn, TEST_MODELS } from '../../../dev/stand-ins/provider';
import { installBundle, waitForToolServerStatus } from '../../support/poll';
import { createSite } from '../../support/real-server';

export const MODEL = { provider: 'custom', modelId: TEST_MODELS.custom };

/** A server under test. It runs `MODEL`, and its owner has set up the tool `everything/echo`. */
export interface Subject {
  url: string;
  token: string;
  client: CompanionClient;
  /** In the catalog, and not installed. */
  uninstalledBundle: string;
  /** Installed, and calls a tool of its own before it answers. */
  workingAgent: string;
  /** Installed, and never answers. */
  hangingAgent: string;
  /** Installed at 1.0.0, with 1.1.0 in the catalog. */
  outdatedAgent: string;
  close: () => Promise<unknown>;
}

export async function startStandIn(): Promise<Subject> {
  const { url, token, close, addToolServer, addAgent } = await startCompanionStandIn();
  const inputSchema = {
    type: 'object',
    properties: { message: { type: 'string' } },
    required: ['message'],
  };
  addToolServer({
    id: 'everything',
    tools: [{ name: 'echo', inputSchema, handler: ({ message }) => `Echo: ${message as string}` }],
  });
  return {
    url,
    token,
    client: createCompanionClient({ baseUrl: url, token, fetch }),
    uninstalledBundle: 'proofreader',
    workingAgent: 'trip-planner',
    hangingAgent: addAgent({ id: 'slow', handler: ({ signal }) => hang(signal) }).id,
    outdatedAgent: 'trip-planner',
    close,
  };
}

export async function startRealServer(): Promise<Subject> {
  const instructions = 'Take all the time in the world.';
  const provider = await startProviderStandIn();
  provider.script(({ system }) => (system.includes(instructions) ? { end: 'hang' } : undefined));

  const createPoetBundle = (version: string) => ({
    'catalog/poet/plugin.json': { name: 'poet', version },
    'catalog/poet/agents/poet.md': '---\nname: Poet\ndescription: Rhymes.\n---\nAnswer in verse.',
  });
  const everything = createRequire(import.meta.url).resolve(
    '@modelcontextprotocol/server-everything/dist/index.js',
  );
  const site = await createSite({
    env: {
      CUSTOM_BASE_URL: provider.baseUrlOf('custom'),
      CONSORT_AGENT_MODEL: `custom/${MODEL.modelId}`,
    },
    files: {
      'mcp.json': { mcpServers: { everything: { command: process.execPath, args: [everything] } } },
      ...createPoetBundle('1.0.0'),
    },
  });
  const close = () => Promise.all([site.close(), provider.close()]);

  try {
    const { url, token, client } = await site.start();
    const { id: outdatedAgent } = await installBundle(client, 'poet');
    await site.write(createPoetBundle('1.1.0'));
    const { id: workingAgent } = await installBundle(client, 'files');
    const slow = await client.addAgent({
      name: 'Slow',
      description: 'Never answers.',
      instructions,
    });
    await waitForToolServerStatus(client, 'everything', 'online');
    return {
      url,
      token,
      client,
      uninstalledBundle: 'critic',
      workingAgent,
      hangingAgent: slow.id,
      outdatedAgent,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
