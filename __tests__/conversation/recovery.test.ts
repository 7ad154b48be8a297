import { expect, test } from 'vitest';

import { resumeReply } from '@/features/conversation/model/chat-replies';
import {
  getDraft,
  saveDrafts,
  updateDraftContent,
} from '@/features/conversation/model/draft-store';
import { allowAlways } from '@/features/servers';
import { readMessages, saved } from '@/services/storage';
import { stopTurn } from '@/stores/active-turns';

import { hang } from '../../dev/stand-ins/companion';
import { hold } from '../../dev/stand-ins/provider';
import { createChatFixture, waitUntil } from './fixture';

const FORECAST_ROUND = { calls: [{ tool: 'get_forecast', args: { city: 'Oslo' } }] };
const DELEGATION_ROUND = { calls: [{ tool: 'trip_planner', args: { message: 'Plan Oslo.' } }] };

test('a crash at any write of a turn keeps the message and never repeats a call with effects', async () => {
  const { phone, provider, chatId, sendText, connectServer, crashApp } = await createChatFixture();
  const companion = await connectServer(({ addToolServer }) =>
    addToolServer({ id: 'log', tools: [{ name: 'append_log' }] }),
  );
  allowAlways('home:log/append_log');
  provider.script(({ messages }) =>
    messages.length > 1 ? 'Logged.' : { calls: [{ tool: 'append_log' }] },
  );
  updateDraftContent(chatId, { text: 'Log it.' });
  saveDrafts();
  await saved();
  const crashPoints: { records: Map<string, string>; callCount: number }[] = [];
  phone.faults.beforeWrite = () =>
    crashPoints.push({ records: new Map(phone.records), callCount: companion.toolCalls.length });
  await sendText('Log it.');
  phone.faults = {};
  expect(crashPoints.length).toBeGreaterThan(5);

  for (const { records, callCount } of crashPoints) {
    await crashApp(records);
    companion.toolCalls.length = 0;
    const [request, reply] = await readMessages(chatId);
    expect(request?.content ?? getDraft(chatId).content.text).toBe('Log it.');
    expect(reply?.status).not.toBe('streaming');
    if (reply?.endReason === 'interrupted') await resumeReply(reply);
    expect(callCount + companion.toolCalls.length).toBeLessThanOrEqual(1);
  }
});

test('Resume tells the model that a call running at a crash has an unknown outcome', async () => {
  const { provider, sendText, connectServer, crashApp, readLastMessage } =
    await createChatFixture();
  const companion = await connectServer(({ addToolServer }) =>
    addToolServer({
      id: 'bank',
      tools: [{ name: 'pay', handler: (_, { signal }) => hang(signal) }],
    }),
  );
  allowAlways('home:bank/pay');
  provider.script({ calls: [{ tool: 'pay' }] }, 'Please check.');
  void sendText('Pay the rent.');
  await waitUntil(() => companion.toolCalls.length > 0);
  await crashApp();

  await resumeReply(await readLastMessage());

  expect(provider.requests[1]?.messages.at(-1)?.results[0]?.text).toContain('Outcome unknown');
  expect(companion.toolCalls).toHaveLength(1);
});

test('Retry after a provider error reuses the finished call', async () => {
  const { provider, sendText, connectServer, readLastMessage } = await createChatFixture();
  const companion = await connectServer();
  provider.script(FORECAST_ROUND, { httpError: { status: 503 } }, 'Sunny.');
  await sendText('Forecast?');

  await resumeReply(await readLastMessage());

  expect(await readLastMessage()).toMatchObject({ content: 'Sunny.', status: 'done' });
  expect(companion.toolCalls).toHaveLength(1);
});

test('a connection that drops in the foreground is an error, not an interruption', async () => {
  const { provider, sendText, readLastMessage } = await createChatFixture();
  provider.script({ text: 'Partial', end: 'close' });

  await sendText('hi');

  expect(await readLastMessage()).toMatchObject({ endReason: 'error', fault: { code: 'dropped' } });
});

test('a reply whose connection survives the background finishes', async () => {
  const { phone, provider, sendText, readLastMessage } = await createChatFixture();
  const pause = hold();
  provider.script({ text: ['Before', pause, ' after.'] });
  const turn = sendText('hi');
  await waitUntil(() => provider.requests.length > 0);

  phone.setForeground(false);
  pause.release();
  await turn;

  expect(await readLastMessage()).toMatchObject({ content: 'Before after.', status: 'done' });
});

test('Stop cancels the running tool call on its server', async () => {
  const { provider, chatId, sendText, connectServer, readLastMessage } = await createChatFixture();
  const companion = await connectServer(({ addToolServer }) =>
    addToolServer({
      id: 'shed',
      tools: [{ name: 'count', handler: (_, { signal }) => hang(signal) }],
    }),
  );
  allowAlways('home:shed/count');
  provider.script({ calls: [{ tool: 'count' }] });
  void sendText('Count.');
  const call = await waitUntil(() => companion.toolCalls[0]);

  await stopTurn(chatId);

  expect(await readLastMessage()).toMatchObject({
    status: 'cancelled',
    steps: [{ status: 'failed' }],
  });
  await waitUntil(() => call.cancelled);
});

test("a later turn continues the agent's context", async () => {
  const { provider, sendText, connectServer } = await createChatFixture();
  const companion = await connectServer();
  provider.script(DELEGATION_ROUND, 'One.', DELEGATION_ROUND, 'Two.');

  await sendText('first');
  await sendText('second');

  const [first, second] = companion.delegations;
  expect(second!.contextId).toBe(first!.contextId);
});

test("the agent's context survives a crash later in the reply", async () => {
  const { provider, sendText, connectServer, crashApp } = await createChatFixture();
  const companion = await connectServer();
  provider.script(DELEGATION_ROUND, { end: 'hang' }, DELEGATION_ROUND, 'Two.');
  void sendText('first');
  await waitUntil(() => provider.requests.length === 2);

  await crashApp();
  await sendText('second');

  const [first, second] = companion.delegations;
  expect(second!.contextId).toBe(first!.contextId);
});
