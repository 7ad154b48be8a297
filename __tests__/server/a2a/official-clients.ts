import { randomUUID } from 'node:crypto';

import { SendMessageRequest, StreamResponse, Task } from '@a2a-js/sdk';
import * as currentSdk from '@a2a-js/sdk/client';
import * as legacySdk from 'a2a-sdk-0.3/client';

import { fetchWithToken } from '../../support/fetch-with-token';
import type { RealServer } from '../../support/real-server';

interface SendOptions {
  contextId?: string;
  blocking?: boolean;
  signal?: AbortSignal;
}

/** A task or stream event, in a form that is the same for both protocol versions. */
interface TaskView {
  taskId: string;
  contextId: string;
  /** Lower case, such as `completed`. Undefined for an artifact update. */
  state?: string;
  statusText: string;
  artifactText: string;
}

function joinText(parts: any[] = []): string {
  return parts.map(({ text }) => text).join('');
}

function toTaskView({ id, taskId, contextId, status, artifact, artifacts }: any): TaskView {
  return {
    taskId: id ?? taskId,
    contextId,
    state: status?.state.replace('TASK_STATE_', '').toLowerCase(),
    statusText: joinText(status?.message?.parts),
    artifactText: joinText((artifacts ?? [artifact]).flatMap((item: any) => item?.parts ?? [])),
  };
}

async function* mapStream<Event>(
  stream: AsyncIterable<Event>,
  convert: (event: Event) => TaskView,
) {
  for await (const event of stream) yield convert(event);
}

export async function connectCurrentClient(server: RealServer, agentId: string) {
  const fetchImpl = fetchWithToken(server.token);
  const client = await new currentSdk.ClientFactory({
    transports: [new currentSdk.JsonRpcTransportFactory({ fetchImpl })],
    cardResolver: new currentSdk.DefaultAgentCardResolver({ fetchImpl }),
  }).createFromUrl(`${server.client.agentUrl(agentId)}/`);

  const createRequest = (text: string, { contextId, blocking = true }: SendOptions) =>
    SendMessageRequest.fromJSON({
      message: { messageId: randomUUID(), contextId, role: 'ROLE_USER', parts: [{ text }] },
      configuration: { returnImmediately: !blocking },
    });
  const convertTask = (task: unknown) => toTaskView(Task.toJSON(task as Task));
  const convertEvent = (event: StreamResponse) =>
    toTaskView(Object.values(StreamResponse.toJSON(event) as object)[0]);
  return {
    getCard: (): Promise<object> => client.getAgentCard(),
    sendMessage: (text: string, options: SendOptions = {}) =>
      client.sendMessage(createRequest(text, options)).then(convertTask),
    streamMessage: (text: string, options: SendOptions = {}) =>
      mapStream(client.sendMessageStream(createRequest(text, options), options), convertEvent),
    resubscribeTask: (id: string) =>
      mapStream(client.resubscribeTask({ tenant: '', id }), convertEvent),
    getTask: (id: string) => client.getTask({ tenant: '', id }).then(convertTask),
    cancelTask: (id: string) =>
      client.cancelTask({ tenant: '', id, metadata: undefined }).then(convertTask),
  };
}

export type A2aTestClient = Awaited<ReturnType<typeof connectCurrentClient>>;

async function connectLegacyClient(server: RealServer, agentId: string): Promise<A2aTestClient> {
  const fetchImpl = fetchWithToken(server.token);
  const client = await new legacySdk.ClientFactory({
    transports: [new legacySdk.JsonRpcTransportFactory({ fetchImpl })],
    cardResolver: new legacySdk.DefaultAgentCardResolver({ fetchImpl }),
  }).createFromUrl(`${server.client.agentUrl(agentId)}/`);

  const createRequest = (
    text: string,
    { contextId, blocking = true }: SendOptions,
  ): Parameters<typeof client.sendMessage>[0] => ({
    message: {
      kind: 'message',
      messageId: randomUUID(),
      contextId,
      role: 'user',
      parts: [{ kind: 'text', text }],
    },
    configuration: { blocking },
  });
  return {
    getCard: () => client.getAgentCard(),
    sendMessage: (text, options = {}) =>
      client.sendMessage(createRequest(text, options)).then(toTaskView),
    streamMessage: (text, options = {}) =>
      mapStream(client.sendMessageStream(createRequest(text, options), options), toTaskView),
    resubscribeTask: (id) => mapStream(client.resubscribeTask({ id }), toTaskView),
    getTask: (id) => client.getTask({ id }).then(toTaskView),
    cancelTask: (id) => client.cancelTask({ id }).then(toTaskView),
  };
}

/** The unmodified official clients. Each gets the token through its `fetchImpl` option. */
export const OFFICIAL_CLIENTS = [
  { clientVersion: '1.x', connectClient: connectCurrentClient },
  { clientVersion: '0.3', connectClient: connectLegacyClient },
];

export async function collectEvents(stream: AsyncIterable<TaskView>) {
  const events: TaskView[] = [];
  for await (const event of stream) events.push(event);
  return events;
}

/** Reads `stream` to its end, and returns its last state and its concatenated artifact text. */
export async function readOutcome(stream: AsyncIterable<TaskView>) {
  const events = await collectEvents(stream);
  return {
    state: events.at(-1)?.state,
    artifactText: events.map(({ artifactText }) => artifactText).join(''),
  };
}

/** Reads only the first event of `stream`, and leaves the stream open. */
export async function readFirstEvent(stream: AsyncGenerator<TaskView>): Promise<TaskView> {
  return (await stream.next()).value;
}
