import { isCall } from '@consort/engine/transcript';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { installBundle, pollValue } from '../../support/poll';
import type { RealServer } from '../../support/real-server';
import {
  addClerkAgent,
  CLERK_AGENT,
  createRunFixture,
  type RunFixture,
} from '../../support/run-fixture';
import { createStdioEntry } from '../../support/tool-servers';
import { delegateFromApp } from './engine-client';
import {
  collectEvents,
  connectCurrentClient,
  OFFICIAL_CLIENTS,
  readFirstEvent,
  readOutcome,
  type A2aTestClient,
} from './official-clients';

const COMPLETED = { state: 'completed', artifactText: 'Entered.' };

let fixture: RunFixture;
let server: RealServer;
let otherReplica: RealServer;
let agentId: string;

beforeAll(async () => {
  fixture = await createRunFixture();
  await fixture.addMcpServers({ stdio: createStdioEntry() });
  [server, otherReplica] = await Promise.all([fixture.site.start(), fixture.site.start()]);
  agentId = await addClerkAgent(server);
});
afterEach(() => fixture.reset());
afterAll(() => fixture.close());

/** Scripts the agent's model to append the line `tea` and then answer `Entered.`. */
function scriptToolCall() {
  fixture.provider.script({ calls: [{ tool: 'append', args: { line: 'tea' } }] }, 'Entered.');
}

/** Starts a streamed task and waits until its tool call is paused. */
async function startPausedTask(client: A2aTestClient, signal?: AbortSignal) {
  scriptToolCall();
  fixture.breakpoints.set('tea');
  const stream = client.streamMessage('Enter tea.', { signal });
  const task = await readFirstEvent(stream);
  await pollValue(fixture.breakpoints.getHits).toEqual(['tea']);
  return { ...task, stream };
}

const getLastPrompt = () => fixture.provider.requests.at(-1)!.messages.map(({ text }) => text);

describe.each(OFFICIAL_CLIENTS)('the official $clientVersion client', ({ connectClient }) => {
  let client: A2aTestClient;
  let otherClient: A2aTestClient;
  beforeAll(async () => {
    client = await connectClient(server, agentId);
    otherClient = await connectClient(otherReplica, agentId);
  });

  it('reads the agent card', async () => {
    expect(await client.getCard()).toMatchObject({
      name: 'Clerk',
      description: 'Keeps the ledger.',
      capabilities: { streaming: true },
      skills: [{ name: 'Clerk' }],
    });
  });

  it('sends a message and gets the completed task', async () => {
    scriptToolCall();
    expect(await client.sendMessage('Enter tea.')).toMatchObject(COMPLETED);
  });

  it('streams the progress, then the answer, then the final state', async () => {
    scriptToolCall();
    const events = await collectEvents(client.streamMessage('Enter tea.'));
    expect(events.map(({ statusText }) => statusText)).toContain('Using append');
    expect(events.slice(-2)).toMatchObject([{ artifactText: 'Entered.' }, { state: 'completed' }]);
  });

  it('polls a non-blocking task on another replica', async () => {
    scriptToolCall();
    fixture.breakpoints.set('tea');
    const { taskId } = await client.sendMessage('Enter tea.', { blocking: false });
    await pollValue(() => otherClient.getTask(taskId)).toMatchObject({ state: 'working' });
    fixture.breakpoints.releaseAll();
    await pollValue(() => otherClient.getTask(taskId)).toMatchObject(COMPLETED);
  });

  it.each(['the same', 'another'])(
    'resubscribes on %s replica after a disconnect',
    async (replica) => {
      const connection = new AbortController();
      const { taskId } = await startPausedTask(client, connection.signal);
      connection.abort();

      const stream = (replica === 'another' ? otherClient : client).resubscribeTask(taskId);
      expect(await readFirstEvent(stream)).toMatchObject({ taskId, state: 'working' });
      fixture.breakpoints.releaseAll();
      expect(await readOutcome(stream)).toEqual(COMPLETED);
      expect(fixture.getLines('append')).toEqual(['tea']);
    },
  );

  it('cancels a task, its stream and its tool call from another replica', async () => {
    const { taskId, stream } = await startPausedTask(client);
    expect((await otherClient.cancelTask(taskId)).state).toBe('canceled');
    expect((await readOutcome(stream)).state).toBe('canceled');
    await pollValue(() => fixture.upstream.toolCalls).toMatchObject([{ cancelled: true }]);
  });

  it('cannot cancel a completed task', async () => {
    fixture.provider.script('Entered.');
    const { taskId } = await client.sendMessage('Enter tea.');
    await expect(client.cancelTask(taskId)).rejects.toThrow(/already ended|cannot be canceled/);
  });

  it('is told that an unknown task is not found', async () => {
    await expect(client.getTask('unknown')).rejects.toThrow(/not found/i);
  });

  it('keeps the context across turns and replicas', async () => {
    fixture.provider.script('Noted.', 'It is 4.');
    const { contextId } = await client.sendMessage('Tea is 4.');
    await otherClient.sendMessage('What is tea?', { contextId });
    expect(getLastPrompt()).toEqual(['Tea is 4.', 'Noted.', 'What is tea?']);
  });
});

describe('a hosted agent', () => {
  let client: A2aTestClient;
  beforeAll(async () => {
    client = await connectCurrentClient(server, agentId);
  });

  it("sends its own steps to the app's client as a sub-thread", async () => {
    scriptToolCall();
    const { reply, message } = await delegateFromApp(server, agentId, 'Enter tea.');
    expect(reply).toMatchObject({ state: 'completed', output: [{ text: 'Entered.' }] });
    expect(message).toMatchObject({ content: 'Entered.', status: 'done' });
    expect(message.steps.filter(isCall)).toMatchObject([
      { name: 'append', input: { line: 'tea' }, output: [{ text: 'Got tea' }], status: 'ok' },
    ]);
  });

  it("truncates a tool result that exceeds the client's event size limit", async () => {
    const { id } = await server.client.addAgent({
      ...CLERK_AGENT,
      tools: ['stdio/return_megabytes'],
    });
    fixture.provider.script({ calls: [{ tool: 'return_megabytes', args: { count: 5 } }] }, 'Read.');
    const { message } = await delegateFromApp(server, id, 'Read the file.');
    expect(message).toMatchObject({ content: 'Read.', status: 'done' });
    expect(message.steps.filter(isCall)).toMatchObject([
      { status: 'ok', output: [{ text: expect.stringContaining('too large to send') }] },
    ]);
  });

  it('sends a late subscriber the same updates as the first stream', async () => {
    fixture.provider.script({ calls: [{ tool: 'append', args: { line: 'milk' } }] });
    const { taskId, stream } = await startPausedTask(client);
    const lateStream = client.resubscribeTask(taskId);
    await readFirstEvent(lateStream);
    fixture.breakpoints.releaseAll();
    const [events, lateEvents] = await Promise.all([
      collectEvents(stream),
      collectEvents(lateStream),
    ]);
    expect(lateEvents).toEqual(events);
  });

  it('keeps a stream open when another one of the same task closes', async () => {
    const connection = new AbortController();
    const { taskId } = await startPausedTask(client, connection.signal);
    const stream = client.resubscribeTask(taskId);
    await readFirstEvent(stream);
    connection.abort();
    fixture.breakpoints.releaseAll();
    expect(await readOutcome(stream)).toEqual(COMPLETED);
  });

  it('shares nothing between contexts', async () => {
    fixture.provider.script('Noted.', 'I do not know.');
    await client.sendMessage('Tea is 4.');
    await client.sendMessage('What is tea?');
    expect(getLastPrompt()).toEqual(['What is tea?']);
  });

  it('continues a context whose last turn was cancelled in a tool call', async () => {
    const { taskId, contextId, stream } = await startPausedTask(client);
    await client.cancelTask(taskId);
    await readOutcome(stream);
    expect(await client.sendMessage('Skip that.', { contextId })).toMatchObject(COMPLETED);
  });

  it('is busy on every replica while it works', async () => {
    const getStatus = async () => (await otherReplica.client.agent(agentId)).status;
    const { stream } = await startPausedTask(client);
    await pollValue(getStatus).toBe('busy');
    fixture.breakpoints.releaseAll();
    await readOutcome(stream);
    await pollValue(getStatus).toBe('online');
  });

  it('finishes the tasks of 20 clients that disconnect in mid-stream', async () => {
    const lines = Array.from({ length: 20 }, (_, index) => `line-${index}`);
    const connections = lines.map(() => new AbortController());
    fixture.breakpoints.set(...lines);
    const tasks = await Promise.all(
      connections.map(({ signal }, index) =>
        readFirstEvent(client.streamMessage(lines[index]!, { signal })),
      ),
    );
    await pollValue(fixture.breakpoints.getHits).toHaveLength(lines.length);
    for (const connection of connections) connection.abort();
    fixture.breakpoints.releaseAll();

    for (const { taskId } of tasks)
      await pollValue(() => client.getTask(taskId)).toMatchObject({ state: 'completed' });
    expect(server.output()).not.toContain('"level":"error"');
  });

  it("fails its task with the provider's message", async () => {
    fixture.provider.script({ text: 'First', error: 'capacity reached' });
    expect(await client.sendMessage('Enter tea.')).toMatchObject({
      state: 'failed',
      statusText: expect.stringContaining('capacity reached'),
    });
  });

  it('names the model key that it lacks', async () => {
    const model = { provider: 'openai', modelId: 'gpt-5' };
    const { id } = await server.client.addAgent({ ...CLERK_AGENT, model });
    expect((await delegateFromApp(server, id, 'Hello')).reply).toMatchObject({
      state: 'failed',
      output: [{ text: expect.stringContaining('OPENAI_API_KEY') }],
    });
  });

  it("does not serve another agent's task", async () => {
    fixture.provider.script('Entered.');
    const { taskId } = await client.sendMessage('Enter tea.');
    const otherAgent = await connectCurrentClient(server, await addClerkAgent(server));
    await expect(otherAgent.getTask(taskId)).rejects.toThrow(/not found/i);
  });

  it("gets a skill's text only after it asks for it", async () => {
    await fixture.site.write({
      'catalog/baker/plugin.json': { name: 'baker', version: '1.0.0' },
      'catalog/baker/agents/baker.md': '---\nname: Baker\ndescription: Bakes.\n---\nYou bake.',
      'catalog/baker/skills/rye/SKILL.md':
        '---\nname: rye\ndescription: For rye bread.\n---\nProof for 14 hours.',
    });
    const { bundles } = await server.client.catalog();
    const bundleId = bundles.find(({ name }) => name === 'Baker')!.id;
    const { id } = await installBundle(server.client, bundleId);

    fixture.provider.script({ calls: [{ tool: 'read_skill', args: { name: 'rye' } }] }, 'Done.');
    await delegateFromApp(otherReplica, id, 'Bake rye.');
    const [first, second] = fixture.provider.requests.map(({ body }) => JSON.stringify(body));
    expect(first).toContain('For rye bread.');
    expect(first).not.toContain('Proof for 14 hours.');
    expect(second).toContain('Proof for 14 hours.');
  });
});
