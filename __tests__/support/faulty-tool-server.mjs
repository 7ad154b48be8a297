// A stdio MCP server whose tools hang, flood or crash.
import { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { StdioServerTransport } from '@modelcontextprotocol/sdk/server/stdio.js';

const PROGRESS_COUNT = 5000;
const LARGE_RESULT_LENGTH = 2_000_000;

const createResult = (text) => ({ content: [{ type: 'text', text }] });
const server = new McpServer({ name: 'faulty', version: '1.0.0' });

server.registerTool('hang', {}, () => new Promise(() => {}));
server.registerTool('crash', {}, () => process.exit(1));
server.registerTool('flood_result', {}, () => createResult('x'.repeat(LARGE_RESULT_LENGTH)));
server.registerTool('flood_progress', {}, async ({ _meta, sendNotification }) => {
  for (let progress = 0; progress < PROGRESS_COUNT; progress++) {
    const params = { progressToken: _meta.progressToken, progress, total: PROGRESS_COUNT };
    await sendNotification({ method: 'notifications/progress', params });
  }
  return createResult('Done.');
});

await server.connect(new StdioServerTransport());
