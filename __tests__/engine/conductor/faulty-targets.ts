import { connectA2a, connectMcp, type Target } from '@consort/engine/participants';

import { hang, type CompanionStandIn } from '../../../dev/stand-ins/companion';
import { createAgent, createTool } from '../../support/conducting';

export const FUNCTION_NAMES = ['read', 'write', 'guarded', 'slow', 'delegate_to_critic'];

/** Loses the response of each request whose body contains "drops", after the server has it. */
async function fetchWithDrops(url, init) {
  const response = await fetch(url, init);
  if (!init.body?.includes('drops')) return response;
  await response.body?.cancel();
  throw new TypeError('fetch failed');
}

/**
 * Returns MCP tools and an A2A agent on `companion`. The `message` argument of a call selects its
 * behaviour, and the tool `slow` always times out.
 */
export function createFaultyTargets(companion: CompanionStandIn): Target[] {
  companion.addToolServer({
    id: 'shed',
    tools: [
      { name: 'read' },
      { name: 'write' },
      { name: 'guarded' },
      { name: 'slow', handler: (_args, { signal }) => hang(signal) },
    ],
  });
  companion.addAgent({
    id: 'critic',
    handler({ text, status }) {
      status('Reading');
      return text.includes('asks') ? { question: 'Which shelf?' } : 'Fine';
    },
  });

  const access = { token: companion.token, fetch: fetchWithDrops };
  const toolServer = connectMcp({ ...access, url: `${companion.url}/mcp/shed` });
  const { send } = connectA2a({ ...access, url: `${companion.url}/a2a/critic` });
  const createMcpTool = (name, fields) => ({
    ...createTool(name, undefined, fields),
    call: (args, context) => toolServer.callTool(name, args, context),
  });
  return [
    createMcpTool('read', { readOnly: true }),
    createMcpTool('write', { readOnly: false }),
    createMcpTool('guarded', { readOnly: false, needsApproval: true }),
    createMcpTool('slow', { readOnly: false, timeLimitMs: 20 }),
    { ...createAgent('Critic'), readOnly: false, send },
  ];
}
