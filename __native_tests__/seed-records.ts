import { createMessage, type Step } from '@consort/engine/transcript';

import { createChat } from '@/features/chats';
import { jobs } from '@/features/jobs/model/job';
import { runs } from '@/features/jobs/model/runs/run';
import { createNote, notes } from '@/features/notes/store';
import { addressOf, providerKeys } from '@/features/providers/model/keys';
import { agents, servers, toolServers } from '@/features/servers/model/records';
import { FEATURES } from '@/features/shell/model/features';
import { launch } from '@/services/lifecycle';
import { installPlatform } from '@/services/platform';
import { saveSecret } from '@/services/secrets';
import { appendMessages } from '@/services/storage';

const MODEL = { provider: 'anthropic', modelId: 'sample-model' };
const SERVER_URL = 'https://server.example';
const REPLY_MARKDOWN =
  '## Forecast\n\n- [x] **Dry** at [noon](https://example.com)\n\n| Day | High |\n| - | - |\n| Friday | 21 |\n\n```js\nconst high = 21;\n```';

async function seedKey() {
  const key = {
    id: 'anthropic',
    label: 'Anthropic',
    baseUrl: null,
    keyRef: 'key',
    last4: '7Q2M',
    createdAt: 1,
    lastTestedOk: true,
  };
  await saveSecret(key.keyRef, addressOf(key), 'sample-7Q2M');
  providerKeys.put(key);
}

async function seedServer() {
  await saveSecret('token', SERVER_URL, 'sample');
  servers.put({
    id: 'server',
    name: 'Home server',
    baseUrl: SERVER_URL,
    tokenRef: 'token',
    status: 'reachable',
    providers: [],
    lastCheckedAt: 1,
  });
  const commonFields = {
    serverId: 'server',
    status: 'online',
    statusReason: null,
    remoteHost: null,
  } as const;
  agents.put({
    ...commonFields,
    id: 'server:planner',
    idOnServer: 'planner',
    bundleId: 'planner',
    name: 'Planner',
    description: 'Plans trips.',
    kind: 'custom',
    version: '1.0.0',
    latestVersion: '1.0.0',
    updateAvailable: false,
    endpoint: '',
    skills: [],
    needsApproval: false,
    readOnly: true,
  });
  const inputSchema = { type: 'object', properties: { city: { type: 'string' } } };
  toolServers.put({
    ...commonFields,
    id: 'server:weather',
    idOnServer: 'weather',
    name: 'Weather',
    origin: 'file',
    enabled: true,
    timeLimitMs: null,
    tools: [{ name: 'forecast', description: 'Returns a forecast.', inputSchema }],
  });
}

function seedJobAndRun() {
  const definition = {
    ...MODEL,
    name: 'Morning brief',
    prompt: 'Plan my day',
    steps: [
      {
        targetType: 'tool' as const,
        targetId: 'server:weather/forecast',
        args: { city: 'Lisbon' },
      },
    ],
  };
  jobs.put({
    ...definition,
    id: 'job',
    folderId: null,
    inputs: [],
    noteIds: ['note'],
    target: 'device',
    serverId: null,
    schedule: null,
    lastSuccessAt: 1,
    createdAt: 1,
    updatedAt: 1,
  });
  runs.put({
    id: 'run',
    jobId: 'job',
    serverId: null,
    trigger: 'manual',
    snapshot: definition,
    status: 'succeeded',
    resultSnippet: 'Dry at noon',
    skippedStepCount: 0,
    failedStepCount: 0,
    isNew: false,
    startedAt: 1,
    endedAt: 2,
  });
}

function seedTranscript(ownerId: string) {
  const commonFields = { ownerId, status: 'done', createdAt: Date.now() } as const;
  const delegation: Step = {
    id: 'step',
    ownerId: `${ownerId}-reply`,
    seq: 0,
    round: 0,
    type: 'delegate',
    targetId: 'server:planner',
    name: 'Planner',
    input: { message: 'Plan Friday' },
    output: [{ type: 'text', text: 'Walk first.' }],
    status: 'ok',
    startedAt: 1,
    endedAt: 2,
    thread: {
      state: 'completed',
      messages: [
        createMessage({
          ...commonFields,
          id: 'agent-reply',
          role: 'agent',
          content: 'Walk first.',
        }),
      ],
    },
  };
  return appendMessages(ownerId, [
    createMessage({
      ...commonFields,
      id: `${ownerId}-request`,
      role: 'user',
      content: 'Plan my day',
    }),
    createMessage({
      ...commonFields,
      id: `${ownerId}-reply`,
      role: 'assistant',
      endReason: 'answered',
      model: MODEL,
      content: REPLY_MARKDOWN,
      steps: [delegation],
      rounds: [
        { textStart: 0, textEnd: 0 },
        { textStart: 0, textEnd: REPLY_MARKDOWN.length },
      ],
      usage: { input: 40, output: 10, cachedInput: 0, reasoning: 0 },
    }),
  ]);
}

/** Stores one record of each kind, through the phone's own storage and keychain adapters. */
export async function seedRecords() {
  installPlatform({});
  await launch(FEATURES);
  await seedKey();
  await seedServer();
  notes.put(createNote({ id: 'note', title: 'Seed order', body: 'Beans' }));
  createChat({ id: 'chat', model: MODEL });
  seedJobAndRun();
  await seedTranscript('chat');
  await seedTranscript('run');
}
