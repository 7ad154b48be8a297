import { isDeepStrictEqual } from 'node:util';

import { Fault } from '@consort/engine/core';
import { redact } from '@consort/engine/net';
import type { ToolServer } from '@consort/protocol';
import type { Client, Tool } from '@modelcontextprotocol/client';

import { coalesce } from '../coalesce';
import { offers } from '../mcp-config';
import { Connection } from './connection';
import type { ToolServerSpec } from './spec';

const ANSWER_TIME_LIMIT_MS = 30_000;
/** A server that ends sooner than this after its start is taken to be crashing in a loop. */
const STEADY_AFTER_MS = 10_000;
const FIRST_BACKOFF_MS = 500;
const LONGEST_BACKOFF_MS = 60_000;
const LONGEST_REASON = 400;

function backoffAfter(failures: number): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** (failures - 1), LONGEST_BACKOFF_MS);
}

export type Change = 'status' | 'tools';

/** Keeps one tool server connected, starting it again with back-off, and knows its tools. */
export class Supervisor {
  status: ToolServer['status'] = 'starting';
  reason: string | null = null;
  /** The last known ones, also while it is down. */
  tools = new Map<string, Tool>();
  /** Set while it is online. */
  client?: Client;

  private connection?: Connection;
  private attempt?: Promise<void>;
  private retry?: NodeJS.Timeout;
  private failures = 0;
  private onlineSince = 0;
  private stopped = false;

  constructor(
    private readonly spec: ToolServerSpec,
    private readonly onChange: (change: Change) => void,
  ) {
    if (spec.launch.type !== 'broken') {
      void this.connect();
    } else {
      this.status = 'error';
      this.reason = spec.launch.problem;
    }
  }

  /** Waits for a start in progress. Trying a remote server costs little, so that is done at once. */
  async ready(): Promise<Client> {
    if (!this.client) await ('url' in this.spec.launch ? this.connect() : this.attempt);
    if (this.client) return this.client;
    throw new Fault('unreachable', `The tool server ${this.spec.name} is down. ${this.reason}`);
  }

  /** Reads its tools again, and starts it afresh if it does not answer. */
  readonly check = coalesce(async () => {
    const { client } = this;
    if (client) await this.readTools(client).catch((error) => this.replace(client, error));
  });

  /** Gives up on this client, unless that has happened already. */
  replace(client: Client | undefined, error: unknown): void {
    if (!client || client !== this.client) return;
    this.client = undefined;
    if (Date.now() - this.onlineSince > STEADY_AFTER_MS) this.failures = 0;
    if (this.failures > 0) return this.backOff(error);
    this.failures++;
    this.setStatus('starting', null);
    void this.connect();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.client = undefined;
    this.reason = 'It was stopped.';
    clearTimeout(this.retry);
    await this.connection?.close();
  }

  private connect(): Promise<void> {
    clearTimeout(this.retry);
    return (this.attempt ??= this.open()
      .catch((error) => this.backOff(error))
      .finally(() => (this.attempt = undefined)));
  }

  private async open(): Promise<void> {
    await this.connection?.close();
    if (this.stopped) return;
    this.connection = new Connection({
      onToolsChanged: () => void this.check(),
      onTrouble: () => void this.check(),
      onClose: () => this.replace(client, new Fault('dropped')),
    });
    const client = await this.connection.open(this.spec.launch);
    await this.readTools(client);
    if (this.stopped) return;
    this.client = client;
    this.onlineSince = Date.now();
    this.setStatus('online', null);
  }

  private async readTools(client: Client): Promise<void> {
    if (!client.getServerCapabilities()?.tools) return;
    const listed = await client.listTools(
      {},
      { cacheMode: 'bypass', timeout: ANSWER_TIME_LIMIT_MS },
    );
    const offered = listed.tools.filter((tool) => offers(this.spec, tool.name));
    const tools = new Map(offered.map((tool) => [tool.name, tool]));
    if (isDeepStrictEqual(tools, this.tools)) return;
    this.tools = tools;
    this.onChange('tools');
  }

  private backOff(error: unknown): void {
    if (this.stopped || !this.connection) return;
    const reason = redact(this.connection.explain(error), this.spec.secrets);
    void this.connection.close();
    this.retry = setTimeout(() => void this.connect(), backoffAfter(++this.failures));
    this.setStatus('error', reason.slice(0, LONGEST_REASON));
  }

  private setStatus(status: ToolServer['status'], reason: string | null): void {
    const changed = status !== this.status;
    this.status = status;
    this.reason = reason;
    if (changed) this.onChange('status');
  }
}
