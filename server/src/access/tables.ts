import { pgTable, text } from 'drizzle-orm/pg-core';

export const accessTokens = pgTable('access_tokens', {
  holder: text().primaryKey(),
  sha256: text().notNull(),
});
