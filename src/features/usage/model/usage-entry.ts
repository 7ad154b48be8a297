import { modelRefSchema, usageSchema } from '@consort/engine/transcript';
import { z } from 'zod/v4';

/** The tokens that one model used on one day. Entries outlive the chats and runs they count. */
export const usageEntrySchema = z.object({
  id: z.string(),
  /** The local date, as YYYY-MM-DD. */
  date: z.iso.date(),
  model: modelRefSchema,
  usage: usageSchema,
  updatedAt: z.number(),
});

export type UsageEntry = z.infer<typeof usageEntrySchema>;

/** Formats `timestamp` as YYYY-MM-DD in the device's time zone. */
export function toLocalDate(timestamp: number): string {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * 60_000;
  return new Date(timestamp - offsetMs).toISOString().slice(0, 10);
}
