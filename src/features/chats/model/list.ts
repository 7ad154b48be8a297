import type { Chat } from './chat';

/** How many days before today each date group reaches back. */
const DAYS_BACK = [
  ['today', 0],
  ['yesterday', 1],
  ['week', 7],
  ['month', 30],
] as const;

const GROUPS = ['pinned', 'today', 'yesterday', 'week', 'month', 'earlier', 'archived'] as const;

export type Group = (typeof GROUPS)[number];

export const newestFirst = <T extends { updatedAt: number }>(records: T[]): T[] =>
  [...records].sort((a, b) => b.updatedAt - a.updatedAt);

/** The groups that have chats, in order. Days are the calendar's, so clock changes move none. */
export function groupChats(chats: Chat[], now: number): { group: Group; chats: Chat[] }[] {
  const today = new Date(now);
  const starts = DAYS_BACK.map(([group, days]) => ({
    group,
    start: new Date(today.getFullYear(), today.getMonth(), today.getDate() - days).getTime(),
  }));
  function groupOf({ pinned, archived, updatedAt }: Chat): Group {
    if (archived) return 'archived';
    if (pinned) return 'pinned';
    return starts.find(({ start }) => updatedAt >= start)?.group ?? 'earlier';
  }

  const groups = new Map(GROUPS.map((group) => [group, { group, chats: [] as Chat[] }]));
  for (const chat of newestFirst(chats)) groups.get(groupOf(chat))?.chats.push(chat);
  return [...groups.values()].filter((group) => group.chats.length > 0);
}
