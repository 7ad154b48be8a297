import {
  fromJsonSchema,
  McpServer,
  type CallToolResult,
  type JsonSchemaType,
  type Progress,
  type ServerContext,
} from '@modelcontextprotocol/server';

import { IDENTITY } from '../identity';
import type { ToolCall, Upstream } from '../tool-servers';
import type { Cancellations } from './cancellations';
import { mirrorsArguments } from './plain-call';
import { protocolErrorOf } from './protocol-error';

/** The SDK server that stands for a tool server during one request. */
export function sdkServerFor(upstream: Upstream, cancellations: Cancellations): McpServer {
  const mcp = new McpServer(IDENTITY, { capabilities: { tools: { listChanged: true } } });
  const { server } = mcp;

  async function forward(call: ToolCall, { mcpReq, http }: ServerContext): Promise<CallToolResult> {
    const controller = new AbortController();
    mcpReq.signal.addEventListener('abort', () => controller.abort());
    const session = http?.req?.headers.get('mcp-session-id');
    const unwatch = session ? cancellations.watch(session, mcpReq.id, controller) : undefined;
    const progressToken = mcpReq._meta?.progressToken;
    const report = (progress: Progress) =>
      void mcpReq
        .notify({ method: 'notifications/progress', params: { ...progress, progressToken } })
        .catch(() => controller.abort());
    const onprogress = progressToken === undefined ? undefined : report;
    const result = await upstream
      .call(call, { signal: controller.signal, onprogress })
      .catch((error) => Promise.reject(protocolErrorOf(error)))
      .finally(unwatch);
    return server.projectCallToolResult(result, upstream.state.tools.get(call.name)?.outputSchema);
  }

  // The SDK checks mirrored headers only for the tools that are registered with it.
  for (const { name, inputSchema } of [...upstream.state.tools.values()].filter(mirrorsArguments)) {
    const schema = fromJsonSchema<ToolCall['arguments']>(inputSchema as JsonSchemaType);
    mcp.registerTool(name, { inputSchema: schema }, (args, context) =>
      forward({ name, arguments: args }, context),
    );
  }
  // Definitions and results go through as they are, and the tool server checks its own arguments.
  server.setRequestHandler('tools/list', async () => ({ tools: await upstream.listTools() }));
  server.setRequestHandler('tools/call', ({ params }, context) => forward(params, context));
  return mcp;
}
