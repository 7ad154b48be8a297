import type { Message } from '@consort/engine/transcript';
import { z } from 'zod/v4';
import { create } from 'zustand';

import { database } from '../database';
import { parseRecord } from '../lines';

const KEY = 'unsettled';

const entriesSchema = z.array(z.object({ ownerId: z.string(), id: z.string() }));

type Entry = Pick<Message, 'id' | 'ownerId'>;

/** The messages that launch must look at, so that it reads no others. */
const useUnsettled = create<Entry[]>(() => []);

export async function loadUnsettled(): Promise<Entry[]> {
  const [text] = await database().read([KEY]);
  const entries = parseRecord(text, entriesSchema) ?? [];
  useUnsettled.setState(entries, true);
  return entries;
}

export function markUnsettled({ id, ownerId }: Entry, unsettled: boolean): void {
  const before = useUnsettled.getState();
  const others = before.filter((entry) => entry.id !== id || entry.ownerId !== ownerId);
  const entries = unsettled ? [...others, { ownerId, id }] : others;
  if (entries.length === before.length) return;
  database().write(KEY, entries.length > 0 ? JSON.stringify(entries) : null);
  useUnsettled.setState(entries, true);
}

/** Whether this phone is writing a reply in a chat or run. */
export function useIsStreaming(ownerId: string): boolean {
  return useUnsettled((entries) => entries.some((entry) => entry.ownerId === ownerId));
}
