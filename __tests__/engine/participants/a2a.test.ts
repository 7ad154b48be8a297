import { agentContextsAfter } from '@consort/engine/conductor';
import { describe, expect, onTestFinished, test } from 'vitest';

import { hang, startCompanionStandIn } from '../../../dev/stand-ins/companion';
import { hold } from '../../../dev/stand-ins/provider';
import { createTextOutput, getCallResults, waitUntil } from '../../support/conducting';
import { startDelegation } from './delegation';

async function startAgent(handler, streaming = true) {
  const companion = await startCompanionStandIn();
  companion.addAgent({ id: 'critic', handler, streaming });
  onTestFinished(() => companion.close());
  return { companion, endpoint: { url: `${companion.url}/a2a/critic`, token: companion.token } };
}

const getThread = (turn) => turn.getReply().steps[0]?.thread;
const sayAndHang = ({ say, signal }) => say('So far') ?? hang(signal);

describe.each([
  ['streams', true],
  ['is polled', false],
])('an agent that %s', (_kind, streaming) => {
  test('shows its words as they come, and returns text, data and files', async () => {
    const seen = hold();
    const files = [
      { name: 'a.bin', mediaType: 'application/octet-stream', base64: 'AAEC/w==' },
      { name: 'b.png', mediaType: 'image/png', uri: 'https://pictures.example/b.png' },
    ];
    const { endpoint } = await startAgent(async ({ status, say }) => {
      status('Reading');
      say('It is ri');
      await seen.released;
      return { text: 'ght so.', data: { score: 9 }, files };
    }, streaming);
    const turn = startDelegation(endpoint);
    const messages = [{ content: 'Reading' }, { content: 'It is ri', status: 'streaming' }];
    await waitUntil(() =>
      expect(getThread(turn)).toMatchObject({ state: 'working', statusText: 'Reading', messages }),
    );
    seen.release();

    const [step] = (await turn.done).steps;
    expect(step.thread).toMatchObject({
      state: 'completed',
      messages: [{}, { content: 'It is right so.', parentStepId: step.id }],
    });
    expect(step.output).toEqual([
      ...createTextOutput('It is right so.'),
      { type: 'data', data: { score: 9 } },
      ...files.map((file) => ({ type: 'file', ...file })),
    ]);
  });

  test('has its question answered in the same task, and a later turn in the same context', async () => {
    const { endpoint, companion } = await startAgent(
      ({ text }) => (text === 'Check' ? { question: 'Which shelf?' } : `Checked ${text}`),
      streaming,
    );
    const turn = startDelegation(endpoint, ['Check', 'the top one']);
    const reply = await turn.done;
    expect(reply.steps).toMatchObject([
      {
        status: 'ok',
        output: createTextOutput('Which shelf?'),
        thread: { state: 'input_required' },
      },
      {
        output: createTextOutput('Checked the top one'),
        thread: { messages: [{ content: 'Checked the top one' }] },
      },
    ]);
    expect(getCallResults(turn.provider.requests[1])[0].text).toMatch(
      /needs an answer.*\nWhich shelf\?/,
    );

    await startDelegation(endpoint, ['again'], { agentContexts: agentContextsAfter({}, reply) })
      .done;
    const [asked, answered, later] = companion.delegations;
    expect(answered.taskId).toBe(asked.taskId);
    expect(later.contextId).toBe(asked.contextId);
    expect(later.taskId).not.toBe(asked.taskId);
  });

  test('gets a new task if it has forgotten the one that asked', async () => {
    const { endpoint, companion } = await startAgent(() => 'Fine', streaming);
    const agentContexts = { critic: { contextId: 'talk', taskId: 'forgotten' } };
    const { steps } = await startDelegation(endpoint, ['the top one'], { agentContexts }).done;
    expect(steps).toMatchObject([{ status: 'ok', output: createTextOutput('Fine') }]);
    expect(companion.delegations).toMatchObject([{ contextId: 'talk' }]);
  });

  test('has its task cancelled by Stop', async () => {
    const { endpoint, companion } = await startAgent(sayAndHang, streaming);
    const turn = startDelegation(endpoint);
    await waitUntil(() => expect(getThread(turn).messages).toHaveLength(1));
    turn.stop();
    expect((await turn.done).steps).toMatchObject([
      { failure: 'stopped', thread: { state: 'cancelled', messages: [{ content: 'So far' }] } },
    ]);
    await waitUntil(() => expect(companion.delegations).toMatchObject([{ cancelled: true }]));
  });

  test('has its task cancelled by a Stop that comes before the task is named', async () => {
    const { endpoint, companion } = await startAgent(
      ({ signal }) => turn.stop() ?? hang(signal),
      streaming,
    );
    const turn = startDelegation(endpoint);
    expect((await turn.done).steps[0].thread).toMatchObject({
      state: 'cancelled',
      taskId: undefined,
    });
    await waitUntil(() => expect(companion.delegations).toMatchObject([{ cancelled: true }]));
  });

  test('and goes offline fails the step, keeps its words, and is then unreachable', async () => {
    const { endpoint, companion } = await startAgent(sayAndHang, streaming);
    const turn = startDelegation(endpoint, ['Check', 'Are you there?']);
    await waitUntil(() => expect(getThread(turn).messages).toHaveLength(1));
    await companion.goDown();
    expect(await turn.done).toMatchObject({
      status: 'done',
      steps: [
        {
          failure: 'outcome_unknown',
          fault: { code: 'dropped' },
          thread: { state: 'failed', messages: [{ content: 'So far' }] },
        },
        { failure: 'error', fault: { code: 'unreachable' } },
      ],
    });
    expect(getCallResults(turn.provider.requests[2])).toMatchObject([
      { isError: true },
      { isError: true },
    ]);
  });

  test('and fails gives its reason, without counting as offline', async () => {
    const { endpoint } = await startAgent(() => ({ failure: 'No ink' }), streaming);
    expect((await startDelegation(endpoint).done).steps).toMatchObject([
      { failure: 'error', fault: undefined, output: createTextOutput('No ink') },
    ]);
  });
});

test("a hosted agent's own steps make its message, and its artifact is only the result", async () => {
  const { endpoint } = await startAgent(async ({ step }) => {
    await step({ name: 'read_file', input: { path: 'a.txt' }, output: 'Beans' });
    return 'It says beans.';
  });
  const [step] = (await startDelegation(endpoint).done).steps;
  expect(step.output).toEqual(createTextOutput('It says beans.'));
  expect(step.thread?.messages).toMatchObject([
    {
      role: 'agent',
      content: 'It says beans.',
      steps: [{ name: 'read_file', output: createTextOutput('Beans') }],
    },
  ]);
});

test('an agent that its server calls offline, and a refused token, each have their own fault', async () => {
  const { endpoint, companion } = await startAgent(() => 'Fine');
  const getFaultCode = async (token) =>
    (await startDelegation({ ...endpoint, token }).done).steps[0].fault?.code;
  expect(await getFaultCode('another-token-of-the-same-kind')).toBe('unauthorized');
  companion.setAgentStatus('critic', 'offline');
  expect(await getFaultCode(endpoint.token)).toBe('unreachable');
});
