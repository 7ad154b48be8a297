import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { Client, StreamableHTTPClientTransport } from '@modelcontextprotocol/client';

import type { RealServer } from './real-server';

export const STDIO_TOOL_SERVER = join(__dirname, 'stdio-tool-server.mjs');
export const CLIENT_INFO = { name: 'test', version: '1.0.0' };

/** An `mcp.json` entry for stdio-tool-server.mjs. */
export const createStdioEntry = (env: Record<string, string> = {}) => ({
  command: process.execPath,
  args: [STDIO_TOOL_SERVER],
  env,
});

export const getTransportOptions = ({ token }: RealServer) => ({
  requestInit: { headers: { authorization: `Bearer ${token}` } },
});

export const getResultText = (result: any): string => result.content[0].text;

/** Calls `<toolServerId>/<toolName>` through the gateway, and returns the text of its result. */
export async function callTool(
  server: RealServer,
  targetId: string,
  args = {},
  signal?: AbortSignal,
) {
  const [toolServerId = '', name = ''] = targetId.split('/');
  const url = new URL(server.client.toolServerUrl(toolServerId));
  const client = new Client(CLIENT_INFO, { versionNegotiation: { mode: 'auto' } });
  await client.connect(new StreamableHTTPClientTransport(url, getTransportOptions(server)));
  try {
    return getResultText(await client.callTool({ name, arguments: args }, { signal }));
  } finally {
    await client.close();
  }
}

export async function getToolProcess(server: RealServer, toolServerId: string) {
  return JSON.parse(await callTool(server, `${toolServerId}/get_process`));
}

/** A zombie counts as ended, because a container's PID 1 may never reap an orphan. */
export function isProcessRunning(pid: number): boolean {
  const table = execFileSync('ps', ['-A', '-o', 'pid=,stat='], { encoding: 'utf8' });
  return new RegExp(`^ *${pid} +[^Z ]`, 'm').test(table);
}
