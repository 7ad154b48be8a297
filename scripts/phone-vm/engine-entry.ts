// Metro bundles this entry for Android. Importing `expo` installs the same globals as in the app.
import 'expo';

import { conduct, directJournal } from '@consort/engine/conductor';
import { connectA2a, connectMcp, toolTarget, type Target } from '@consort/engine/participants';
import { createProvider, type ProviderAccess } from '@consort/engine/providers';
import { createMessage, type Attachment } from '@consort/engine/transcript';
import { fetch as expoFetch } from 'expo/fetch';

import { installPolyfills } from '@/services/polyfills';

type ProviderSettings = Omit<ProviderAccess, 'fetch'>;

interface EndpointSettings {
  url: string;
  token: string;
}

interface TurnSettings {
  access: ProviderSettings;
  modelId: string;
  toolServer?: EndpointSettings;
  agent?: EndpointSettings;
  /** The content of each attachment is its name. */
  attachments?: Attachment[];
}

const fetch = expoFetch as typeof globalThis.fetch;

async function createToolTargets(settings: EndpointSettings): Promise<Target[]> {
  const connection = connectMcp({ ...settings, fetch });
  return (await connection.listTools()).map((tool) =>
    toolTarget({
      id: tool.name,
      source: 'Shed',
      tool,
      approved: true,
      call: (args, context) => connection.callTool(tool.name, args, context),
    }),
  );
}

function createAgentTarget(settings: EndpointSettings): Target {
  return {
    kind: 'agent',
    id: 'critic',
    name: 'Critic',
    description: '',
    skills: [],
    readOnly: false,
    needsApproval: false,
    send: connectA2a({ ...settings, fetch }).send,
  };
}

async function runTurn(settings: TurnSettings, signal: AbortSignal) {
  const { access, modelId, toolServer, agent, attachments = [] } = settings;
  const owner = { ownerId: 'chat', createdAt: 0 };
  return conduct({
    provider: createProvider({ ...access, fetch }),
    options: { model: { provider: access.provider, modelId } },
    history: [createMessage({ ...owner, id: 'request', role: 'user', content: 'Go', attachments })],
    reply: createMessage({ ...owner, id: 'reply', role: 'assistant' }),
    targets: [
      ...(toolServer ? await createToolTargets(toolServer) : []),
      ...(agent ? [createAgentTarget(agent)] : []),
    ],
    readAttachment: ({ name }) => Promise.resolve(new TextEncoder().encode(name)),
    journal: directJournal,
    signal,
    onEvent() {},
  });
}

const engine = {
  listModels: (access: ProviderSettings) => createProvider({ ...access, fetch }).listModels(),
  startTurn(settings: TurnSettings) {
    const controller = new AbortController();
    return { done: runTurn(settings, controller.signal), stop: () => controller.abort() };
  },
};

installPolyfills();
Object.assign(globalThis, { engine });
