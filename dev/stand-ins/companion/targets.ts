import type { Fetch } from '@consort/engine/net';
import { connectA2a, connectMcp, toolTarget, type Target } from '@consort/engine/participants';
import type { Agent, ToolServer } from '@consort/protocol';

export function toolTargets(
  { id, name, tools }: ToolServer,
  baseUrl: string,
  fetch: Fetch,
): Target[] {
  const url = `${baseUrl}/mcp/${encodeURIComponent(id)}`;
  return tools.map((tool) =>
    toolTarget({
      id: `${id}/${tool.name}`,
      source: name,
      tool,
      async call(args, context) {
        const connection = connectMcp({ url, fetch });
        try {
          return await connection.callTool(tool.name, args, context);
        } finally {
          await connection.close();
        }
      },
    }),
  );
}

export function agentTarget(agent: Agent, fetch: Fetch): Target {
  return { ...agent, kind: 'agent', ...connectA2a({ url: agent.endpoint, fetch }) };
}
