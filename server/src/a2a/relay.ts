import type { StreamResponse } from '@a2a-js/sdk';
import type { Client } from '@a2a-js/sdk/client';
import { A2AError } from '@a2a-js/sdk/errors';
import { Fault, faultRecordOf } from '@consort/engine/core';
import { redact } from '@consort/engine/net';
import { HTTPException } from 'hono/http-exception';

import type { AgentDirectory, RemoteAgent } from '../agents';
import { connectRemoteAgent, describeContactFailure } from '../remote';
import type { AgentService } from './handler';

/** Counts the relays that a request has passed, so that agents which point at each other stop. */
export const DEPTH_HEADER = 'consort-depth';
const DEPTH_LIMIT = 4;

/** Never the agent's own 401, which the app would take to be about this server's token. */
const createUnavailableError = (message: string) => new HTTPException(503, { message });

interface Caller {
  depth: number;
  signal: AbortSignal;
}

/**
 * Passes each call on with the agent's stored token, in the version that the agent speaks. Tasks
 * keep the agent's own ids and nothing is kept here, so any replica can serve the next call.
 */
export function createRelayService(
  agents: AgentDirectory,
  agent: RemoteAgent,
  { depth, signal }: Caller,
): AgentService {
  const options = { signal, serviceParameters: { [DEPTH_HEADER]: String(depth + 1) } };

  async function reportFailure(error: unknown): Promise<string> {
    if (!signal.aborted) await agents.reportContact(agent.id, error);
    return redact(`${agent.name}: ${describeContactFailure(error)}`, [agent.token]);
  }

  async function openClient(): Promise<Client> {
    if (depth >= DEPTH_LIMIT)
      throw new A2AError(
        `Agents may pass a request on at most ${DEPTH_LIMIT} times. These point at each other.`,
      );
    try {
      return await connectRemoteAgent(agent).client(signal);
    } catch (error) {
      throw createUnavailableError(await reportFailure(error));
    }
  }

  /**
   * Rethrows an A2A error with its code, but not its free-form `data`, which could quote the token.
   * Any other error becomes `dropped`, because the agent may have received the request.
   */
  async function rethrowError(thrown: unknown): Promise<never> {
    const error =
      thrown instanceof Error && thrown.cause instanceof A2AError ? thrown.cause : thrown;
    if (error instanceof A2AError)
      throw Object.assign(error, {
        message: redact(error.message, [agent.token]),
        data: undefined,
      });
    const message = await reportFailure(error);
    throw faultRecordOf(error).code === 'unauthorized'
      ? createUnavailableError(message)
      : new Fault('dropped', message);
  }

  async function relayCall<Result>(call: (client: Client) => Promise<Result>): Promise<Result> {
    const result = await call(await openClient()).catch(rethrowError);
    await agents.reportContact(agent.id);
    return result;
  }

  async function* relayStream(call: (client: Client) => AsyncIterable<StreamResponse>) {
    const client = await openClient();
    const markIdle = agents.markBusy(agent.id);
    try {
      yield* call(client);
      await agents.reportContact(agent.id);
    } catch (error) {
      await rethrowError(error);
    } finally {
      markIdle();
    }
  }

  return {
    sendMessage: (request) =>
      relayCall((client) =>
        client.sendMessage(request, options).finally(agents.markBusy(agent.id)),
      ),
    sendMessageStream: (request) =>
      relayStream((client) => client.sendMessageStream(request, options)),
    resubscribe: (request) => relayStream((client) => client.resubscribeTask(request, options)),
    getTask: (request) => relayCall((client) => client.getTask(request, options)),
    listTasks: (request) => relayCall((client) => client.listTasks(request, options)),
    cancelTask: (request) => relayCall((client) => client.cancelTask(request, options)),
  };
}
