// A stdio MCP server whose tools inject faults. It has no imports from packages, so that it starts
// quickly and also runs from inside an installed bundle.
import { spawn } from 'node:child_process';
import { appendFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const { START_LOG, CRASH_MESSAGE, IGNORE_SHUTDOWN } = process.env;
/** Bounds the lifetime of a process that a failed test leaves behind. */
const MAX_LIFETIME_MS = 120_000;
const PAGE_SIZE = 5;
const PROPERTIES = { echo_header: { text: { type: 'string', 'x-mcp-header': 'Text' } } };

if (START_LOG) appendFileSync(START_LOG, `${process.pid}\n`);
if (CRASH_MESSAGE) throw new Error(CRASH_MESSAGE);
if (IGNORE_SHUTDOWN) {
  process.on('SIGTERM', () => {});
  setTimeout(() => process.exit(), MAX_LIFETIME_MS);
}

const serializeMessage = (message) => `${JSON.stringify({ jsonrpc: '2.0', ...message })}\n`;
const sendMessages = (...messages) => process.stdout.write(messages.map(serializeMessage).join(''));

const waitLabels = new Map();
const waitStates = {};

/** Each returns its result, or undefined to leave the request open. */
const tools = {
  echo: ({ text }) => text,
  echo_header: ({ text }) => text,
  get_process: () => ({
    pid: process.pid,
    args: process.argv.slice(2),
    cwd: process.cwd(),
    env: process.env,
  }),
  report_progress({ total = 3 }, { params }, notifications) {
    for (let progress = 1; progress <= total; progress++) {
      const { progressToken } = params._meta;
      const method = 'notifications/progress';
      notifications.push({ method, params: { progressToken, progress, total } });
    }
    return 'done';
  },
  wait({ label }, { id }) {
    waitLabels.set(id, label);
    waitStates[label] = 'waiting';
  },
  get_wait_state: ({ label }) => waitStates[label] ?? 'unknown',
  release_waits() {
    for (const id of waitLabels.keys()) sendMessages({ id, result: createResult('released') });
    waitLabels.clear();
    return 'done';
  },
  add_tool({ name }, _request, notifications) {
    tools[name] = () => name;
    notifications.push({ method: 'notifications/tools/list_changed' });
    return 'done';
  },
  spawn_grandchild: () =>
    spawn(process.execPath, ['-e', `setTimeout(() => {}, ${MAX_LIFETIME_MS})`]).pid,
  exit: () => process.exit(3),
  freeze({ marker }) {
    appendFileSync(marker, 'frozen');
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, MAX_LIFETIME_MS);
  },
  flood() {
    const params = { level: 'info', data: 'noise' };
    const chunk = `noise\n${serializeMessage({ method: 'notifications/message', params })}`;
    const writeChunk = () =>
      process.stdout.write(chunk.repeat(100), () => setImmediate(writeChunk));
    writeChunk();
    return 'flooding';
  },
  return_megabytes: ({ count }) => 'x'.repeat(count * 1024 * 1024),
};

function createResult(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return { content: [{ type: 'text', text }] };
}

function getToolPage(startIndex) {
  const names = Object.keys(tools);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    tools: names
      .slice(startIndex, endIndex)
      .map((name) => ({ name, inputSchema: { type: 'object', properties: PROPERTIES[name] } })),
    nextCursor: endIndex < names.length ? String(endIndex) : undefined,
  };
}

function handleMessage(message) {
  const { id, method, params } = message;
  if (method === 'initialize') {
    const capabilities = { tools: { listChanged: true } };
    const serverInfo = { name: 'fixture', version: '1.0.0' };
    sendMessages({ id, result: { protocolVersion: '2025-06-18', capabilities, serverInfo } });
  } else if (method === 'tools/list') {
    sendMessages({ id, result: getToolPage(Number(params?.cursor ?? 0)) });
  } else if (method === 'tools/call') {
    const notifications = [];
    const value = tools[params.name](params.arguments ?? {}, message, notifications);
    // One write, so that the notifications and the response arrive in the same chunk.
    if (value !== undefined) sendMessages(...notifications, { id, result: createResult(value) });
  } else if (method === 'notifications/cancelled') {
    waitStates[waitLabels.get(params.requestId)] = 'cancelled';
    waitLabels.delete(params.requestId);
  }
}

console.log('A banner on stdout, as many servers print');
createInterface(process.stdin).on('line', (line) => handleMessage(JSON.parse(line)));
