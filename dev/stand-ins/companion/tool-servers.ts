import { Fault, type JsonObject } from '@consort/engine/core';
import type { ToolDefinition } from '@consort/engine/participants';
import { newToolServerSchema, type ToolServer } from '@consort/protocol';
import { createMcpHandler, fromJsonSchema, McpServer } from '@modelcontextprotocol/server';
import type { CallToolResult, McpHttpHandler, ServerContext } from '@modelcontextprotocol/server';
import { CfWorkerJsonSchemaValidator } from '@modelcontextprotocol/server/validators/cf-worker';
import { Hono } from 'hono';

import { bodyOf, hostOf, lookUp, unusedId } from './api';

export const RUNS_UNASKED = { readOnlyHint: true, openWorldHint: false };

interface ToolContext {
  signal: AbortSignal;
  progress: (fraction: number, text?: string) => Promise<void>;
}

type ToolAnswer = string | CallToolResult;

interface ToolScript extends Partial<ToolDefinition> {
  name: string;
  /** Gives back its arguments when absent. */
  handler?: (args: JsonObject, context: ToolContext) => ToolAnswer | Promise<ToolAnswer>;
}

export interface ToolServerScript extends Partial<Omit<ToolServer, 'tools'>> {
  id: string;
  tools: ToolScript[];
}

interface ToolCall {
  toolServerId: string;
  tool: string;
  args: JsonObject;
  cancelled: boolean;
}

function definitionOf({ handler, ...tool }: ToolScript): ToolDefinition {
  return { description: '', inputSchema: { type: 'object', properties: {} }, ...tool };
}

async function runTool(
  { handler = (args) => JSON.stringify(args) }: ToolScript,
  call: ToolCall,
  { signal, _meta, notify }: ServerContext['mcpReq'],
): Promise<CallToolResult> {
  const progress: ToolContext['progress'] = async (fraction, message) => {
    const progressToken = _meta?.progressToken;
    if (progressToken === undefined) return;
    const params = { progressToken, progress: fraction, total: 1, message };
    await notify({ method: 'notifications/progress', params });
  };
  const noteCancelled = () => (call.cancelled = true);
  signal.addEventListener('abort', noteCancelled);
  try {
    const answer = await handler(call.args, { signal, progress });
    return typeof answer === 'string' ? { content: [{ type: 'text', text: answer }] } : answer;
  } finally {
    signal.removeEventListener('abort', noteCancelled);
  }
}

function mcpServerOf({ id, tools }: ToolServerScript, calls: ToolCall[]): McpServer {
  const server = new McpServer({ name: id, version: '1.0.0' }, { capabilities: { tools: {} } });
  for (const tool of tools) {
    const { name, inputSchema, ...about } = definitionOf(tool);
    const checked = fromJsonSchema<JsonObject>(inputSchema, new CfWorkerJsonSchemaValidator());
    server.registerTool(name, { ...about, inputSchema: checked }, (args, { mcpReq }) => {
      const call = { toolServerId: id, tool: name, args, cancelled: false };
      calls.push(call);
      return runTool(tool, call, mcpReq);
    });
  }
  return server;
}

export function createToolServers() {
  const servers = new Map<string, { record: ToolServer; mcp: McpHttpHandler }>();
  const calls: ToolCall[] = [];
  const list = () => [...servers.values()].map(({ record }) => record);
  const find = (id: string) => lookUp(servers, id, 'tool server');

  function add(script: ToolServerScript): ToolServer {
    const record: ToolServer = {
      name: script.id,
      origin: 'file',
      remoteHost: null,
      status: 'online',
      statusReason: null,
      ...script,
      tools: script.tools.map(definitionOf),
    };
    servers.set(script.id, { record, mcp: createMcpHandler(() => mcpServerOf(script, calls)) });
    return record;
  }

  const routes = new Hono()
    .get('/v1/tool-servers', (context) => context.json({ toolServers: list() }))
    .post('/v1/tool-servers', async (context) => {
      const { name, url } = await bodyOf(context, newToolServerSchema);
      const tools = [{ name: 'echo', description: 'Gives back its arguments.' }];
      const id = unusedId(name, servers);
      return context.json(add({ id, name, origin: 'api', remoteHost: hostOf(url), tools }));
    })
    .delete('/v1/tool-servers/:id', (context) => {
      const { id, origin } = find(context.req.param('id')).record;
      if (origin !== 'api') throw new Fault('conflict', `"${id}" was not added through the API.`);
      servers.delete(id);
      return context.body(null, 204);
    })
    .all('/mcp/:id', ({ req }) => find(req.param('id')).mcp.fetch(req.raw));

  return { routes, add, list, calls };
}
