import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** Cancellations that reached a replica other than the one with the call. */
export const cancelledCalls = pgTable('cancelled_calls', {
  key: text().notNull(),
  at: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
