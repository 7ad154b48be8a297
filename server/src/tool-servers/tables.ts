import { pgTable, text } from 'drizzle-orm/pg-core';

export const addedToolServers = pgTable('added_tool_servers', {
  id: text().primaryKey(),
  name: text().notNull(),
  /** Many hosted servers have their key in the address. */
  sealedUrl: text().notNull(),
  sealedToken: text(),
});
