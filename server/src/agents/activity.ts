import { randomUUID } from 'node:crypto';

import { and, eq, gt, lt, ne, or, sql } from 'drizzle-orm';

import { coalesce } from '../coalesce';
import type { Database } from '../database';
import { busyAgents } from './tables';

const now = sql`now()`;
const leaseEnd = sql`now() + interval '10 seconds'`;

/** Which agents are at work, on any replica. */
export function createActivity(db: Database) {
  const replica = randomUUID();
  const work = new Set<{ agentId: string }>();
  const busyHere = () => [...new Set([...work].map(({ agentId }) => agentId))];
  let published = false;

  /** Must be called more often than the lease runs out. */
  const publish = coalesce(async () => {
    if (work.size > 0) {
      published = true;
      const lease = { agentIds: busyHere(), until: leaseEnd };
      await db
        .insert(busyAgents)
        .values({ replica, ...lease })
        .onConflictDoUpdate({ target: busyAgents.replica, set: lease });
    } else if (published) {
      await db
        .delete(busyAgents)
        .where(or(eq(busyAgents.replica, replica), lt(busyAgents.until, now)));
      published = false;
    }
  });
  // A failure is left to the next regular call, which also reports it.
  const publishSoon = () => void publish().catch(() => undefined);

  return {
    publish,

    begin(agentId: string): () => void {
      const piece = { agentId };
      work.add(piece);
      publishSoon();
      return () => {
        work.delete(piece);
        publishSoon();
      };
    },

    async busyIds(): Promise<Set<string>> {
      const others = await db
        .select()
        .from(busyAgents)
        .where(and(ne(busyAgents.replica, replica), gt(busyAgents.until, now)));
      return new Set([...busyHere(), ...others.flatMap(({ agentIds }) => agentIds)]);
    },
  };
}

export type Activity = ReturnType<typeof createActivity>;
