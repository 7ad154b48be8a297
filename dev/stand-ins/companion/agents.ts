import { Fault } from '@consort/engine/core';
import type { Agent } from '@consort/protocol';

import { createA2aEndpoint } from './a2a';
import { createAgentExecutor } from './agent-executor';
import type { AgentScript, Delegation } from './agent-script';
import { lookUp } from './api';
import type { CatalogEntry } from './samples';

interface Installed {
  agent: Agent;
  a2a: ReturnType<typeof createA2aEndpoint>;
  isBusy: () => boolean;
  /** How an install or update will end, once one read has seen it under way. */
  outcome?: Partial<Agent>;
}

export function createAgents(baseUrl: () => string, paceMs?: number) {
  const installed = new Map<string, Installed>();
  const delegations: Delegation[] = [];
  const updateFailures: string[] = [];
  const find = (id: string) => lookUp(installed, id, 'agent');

  function add(script: AgentScript): Agent {
    const {
      streaming = true,
      handler,
      version = '1.0.0',
      latestVersion = version,
      ...fields
    } = script;
    const agent: Agent = {
      bundleId: null,
      name: script.id,
      description: 'A scripted agent.',
      kind: 'custom',
      version,
      latestVersion,
      updateAvailable: latestVersion !== version,
      status: 'online',
      statusReason: null,
      endpoint: `${baseUrl()}/a2a/${encodeURIComponent(script.id)}`,
      remoteHost: null,
      skills: [],
      needsApproval: false,
      readOnly: !script.needsApproval && script.kind !== 'a2a',
      definition: null,
      ...fields,
    };
    const executor = createAgentExecutor(script, delegations, paceMs);
    const a2a = createA2aEndpoint(agent, streaming, executor);
    installed.set(agent.id, { agent, a2a, isBusy: executor.isBusy });
    return agent;
  }

  function addBundle(
    { toolServers, installedVersion, ...bundle }: CatalogEntry,
    fields: Partial<Agent>,
  ) {
    return add({ ...bundle, bundleId: bundle.id, latestVersion: bundle.version, ...fields });
  }

  return {
    installed,
    delegations,
    find,
    add,
    addBundle,

    read: (id: string): Agent => {
      const entry = find(id);
      const seen = { ...entry.agent };
      Object.assign(entry.agent, entry.outcome);
      delete entry.outcome;
      return seen.status === 'online' && entry.isBusy() ? { ...seen, status: 'busy' } : seen;
    },

    install: (bundle: CatalogEntry): Agent => {
      const agent = addBundle(bundle, { status: 'installing' });
      find(agent.id).outcome = { status: 'online' };
      return agent;
    },

    update: (id: string): Agent => {
      const entry = find(id);
      if (entry.agent.definition || entry.agent.kind === 'a2a')
        throw new Fault('conflict', 'Only an agent from the catalog can be updated.');
      if (!entry.agent.updateAvailable) return entry.agent;
      const failure = updateFailures.shift();
      entry.outcome = failure
        ? { status: 'error', statusReason: failure }
        : { status: 'online', version: entry.agent.latestVersion, updateAvailable: false };
      return Object.assign(entry.agent, { status: 'updating', statusReason: null });
    },

    failNextUpdate: (reason: string): void => void updateFailures.push(reason),

    setStatus: (id: string, status: Agent['status'], statusReason: string | null = null): void => {
      Object.assign(find(id).agent, { status, statusReason });
    },
  };
}

export type Agents = ReturnType<typeof createAgents>;
