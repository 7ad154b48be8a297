import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, dirname } from 'node:path';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import type { JSONRPCMessage, Transport } from '@modelcontextprotocol/client';
import { getDefaultEnvironment } from '@modelcontextprotocol/client/stdio';
import spawn from 'cross-spawn';

import { MAX_MESSAGE_BYTES, OVERSIZED_MESSAGE_REASON } from '../limited-fetch';
import type { Launch } from '../mcp-config';

/** Holds a tool to 5,000 lines a second beside its answers, so a flood slows only itself. */
const PAUSE_PER_LINE_MS = 0.2;
const KEPT_STDERR = 4000;
const EXIT_GRACE_MS = 1000;

/** Node itself, and the commands of the tool servers that the bundled catalog uses. */
const OWN_COMMANDS = [
  dirname(process.execPath),
  fileURLToPath(new URL('../../../node_modules/.bin', import.meta.url)),
];

function throttle(stream: Readable, lines: number): void {
  const ms = lines * PAUSE_PER_LINE_MS;
  if (ms < 1) return;
  stream.pause();
  setTimeout(() => stream.resume(), ms).unref();
}

/** Many servers print banners and debugging on stdout too. The SDK checks each message's shape. */
function parseMessage(line: string): JSONRPCMessage | undefined {
  try {
    return line.trimStart().startsWith('{') ? (JSON.parse(line) as JSONRPCMessage) : undefined;
  } catch {
    return undefined;
  }
}

/**
 * MCP over a child's stdio. Unlike the SDK's transport it ends the whole process group (`npx` and
 * shells start the real server as a grandchild), tells why the child ended, and slows a flood.
 */
export class ChildTransport implements Transport {
  onmessage?: Transport['onmessage'];
  onclose?: () => void;
  /** Why it ended, unless it was asked to. */
  ending?: string;
  stderrTail = '';

  private readonly child: ChildProcessWithoutNullStreams;
  private readonly exited: Promise<unknown>;
  private closing?: Promise<void>;
  private partialLine = '';

  constructor({ command, args, env, cwd }: Extract<Launch, { type: 'stdio' }>) {
    const inherited = getDefaultEnvironment();
    const child = spawn(command, args, {
      cwd,
      env: { ...inherited, PATH: [inherited.PATH, ...OWN_COMMANDS].join(delimiter), ...env },
      detached: process.platform !== 'win32',
    }) as ChildProcessWithoutNullStreams;
    this.child = child;
    this.exited = once(child, 'close').catch((error: NodeJS.ErrnoException) => {
      this.ending =
        cwd && !existsSync(cwd)
          ? `Its folder ${cwd} does not exist.`
          : `The command ${command} ${error.code === 'ENOENT' ? 'was not found' : 'cannot be run'}.`;
      void this.close();
    });
    child.once('exit', (code, signal) => this.end(`It ended with ${signal ?? `code ${code}`}.`));
    // A write fails only when the child has gone, which its exit reports.
    child.stdin.on('error', () => undefined);
    child.stderr.setEncoding('utf8').on('data', (text: string) => {
      this.stderrTail = (this.stderrTail + text).slice(-KEPT_STDERR);
      throttle(child.stderr, text.split('\n').length);
    });
  }

  start(): Promise<void> {
    this.child.stdout.setEncoding('utf8').on('data', (text: string) => this.handleStdout(text));
    return Promise.resolve();
  }

  send(message: JSONRPCMessage): Promise<void> {
    const { stdin } = this.child;
    // Calls that arrive together share one write, and the child wakes once for them all.
    if (!stdin.writableCorked) {
      stdin.cork();
      setImmediate(() => stdin.uncork());
    }
    stdin.write(`${JSON.stringify(message)}\n`);
    return Promise.resolve();
  }

  close(): Promise<void> {
    return (this.closing ??= this.terminate());
  }

  private end(why: string): void {
    if (!this.closing) this.ending = why;
    void this.close();
  }

  private handleStdout(text: string): void {
    const lines = text.split('\n');
    lines[0] = this.partialLine + lines[0];
    this.partialLine = lines.pop() ?? '';
    if (this.partialLine.length > MAX_MESSAGE_BYTES) {
      this.partialLine = '';
      this.child.stdout.destroy();
      return this.end(OVERSIZED_MESSAGE_REASON);
    }
    let unsolicitedLineCount = 0;
    for (const line of lines) {
      const message = parseMessage(line);
      if (!message || !('result' in message || 'error' in message)) {
        unsolicitedLineCount++;
        if (message) this.onmessage?.(message);
      } else if (unsolicitedLineCount > 0) {
        // The SDK dispatches notifications asynchronously, and drops the progress of a request
        // whose response it has already handled.
        setImmediate(() => this.onmessage?.(message));
      } else {
        this.onmessage?.(message);
      }
    }
    throttle(this.child.stdout, unsolicitedLineCount);
  }

  private async terminate(): Promise<void> {
    this.child.stdin.end();
    for (const signal of ['SIGTERM', 'SIGKILL'] as const) {
      await Promise.race([this.exited, sleep(EXIT_GRACE_MS, undefined, { ref: false })]);
      try {
        if (this.child.pid) process.kill(-this.child.pid, signal);
      } catch {
        // The group has gone already, or the system has no groups.
        this.child.kill(signal);
      }
    }
    this.child.stdout.destroy();
    this.child.stderr.destroy();
    this.onclose?.();
  }
}
