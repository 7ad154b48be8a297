import { Fault } from '@consort/engine/core';
import { redact } from '@consort/engine/net';
import { toolDefinitionOf } from '@consort/engine/participants';
import type { ToolServer } from '@consort/protocol';
import {
  ProtocolError,
  ProtocolErrorCode,
  type CallToolRequestParams,
  type CallToolResult,
  type Client,
  type RequestOptions,
  type Tool,
} from '@modelcontextprotocol/client';

import { httpStatusOf } from './connection';
import type { ToolServerSpec } from './spec';
import { Supervisor, type Change } from './supervisor';
import { isLocalWrite, WriteQueue } from './write-queue';

/** Callers set their own, shorter limits. This one only ends what they forgot. */
const CALL_TIME_LIMIT_MS = 60 * 60_000;
const MOST_OPEN_CALLS = 2000;
const CHECK_EVERY_MS = 60_000;
/** The standard says 404 for a forgotten session, and many servers say 400. */
const SESSION_REFUSED = new Set([400, 404]);

export type ToolCall = Pick<CallToolRequestParams, 'name' | 'arguments'>;
type CallOptions = Pick<RequestOptions, 'onprogress'> & { signal: AbortSignal };

/** A tool server behind the gateway. All callers share its one child or session. */
export class Upstream {
  private readonly supervisor: Supervisor;
  private readonly checks = setInterval(() => this.checkIfIdle(), CHECK_EVERY_MS);
  private readonly writeQueue = new WriteQueue();
  private openCalls = 0;
  private onIdle?: () => void;

  constructor(
    readonly spec: ToolServerSpec,
    onChange: (change: Change) => void = () => undefined,
  ) {
    this.supervisor = new Supervisor(spec, onChange);
  }

  get state(): Readonly<Pick<Supervisor, 'status' | 'reason' | 'tools'>> {
    return this.supervisor;
  }

  describe(): ToolServer {
    const { id, name, origin, launch } = this.spec;
    const { status, reason, tools } = this.state;
    return {
      id,
      name,
      origin,
      remoteHost: 'url' in launch ? new URL(launch.url).host : null,
      status,
      statusReason: reason,
      tools: [...tools.values()].map(toolDefinitionOf),
    };
  }

  /** Waits for a start in progress, and throws `unreachable` if it is down. */
  async listTools(): Promise<Tool[]> {
    await this.supervisor.ready();
    return [...this.state.tools.values()];
  }

  /**
   * Throws the server's own refusal as a ProtocolError, `unreachable` for a call that was never
   * sent, `dropped` for one that may have run, and `stopped` when the signal aborts.
   */
  async call(call: ToolCall, options: CallOptions): Promise<CallToolResult> {
    if (this.openCalls >= MOST_OPEN_CALLS) {
      throw new Fault(
        'unreachable',
        `${this.spec.name} has ${MOST_OPEN_CALLS} calls open already.`,
      );
    }
    this.openCalls++;
    try {
      if (!this.supervisor.client) await this.supervisor.ready();
      const sendCall = () => this.send(call, options, true);
      const isQueued =
        this.spec.launch.type === 'stdio' && isLocalWrite(this.state.tools.get(call.name));
      return await (isQueued ? this.writeQueue.enqueueCall(sendCall, options.signal) : sendCall());
    } finally {
      if (--this.openCalls === 0) this.onIdle?.();
      // A caller who gave up may have been waiting on a server that hangs.
      if (options.signal.aborted) this.checkIfIdle();
    }
  }

  /** Stops it once its open calls have ended. */
  async retire(): Promise<void> {
    if (this.openCalls > 0) await new Promise<void>((resolve) => (this.onIdle = resolve));
    await this.stop();
  }

  stop(): Promise<void> {
    clearInterval(this.checks);
    return this.supervisor.stop();
  }

  /** A server that works on one thing at a time is silent during a call without having hung. */
  private checkIfIdle(): void {
    if (this.openCalls === 0) void this.supervisor.check();
  }

  private async send(
    call: ToolCall,
    options: CallOptions,
    first: boolean,
  ): Promise<CallToolResult> {
    const client = this.supervisor.client ?? (await this.supervisor.ready());
    const tool = this.state.tools.get(call.name);
    if (!tool) {
      throw new ProtocolError(ProtocolErrorCode.InvalidParams, `There is no tool ${call.name}.`);
    }
    const inSession = client.transport?.sessionId !== undefined;
    try {
      return await client.callTool(
        { name: call.name, arguments: call.arguments },
        {
          signal: options.signal,
          onprogress: options.onprogress,
          timeout: CALL_TIME_LIMIT_MS,
          // With no output schema the result is passed on unchecked: that is for whoever uses it.
          toolDefinition: { name: tool.name, inputSchema: tool.inputSchema },
        },
      );
    } catch (error) {
      if (options.signal.aborted) throw new Fault('stopped');
      if (!first || !inSession || !SESSION_REFUSED.has(httpStatusOf(error))) {
        throw this.failureOf(error, client);
      }
      this.supervisor.replace(client, error);
      return this.send(call, options, false);
    }
  }

  private failureOf(error: unknown, client: Client): Error {
    const { name, secrets } = this.spec;
    if (error instanceof ProtocolError) {
      return new ProtocolError(error.code, redact(error.message, secrets), error.data);
    }
    if (client === this.supervisor.client) void this.supervisor.check();
    const status = httpStatusOf(error);
    return status >= 400 && status < 500
      ? new Fault('unreachable', `The tool server ${name} refused the call with HTTP ${status}.`)
      : new Fault(
          'dropped',
          `The tool server ${name} gave no usable answer. The call may have run.`,
        );
  }
}
