import {
  CancelTaskRequest,
  GetTaskRequest,
  SendMessageRequest,
  TaskState,
  type Task,
} from '@a2a-js/sdk';
import {
  ClientFactory,
  DefaultAgentCardResolver,
  JsonRpcTransportFactory,
} from '@a2a-js/sdk/client';
import { connectA2a, connectMcp } from '@consort/engine/participants';
import { answerOf, applyEvent, createMessage, outputText } from '@consort/engine/transcript';
import { expect, onTestFinished, test } from 'vitest';

import { fetchWithToken } from '../../support/fetch-with-token';
import { pollValue } from '../../support/poll';
import type { Subject } from './subjects';

const { signal } = new AbortController();

export function defineMcpContract(getSubject: () => Subject) {
  function openConnection() {
    const { client, token } = getSubject();
    const connection = connectMcp({ url: client.toolServerUrl('everything'), token, fetch });
    onTestFinished(() => connection.close());
    return connection;
  }

  test('lists the same tools as the API does', async () => {
    const listed = (await getSubject().client.toolServers()).find(({ id }) => id === 'everything');
    expect(listed).toMatchObject({ origin: 'file', status: 'online', remoteHost: null });
    expect(await openConnection().listTools()).toEqual(listed?.tools);
  });

  test('calls a tool, and gives bad arguments back as an error result', async () => {
    const connection = openConnection();
    const context = { signal, onProgress() {} };
    expect(await connection.callTool('echo', { message: '世界 🌱' }, context)).toEqual({
      output: [{ type: 'text', text: 'Echo: 世界 🌱' }],
      isError: false,
    });
    expect(await connection.callTool('echo', { message: 1 }, context)).toMatchObject({
      isError: true,
    });
  });
}

export function defineA2aContract(getSubject: () => Subject) {
  async function sendDelegation(contextId?: string) {
    const { client, token, workingAgent } = getSubject();
    const states: string[] = [];
    let streamed = createMessage({ id: 'reply', ownerId: 'chat', role: 'agent', createdAt: 0 });
    const reply = await connectA2a({ url: client.agentUrl(workingAgent), token, fetch }).send(
      { text: 'Have a look around.', contextId },
      {
        signal,
        onStatus: ({ state }) => states.push(state),
        onEvent: (_key, event) => (streamed = applyEvent(streamed, event)),
      },
    );
    return { reply, states, streamed };
  }

  test('an agent streams its status, its own step and its answer, and keeps its context', async () => {
    const { reply, states, streamed } = await sendDelegation();
    expect(states).toContain('working');
    expect(streamed.steps).toContainEqual(
      expect.objectContaining({ type: 'tool_call', status: 'ok' }),
    );
    expect(reply).toMatchObject({ state: 'completed', contextId: expect.any(String) });
    expect(outputText(reply.output)).toBe(answerOf(streamed));

    const next = (await sendDelegation(reply.contextId)).reply;
    expect(next.contextId).toBe(reply.contextId);
    expect(next.taskId).not.toBe(reply.taskId);
  });

  test('the official client finds an agent by its card, polls its task and cancels it', async () => {
    const { client, token, hangingAgent } = getSubject();
    const fetchImpl = fetchWithToken(token);
    const agent = await new ClientFactory({
      transports: [new JsonRpcTransportFactory({ fetchImpl })],
      cardResolver: new DefaultAgentCardResolver({ fetchImpl }),
    }).createFromUrl(`${client.agentUrl(hangingAgent)}/`);
    const { id } = (await agent.sendMessage(
      SendMessageRequest.fromJSON({
        message: { messageId: 'first', role: 'ROLE_USER', parts: [{ text: 'Begin.' }] },
        configuration: { returnImmediately: true },
      }),
    )) as Task;
    const getState = async () =>
      (await agent.getTask(GetTaskRequest.fromJSON({ id }))).status?.state;

    await pollValue(getState).toBe(TaskState.TASK_STATE_WORKING);
    await pollValue(() => client.agent(hangingAgent)).toMatchObject({ status: 'busy' });
    await agent.cancelTask(CancelTaskRequest.fromJSON({ id }));
    await pollValue(getState).toBe(TaskState.TASK_STATE_CANCELED);
    await pollValue(() => client.agent(hangingAgent)).toMatchObject({ status: 'online' });
  });
}
