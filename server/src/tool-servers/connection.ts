import { stripVTControlCharacters } from 'node:util';

import { Fault } from '@consort/engine/core';
import { guardedFetch } from '@consort/engine/net';
import { faultIn } from '@consort/engine/participants';
import {
  Client,
  ProtocolError,
  SdkError,
  SdkErrorCode,
  SdkHttpError,
  SSEClientTransport,
  SseError,
  StreamableHTTPClientTransport,
  type Transport,
} from '@modelcontextprotocol/client';

import { IDENTITY } from '../identity';
import { fetchWithSizeLimit } from '../limited-fetch';
import type { Launch } from '../mcp-config';
import { describeContactFailure } from '../remote';
import { ChildTransport } from './child-transport';

/** Long enough for `npx` or `uvx` to download a server on its first start. */
const START_TIME_LIMIT_MS = 120_000;
/** How a server on the older SSE transport answers a POST to its address. */
const NOT_STREAMABLE = new Set([400, 404, 405]);

interface Listeners {
  onToolsChanged(): void;
  /** Something went wrong on the way to a remote server, which may have gone. */
  onTrouble(): void;
  onClose(): void;
}

export function httpStatusOf(error: unknown): number {
  if (error instanceof SseError) return error.code ?? 0;
  return error instanceof SdkHttpError ? error.status : 0;
}

/** Runtimes end a crash report with a trace or their version, so a line naming an error is better. */
function lastWords(stderr: string): string {
  const lines = stripVTControlCharacters(stderr).match(/^\S.*/gm) ?? [];
  return lines.findLast((line) => /(error|exception)\b.*:/i.test(line)) ?? lines.at(-1) ?? '';
}

/** One life of a tool server's child, or one session with a remote server. */
export class Connection {
  private client?: Client;
  private transport?: Transport;
  private closed = false;

  constructor(private readonly listeners: Listeners) {}

  async open(launch: Launch): Promise<Client> {
    if (launch.type === 'broken') throw new Fault('invalid', launch.problem);
    const client = await (launch.type === 'stdio'
      ? this.spawn(launch)
      : this.connectRemote(launch));
    client.onclose = () => this.listeners.onClose();
    if (launch.type !== 'stdio') client.onerror = () => this.listeners.onTrouble();
    return client;
  }

  /** Why it failed, in words that may hold the server's own and so need redacting. */
  explain(error: unknown): string {
    const child = this.transport instanceof ChildTransport ? this.transport : undefined;
    if (child?.ending) return `${child.ending} ${lastWords(child.stderrTail)}`.trim();
    if (error instanceof SdkError && error.code === SdkErrorCode.RequestTimeout) {
      return describeContactFailure(new Fault('timeout'));
    }
    const status = httpStatusOf(error);
    if (status === 401 || status === 403) return describeContactFailure(new Fault('unauthorized'));
    if (status) return `It answered with HTTP ${status}.`;
    return describeContactFailure(faultIn(error) ?? error);
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([this.client?.close(), this.transport?.close()]);
  }

  /** The 2025 handshake comes first, because many servers die of or ignore the 2026 probe. */
  private async spawn(launch: Extract<Launch, { type: 'stdio' }>): Promise<Client> {
    try {
      return await this.greet(() => new ChildTransport(launch), 'legacy');
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      return this.greet(() => new ChildTransport(launch), 'auto');
    }
  }

  private async connectRemote({
    type,
    url,
    headers,
  }: Extract<Launch, { url: string }>): Promise<Client> {
    const options = {
      fetch: guardedFetch(fetchWithSizeLimit, url, 'unreachable'),
      requestInit: { headers },
    };
    const connectSse = () =>
      this.greet(() => new SSEClientTransport(new URL(url), options), 'legacy');
    const connectHttp = (address: string) =>
      this.greet(() => new StreamableHTTPClientTransport(new URL(address), options), 'auto');
    if (type === 'sse') return connectSse();
    try {
      return await connectHttp(url);
    } catch (error) {
      // Editors' files often give an SSE address no type.
      if (NOT_STREAMABLE.has(httpStatusOf(error))) return connectSse();
      if (faultIn(error)?.code !== 'redirected') throw error;
      // No redirect is followed, but the usual one only adds or drops a trailing slash.
      return connectHttp(url.replace(/\/?(?=\?|$)/, (slash) => (slash ? '' : '/')));
    }
  }

  private async greet(createTransport: () => Transport, mode: 'legacy' | 'auto'): Promise<Client> {
    await this.transport?.close();
    if (this.closed) throw new Fault('stopped');
    const onChanged = () => this.listeners.onToolsChanged();
    this.transport = createTransport();
    this.client = new Client(IDENTITY, {
      versionNegotiation: { mode },
      listChanged: { tools: { autoRefresh: false, debounceMs: 50, onChanged } },
    });
    await this.client.connect(this.transport, { timeout: START_TIME_LIMIT_MS });
    return this.client;
  }
}
