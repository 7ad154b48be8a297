import { Fault } from '@consort/engine/core';
import type { Agent, AgentChange, NewAgent } from '@consort/protocol';

import type { Vault } from '../access';
import type { Database } from '../database';
import type { ToolDirectory } from '../gateway';
import type { Home } from '../home';
import type { Logger } from '../log';
import { createActivity } from './activity';
import { toolServerIdOf } from './bundle-tools';
import { createCustomAgents } from './custom-agents';
import { profileOf } from './definition';
import { createDescriber, type Surroundings } from './describe';
import type { AgentDirectory } from './directory';
import { createInstalls } from './installs';
import { createRemoteAgents } from './remote-agents';
import { allRows, findRow } from './rows';
import { skillTool } from './skill-tool';
import type { AgentRow } from './tables';

interface Parts extends Surroundings {
  db: Database;
  log: Logger;
  home: Home;
  vault: Vault;
  tools: ToolDirectory;
  /** Starts and stops this replica's tool servers to match the database. */
  refreshTools: () => Promise<void>;
}

export interface Agents extends AgentDirectory {
  list(): Promise<Agent[]>;
  add(request: NewAgent): Promise<Agent>;
  change(id: string, change: AgentChange): Promise<Agent>;
  update(id: string): Promise<Agent>;
  remove(id: string): Promise<void>;
  /** Tells the other replicas, again, which agents are busy here. */
  renewBusy: () => Promise<void>;
}

export function createAgents(parts: Parts): Agents {
  const { db, log, home, vault, catalog, tools, refreshTools } = parts;
  const activity = createActivity(db);
  const installs = createInstalls(db, home, catalog);
  const custom = createCustomAgents(db, tools);
  const remote = createRemoteAgents(db, vault);

  const noteFailure = (err: unknown) => log.warn({ err }, 'A remote agent’s status was not saved');
  const describeRow = async (row: AgentRow) => (await createDescriber(parts, activity, [row]))(row);

  /** Remote agents are probed only while someone looks, and nobody waits for that. */
  const probe = (rows: AgentRow[]) => void remote.probe(rows).catch(noteFailure);

  async function begin(recording: Promise<AgentRow>): Promise<Agent> {
    const row = await recording;
    await refreshTools();
    return describeRow(row);
  }

  return {
    async list() {
      await refreshTools();
      const rows = await allRows(db);
      probe(rows);
      return rows.map(await createDescriber(parts, activity, rows));
    },

    async describe(id) {
      await refreshTools();
      const row = await findRow(db, id);
      probe([row]);
      return describeRow(row);
    },

    add(request) {
      if ('bundleId' in request) return begin(installs.install(request.bundleId));
      return ('url' in request ? remote.add(request) : custom.add(request)).then(describeRow);
    },

    async change(id, { token, ...fields }) {
      const { type, agent } = (await findRow(db, id)).definition;
      if (type === 'custom' && token === undefined) {
        return describeRow(await custom.change(id, agent, fields));
      }
      if (type === 'remote' && token !== undefined && Object.keys(fields).length === 0) {
        return describeRow(await remote.changeToken(id, agent.cardUrl, token));
      }
      throw new Fault(
        'invalid',
        'Only a custom agent’s fields or a remote agent’s token can be changed.',
      );
    },

    update: (id) => begin(installs.update(id)),

    async remove(id) {
      await installs.remove(id);
      await refreshTools();
    },

    async get(id) {
      const row = await findRow(db, id);
      const profile = profileOf(id, row.definition);
      return profile.kind === 'remote' ? { ...profile, token: remote.tokenOf(row) } : profile;
    },

    async targets(id) {
      const { type, agent } = (await findRow(db, id)).definition;
      if (type === 'remote') return [];
      if (type === 'custom') {
        return Promise.all([...new Set(agent.tools)].map((targetId) => tools.target(targetId)));
      }
      const held = await Promise.all(
        agent.toolServers.map(({ name }) => tools.targetsOf(toolServerIdOf(id, name))),
      );
      return [...held.flat(), ...(agent.skills.length > 0 ? [skillTool(db, id, agent)] : [])];
    },

    markBusy: (id) => activity.begin(id),
    renewBusy: activity.publish,
    reportContact: (id, error) => remote.recordContact(id, error).catch(noteFailure),
  };
}
