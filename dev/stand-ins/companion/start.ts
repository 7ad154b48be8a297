import { faultRecordOf, type FaultCode } from '@consort/engine/core';
import type { Fetch } from '@consort/engine/net';
import { API_VERSION, type ServerInfo } from '@consort/protocol';
import { Hono } from 'hono';

import { TEST_TOKEN } from '../../test-logins';
import { serve, type NodeEnv, type StandInOptions } from '../http';
import { PROVIDER_IDS } from '../provider/models';
import { agentRoutes } from './agent-routes';
import { createAgents } from './agents';
import { SERVER_MODELS } from './job-runner';
import { createJobs } from './jobs';
import { sampleCatalog, WEATHER } from './samples';
import { createAgentTarget, createToolTargets } from './targets';
import { createToolServers } from './tool-servers';

const STATUSES: Partial<Record<FaultCode, number>> = {
  invalid: 400,
  unauthorized: 401,
  not_found: 404,
  conflict: 409,
  key_missing: 422,
  unreachable: 503,
};

function errorResponse(code: FaultCode, message: string = code): Response {
  return Response.json({ error: { code, message } }, { status: STATUSES[code] ?? 500 });
}

interface CompanionOptions extends StandInOptions {
  name?: string;
  token?: string;
}

/** A companion server that keeps everything in memory and needs no model. */
export async function startCompanionStandIn(options: CompanionOptions = {}) {
  const { name = 'Stand-in server', token = TEST_TOKEN, paceMs } = options;
  const info: ServerInfo = {
    name,
    version: '1.0.0',
    apiVersion: API_VERSION,
    providers: PROVIDER_IDS,
  };
  const access = { url: '', token };
  const catalog = sampleCatalog(paceMs);
  const agents = createAgents(() => access.url, paceMs);
  const toolServers = createToolServers();

  const api = new Hono();
  // A task reaches its targets without the network, so it goes on while the server is down.
  const ownFetch: Fetch = async (input, init) => api.fetch(new Request(input, init));
  const jobs = createJobs(() => [
    ...toolServers.list().flatMap((server) => createToolTargets(server, access.url, ownFetch)),
    ...[...agents.installed.values()].map(({ agent }) => createAgentTarget(agent, ownFetch)),
  ]);
  api
    .onError((error) => errorResponse(faultRecordOf(error).code, error.message))
    .get('/v1/info', (context) => context.json(info))
    .get('/v1/models', (context) => context.json({ models: SERVER_MODELS }))
    .route('/', agentRoutes(agents, catalog))
    .route('/', toolServers.routes)
    .route('/', jobs.routes)
    .all('*', () => errorResponse('not_found', 'There is no such path.'));

  const guarded = new Hono<NodeEnv>()
    .get('/healthz', (context) => context.text('ok'))
    .use(async ({ req }, next) =>
      req.header('authorization') === `Bearer ${access.token}`
        ? next()
        : errorResponse('unauthorized', 'The access token is missing or wrong.'),
    )
    .route('/', api);
  const { url, traffic, open, close, countOpenResponses } = await serve(guarded, options);
  access.url = url;

  toolServers.add(WEATHER);
  for (const bundle of catalog) {
    if (bundle.installedVersion) agents.addBundle(bundle, { version: bundle.installedVersion });
  }

  // Assigning another `token` to the result makes the old one get 401.
  return Object.assign(access, {
    traffic,
    countOpenResponses,
    toolCalls: toolServers.calls,
    delegations: agents.delegations,
    tasks: jobs.tasks,
    schedules: jobs.schedules,
    addToolServer: toolServers.add,
    addAgent: agents.add,
    setAgentStatus: agents.setStatus,
    failNextUpdate: agents.failNextUpdate,
    fireSchedule: jobs.fireSchedule,
    goDown: close,
    comeBack: open,
    close,
  });
}

export type CompanionStandIn = Awaited<ReturnType<typeof startCompanionStandIn>>;
