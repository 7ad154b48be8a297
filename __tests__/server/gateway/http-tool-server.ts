import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { SSEServerTransport } from '@modelcontextprotocol/sdk/server/sse.js';
import { StreamableHTTPServerTransport } from '@modelcontextprotocol/sdk/server/streamableHttp.js';

/**
 * A 1.x SDK server with sessions: Streamable HTTP at /mcp, the older transport at /sse, and a
 * redirect to `redirectUrl` at /redirect. Its tool `count` returns the number of executions so far.
 */
export async function startHttpToolServer(redirectUrl: string) {
  const httpSessions = new Map<unknown, StreamableHTTPServerTransport>();
  const sseSessions = new Map<unknown, SSEServerTransport>();
  let executionCount = 0;

  function createMcpServer() {
    const server = new McpServer({ name: 'counter', version: '1.0.0' });
    server.registerTool('count', {}, () => ({
      content: [{ type: 'text', text: String(++executionCount) }],
    }));
    return server;
  }

  async function createHttpSession() {
    const transport: StreamableHTTPServerTransport = new StreamableHTTPServerTransport({
      sessionIdGenerator: randomUUID,
      onsessioninitialized: (id) => void httpSessions.set(id, transport),
    });
    await createMcpServer().connect(transport);
    return transport;
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(request.url!, 'http://127.0.0.1');
    if (pathname.startsWith('/redirect'))
      return response.writeHead(307, { location: redirectUrl }).end();
    if (pathname === '/sse' && request.method === 'GET') {
      const transport = new SSEServerTransport('/messages', response);
      sseSessions.set(transport.sessionId, transport);
      return createMcpServer().connect(transport);
    }
    if (pathname === '/messages') {
      return sseSessions.get(searchParams.get('sessionId'))?.handlePostMessage(request, response);
    }
    if (pathname !== '/mcp') return response.writeHead(404).end();
    const sessionId = request.headers['mcp-session-id'];
    const transport = sessionId ? httpSessions.get(sessionId) : await createHttpSession();
    return transport ? transport.handleRequest(request, response) : response.writeHead(404).end();
  }

  const server = createServer((request, response) => void handleRequest(request, response));
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    clearSessions: () => httpSessions.clear(),
    close: () => server.close().closeAllConnections(),
  };
}
