import { Fault, faultRecordOf, type FaultCode } from '@consort/engine/core';
import { and, eq, inArray, isNotNull, lt, or, sql } from 'drizzle-orm';

import type { Vault } from '../access';
import type { Database } from '../database';
import { describeContactFailure, readRemoteToken, readRemoteUrl } from '../remote';
import { freshId } from '../slug';
import { findCard } from './remote-card';
import { theAgent } from './rows';
import { agents, type AgentRow } from './tables';

const dueForProbe = lt(agents.probedAt, sql`now() - interval '5 seconds'`);

/** Any other failure of a call came from an agent that was there to fail it. */
const NO_CONTACT: FaultCode[] = ['unreachable', 'timeout', 'dropped', 'certificate', 'redirected'];

export function createRemoteAgents(db: Database, vault: Vault) {
  const tokenOf = ({ sealedToken }: AgentRow) =>
    sealedToken ? vault.open(sealedToken) : undefined;

  /** The columns of an agent that has just shown its card. */
  async function introduce(url: string, pastedToken: string | undefined) {
    const token = readRemoteToken(pastedToken);
    const agent = await findCard(url, token).catch((error: unknown) => {
      const reason = describeContactFailure(error);
      throw new Fault('invalid', `The agent at ${new URL(url).host} was not saved. ${reason}`);
    });
    return {
      definition: { type: 'remote', agent },
      sealedToken: token ? vault.seal(token) : null,
      tokenRefused: false,
      contactFault: null,
    } as const;
  }

  async function lookIn(row: AgentRow, cardUrl: string): Promise<Partial<AgentRow>> {
    try {
      const agent = await findCard(cardUrl, tokenOf(row));
      return { definition: { type: 'remote', agent }, contactFault: null };
    } catch (error) {
      return { contactFault: faultRecordOf(error) };
    }
  }

  return {
    tokenOf,

    async add({ url, token }: { url: string; token?: string }): Promise<AgentRow> {
      const columns = await introduce(readRemoteUrl(url), token);
      const row = { id: freshId(columns.definition.agent.name), ...columns };
      return theAgent(row.id, await db.insert(agents).values(row).returning());
    },

    async changeToken(id: string, cardUrl: string, token: string): Promise<AgentRow> {
      const columns = await introduce(cardUrl, token);
      const isIt = eq(agents.id, id);
      return theAgent(id, await db.update(agents).set(columns).where(isIt).returning());
    },

    /** Reads the cards of those that no replica has read in the last few seconds. */
    async probe(rows: AgentRow[]): Promise<void> {
      const ids = rows.filter((row) => row.definition.type === 'remote').map(({ id }) => id);
      if (ids.length === 0) return;
      const claimed = await db
        .update(agents)
        .set({ probedAt: sql`now()` })
        .where(and(inArray(agents.id, ids), dueForProbe))
        .returning();
      const probes = claimed.map(async (row) => {
        if (row.definition.type !== 'remote') return;
        const found = await lookIn(row, row.definition.agent.cardUrl);
        await db.update(agents).set(found).where(eq(agents.id, row.id));
      });
      await Promise.all(probes);
    },

    async recordContact(id: string, error: unknown): Promise<void> {
      const isIt = eq(agents.id, id);
      if (error === undefined) {
        await db
          .update(agents)
          .set({ contactFault: null, tokenRefused: false })
          .where(and(isIt, or(isNotNull(agents.contactFault), agents.tokenRefused)));
        return;
      }
      const { code } = faultRecordOf(error);
      if (code === 'unauthorized') await db.update(agents).set({ tokenRefused: true }).where(isIt);
      if (NO_CONTACT.includes(code)) {
        await db.update(agents).set({ contactFault: { code } }).where(isIt);
      }
    },
  };
}
