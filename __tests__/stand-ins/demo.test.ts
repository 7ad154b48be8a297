import { conduct, directJournal, type Turn } from '@consort/engine/conductor';
import { jobFromChat, jobTurn, runOutcome } from '@consort/engine/jobs';
import { createProvider } from '@consort/engine/providers';
import { answerOf, createMessage, isCall } from '@consort/engine/transcript';
import { createCompanionClient } from '@consort/protocol';
import { afterAll, expect, test } from 'vitest';

import { startCompanionStandIn } from '../../dev/stand-ins/companion';
import { createAgentTarget, createToolTargets } from '../../dev/stand-ins/companion/targets';
import { TEST_MODELS } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { fetchWithToken } from '../support/fetch-with-token';
import { standIn } from './raw-provider';

const { url, token, close } = await startCompanionStandIn();
afterAll(close);

const withToken = fetchWithToken(token);
const client = createCompanionClient({ baseUrl: url, token, fetch });
const targets = [
  ...(await client.toolServers()).flatMap((server) => createToolTargets(server, url, withToken)),
  ...(await client.agents()).map((agent) => createAgentTarget(agent, withToken)),
];

test.each(Object.entries(TEST_MODELS))(
  'on %s, one request conducts the samples, and runs again as a job',
  async (id, modelId) => {
    const provider = createProvider({
      provider: id,
      apiKey: TEST_KEY,
      baseUrl: standIn.baseUrlOf(id),
      fetch,
    });
    const model = (await provider.listModels()).find((listed) => listed.modelId === modelId)!;
    const { signal } = new AbortController();
    const run = (turn: Pick<Turn, 'history' | 'reply' | 'targets'>) =>
      conduct({
        ...turn,
        provider,
        options: { model, effort: 'high' },
        journal: directJournal,
        signal,
        onEvent() {},
      });

    const inChat = { ownerId: 'chat', createdAt: 0 };
    const asked = createMessage({
      ...inChat,
      id: 'asked',
      role: 'user',
      content: 'Plan a day out in São Paulo.',
    });
    const reply = await run({
      history: [asked],
      reply: createMessage({ ...inChat, id: 'reply', role: 'assistant' }),
      targets,
    });
    expect(standIn.refusals).toEqual([]);
    expect(reply.content).toMatch(/^My plan:/);
    expect(reply.steps).toMatchObject([
      { round: 0, type: 'reasoning' },
      { round: 0, type: 'tool_call', status: 'ok' },
      {
        round: 0,
        type: 'delegate',
        thread: { messages: [{ steps: [{ name: 'search_places' }] }] },
      },
    ]);
    expect(answerOf(reply)).toMatch(/São Paulo: sunny.*A day in São Paulo:/s);

    const job = { ...jobFromChat([asked, reply]), name: 'Day out', provider: id, modelId };
    const again = await run(
      jobTurn(job, { runId: 'run', startedAt: 0, timeZone: 'UTC', notes: [], targets }),
    );
    expect(again.steps.filter(isCall).map(({ round }) => round)).toEqual([0, 1]);
    expect(runOutcome(job.steps, again)).toMatchObject({
      status: 'succeeded',
      resultText: answerOf(reply),
    });
  },
);
