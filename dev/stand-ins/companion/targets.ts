import type { Fetch } from '@consort/engine/net';
import { toolTarget, type Target } from '@consort/engine/participants';
import type { Agent, ToolServer } from '@consort/protocol';

// `connectMcp` and `connectA2a` load these two with `import()`. That fails inside Playwright, which
// has already compiled the modules that they depend on as CommonJS.
import { delegateTask } from '../../../packages/engine/src/participants/a2a/delegate';
import { openSession } from '../../../packages/engine/src/participants/mcp/session';

export function createToolTargets(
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
        const session = await openSession({ url, fetch });
        try {
          context.onConnected?.();
          return await session.callTool(tool.name, args, context);
        } finally {
          await session.close();
        }
      },
    }),
  );
}

export function createAgentTarget(agent: Agent, fetch: Fetch): Target {
  const endpoint = { url: agent.endpoint, fetch };
  return {
    ...agent,
    kind: 'agent',
    send: (request, context) => delegateTask(endpoint, request, context),
  };
}
