import type { FaultRecord } from '@consort/engine/core';
import {
  boolean,
  customType,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

import type { BundledAgent } from '../catalog';
import type { AgentDefinition } from './definition';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const agents = pgTable('agents', {
  id: text().primaryKey(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  definition: json().$type<AgentDefinition>().notNull(),

  /** A bundle's tools have yet to start for the first time. */
  installing: boolean().notNull().default(false),
  /** The version on trial, which becomes the definition once its tools have started. */
  update: json().$type<BundledAgent>(),
  updateFailure: json().$type<{ version: string; reason: string }>(),

  /** A remote agent's token. */
  sealedToken: text(),
  /** Apart from `contactFault`, because most agents show their card whatever the token. */
  tokenRefused: boolean().notNull().default(false),
  contactFault: json().$type<FaultRecord>(),
  probedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** An installed bundle's files, so that it outlives its folder and runs on every replica. */
export const bundleFiles = pgTable(
  'bundle_files',
  {
    agentId: text()
      .notNull()
      .references(() => agents.id, { onDelete: 'cascade' }),
    digest: text().notNull(),
    path: text().notNull(),
    executable: boolean().notNull(),
    content: bytea().notNull(),
  },
  ({ agentId, digest, path }) => [primaryKey({ columns: [agentId, digest, path] })],
);

/** Which agents each replica is working for. A replica that dies stops renewing its row. */
export const busyAgents = pgTable('busy_agents', {
  replica: text().primaryKey(),
  agentIds: text().array().notNull(),
  until: timestamp({ withTimezone: true }).notNull(),
});

export type AgentRow = typeof agents.$inferSelect;
