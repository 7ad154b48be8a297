import { eventsFromMetadata, eventsToMetadata } from '@consort/engine/participants';
import {
  DefaultRequestHandler,
  InMemoryTaskStore,
  JsonRpcTransportHandler,
} from 'a2a-sdk-0.3/server';
import { describe, expect, test } from 'vitest';

import {
  createStatusUpdate,
  createTask,
  startRawAgent,
  startStreamingAgent,
} from '../../support/a2a-agent';
import { createTextOutput } from '../../support/conducting';
import { startDelegation } from './delegation';

const FOREIGN_URL = 'https://elsewhere.example/a2a';

const createAgentMessage = (text, ...parts) => ({
  messageId: text,
  role: 'ROLE_AGENT',
  parts: [{ text }, ...parts],
});
const createArtifact = (...texts) => ({ artifactId: 'a', parts: texts.map((text) => ({ text })) });
const createArtifactUpdate = (text, append) => ({
  artifactUpdate: { taskId: 't', artifact: createArtifact(text), append },
});
const runDelegation = async (endpoint) => (await startDelegation(await endpoint).done).steps[0];

test.each([true, false])(
  'an agent on protocol 0.3 (streaming: %s) asks and answers, at the saved address only',
  async (streaming) => {
    const modes = { defaultInputModes: ['text'], defaultOutputModes: ['text'] };
    const card = {
      name: 'Critic',
      description: '',
      version: '1',
      protocolVersion: '0.3.0',
      url: FOREIGN_URL,
      capabilities: { streaming },
      skills: [],
      ...modes,
    };
    const handler = new DefaultRequestHandler(card, new InMemoryTaskStore(), {
      cancelTask: () => Promise.resolve(),
      async execute({ taskId, contextId, task, userMessage }, bus) {
        bus.publish(
          task ?? {
            kind: 'task',
            id: taskId,
            contextId,
            status: { state: 'submitted' },
            history: [userMessage],
          },
        );
        await new Promise((resolve) => setImmediate(resolve));
        const [state, text] = task
          ? (['completed', 'Fine'] as const)
          : (['input-required', 'Which?'] as const);
        const message: any = {
          kind: 'message',
          messageId: text,
          role: 'agent',
          parts: [{ kind: 'text', text }],
        };
        bus.publish({
          kind: 'status-update',
          taskId,
          contextId,
          status: { state, message },
          final: true,
        });
        bus.finished();
      },
    });
    const endpoint = await startRawAgent(card, (request) =>
      new JsonRpcTransportHandler(handler).handle(request),
    );
    expect((await startDelegation(endpoint, ['Check', 'The top one']).done).steps).toMatchObject([
      { output: createTextOutput('Which?'), thread: { state: 'input_required' } },
      {
        output: createTextOutput('Fine'),
        thread: { state: 'completed', messages: [{ content: 'Fine' }] },
      },
    ]);
  },
);

test('a plain message with no task is the whole answer', async () => {
  const step = await runDelegation(
    startStreamingAgent({
      results: [{ message: { ...createAgentMessage('Fine', { data: [9] }), contextId: 'c' } }],
    }),
  );
  const data = { type: 'data', data: [9] };
  expect(step).toMatchObject({
    output: [...createTextOutput('Fine'), data],
    thread: {
      state: 'completed',
      contextId: 'c',
      messages: [{ content: 'Fine', steps: [{ output: [data] }] }],
    },
  });
});

test('an artifact that is sent anew replaces its draft', async () => {
  const step = await runDelegation(
    startStreamingAgent({
      results: [
        { task: createTask('WORKING') },
        createArtifactUpdate('Draft', false),
        createArtifactUpdate('Fin', false),
        createArtifactUpdate('al', true),
        createStatusUpdate('COMPLETED'),
      ],
    }),
  );
  expect(step).toMatchObject({
    output: createTextOutput('Final'),
    thread: { messages: [{ content: 'Final' }] },
  });
});

test('an answer given both as an artifact and as the last message shows once', async () => {
  const step = await runDelegation(
    startStreamingAgent({
      results: [
        { task: createTask('WORKING') },
        createArtifactUpdate('Fine', false),
        createStatusUpdate('COMPLETED', createAgentMessage('Fine')),
      ],
    }),
  );
  expect(step).toMatchObject({
    output: createTextOutput('Fine'),
    thread: { messages: [{ content: 'Fine' }] },
  });
});

test('a flood of messages under one id is capped, and the last is still the answer', async () => {
  const createUpdate = (state, text) =>
    createStatusUpdate(state, { ...createAgentMessage(text), messageId: 'same' });
  const flood = Array.from({ length: 300 }, (_, index) => createUpdate('WORKING', `Page ${index}`));
  const step = await runDelegation(
    startStreamingAgent({
      results: [{ task: createTask('WORKING') }, ...flood, createUpdate('COMPLETED', 'Fine')],
    }),
  );
  expect(step.thread?.messages).toHaveLength(200);
  expect(step.output).toEqual(createTextOutput('Fine'));
});

test('a flood of artifacts is capped in the sub-thread and whole in the result', async () => {
  const updates = Array.from({ length: 300 }, (_, index) => ({
    artifactUpdate: {
      taskId: 't',
      artifact: { ...createArtifact('word'), artifactId: `a${index}` },
    },
  }));
  const step = await runDelegation(
    startStreamingAgent({ results: [...updates, createStatusUpdate('COMPLETED')] }),
  );
  expect(step.thread?.messages).toHaveLength(200);
  expect(step.output).toHaveLength(300);
});

test('a task whose stream ends early is polled to its end', async () => {
  const finished = createTask('COMPLETED', { artifacts: [createArtifact('Fi', 'ne')] });
  const step = await runDelegation(
    startStreamingAgent({
      results: [{ task: createTask('WORKING') }, createArtifactUpdate('Fi', false)],
      snapshots: [createTask('WORKING'), finished],
    }),
  );
  expect(step).toMatchObject({
    output: createTextOutput('Fine'),
    thread: { messages: [{ content: 'Fine' }] },
  });
});

test.each(['REJECTED', 'AUTH_REQUIRED', 'CANCELED'])(
  'a task that ends as %s fails its step with the reason',
  async (state) => {
    const step = await runDelegation(
      startStreamingAgent({
        results: [
          { task: createTask('WORKING') },
          createStatusUpdate(state, createAgentMessage('Not today')),
        ],
      }),
    );
    expect(step).toMatchObject({ failure: 'error', output: createTextOutput('Not today') });
  },
);

test('a rate-limited poll is tried again', async () => {
  const snapshots = [new Response(null, { status: 429 }), createTask('COMPLETED')];
  const step = await runDelegation(
    startStreamingAgent({ results: [{ task: createTask('WORKING') }], snapshots }),
  );
  expect(step.status).toBe('ok');
});

describe('a JSON-RPC error after the first event', () => {
  const results = [{ task: createTask('WORKING') }, { error: { code: -32602, message: 'No ink' } }];

  test('fails the step with its message', async () => {
    const step = await runDelegation(startStreamingAgent({ results }));
    expect(step).toMatchObject({ failure: 'error', output: createTextOutput('No ink') });
  });

  test('does not cause the answer to a question to be sent again', async () => {
    const agent = await startStreamingAgent({ results });
    const agentContexts = { critic: { contextId: 'c', taskId: 't' } };
    await startDelegation(agent, ['The top one'], { agentContexts }).done;
    expect(agent.traffic.filter(({ method }) => method === 'POST')).toHaveLength(1);
  });
});

describe("an agent's own events", () => {
  const text = { type: 'text', text: 'Hi' } as const;
  const wrapInThread = (event) => ({ type: 'thread-event', stepId: 's', messageId: 'm', event });
  const createNestedEvent = (levels) => Array.from({ length: levels }).reduce(wrapInThread, text);
  const roundTripEvents = (...events) => eventsFromMetadata(eventsToMetadata(events));

  test('are told from other metadata, and those that are invalid or too deep are left out', () => {
    expect(eventsFromMetadata({ other: [] })).toBeUndefined();
    expect(
      roundTripEvents(
        text,
        { type: 'text' },
        null,
        createNestedEvent(5),
        createNestedEvent(6),
        createNestedEvent(50_000),
      ),
    ).toEqual([text, createNestedEvent(5)]);
  });

  test('cannot ask for approval at any depth', () => {
    const position = { id: 's', ownerId: 'm', seq: 0, round: 0, startedAt: 0, endedAt: null };
    const step = {
      ...position,
      type: 'tool_call',
      targetId: 't',
      input: {},
      output: null,
      status: 'running',
    };
    const createStepStart = (fields) => ({ type: 'step-start', step: { ...step, ...fields } });
    const asking = createStepStart({
      awaitingApproval: true,
      thread: { state: 'working', messages: [] },
    });
    expect(roundTripEvents(asking, wrapInThread(asking))).toEqual([
      createStepStart({}),
      wrapInThread(createStepStart({})),
    ]);
  });
});
