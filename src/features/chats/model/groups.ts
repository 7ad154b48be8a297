import { sortNewestFirst } from '@/services/sort-newest-first';

import type { Chat } from './chat';

const GROUP_NAMES = ['pinned', 'today', 'yesterday', 'week', 'month', 'earlier'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

/** Each date group starts at local midnight, `daysAgo` calendar days before today. */
const DATE_GROUPS = [
  { name: 'today', daysAgo: 0 },
  { name: 'yesterday', daysAgo: 1 },
  { name: 'week', daysAgo: 7 },
  { name: 'month', daysAgo: 30 },
] as const;

/** Returns the non-empty groups in display order, each with its newest chat first. */
export function groupChats(chats: Chat[], now: number): { name: GroupName; chats: Chat[] }[] {
  const today = new Date(now);
  const dateGroups = DATE_GROUPS.map(({ name, daysAgo }) => ({
    name,
    startsAt: new Date(today.getFullYear(), today.getMonth(), today.getDate() - daysAgo).getTime(),
  }));

  function getGroupName({ pinned, updatedAt }: Chat): GroupName {
    if (pinned) return 'pinned';
    return dateGroups.find(({ startsAt }) => updatedAt >= startsAt)?.name ?? 'earlier';
  }

  const groups = new Map(GROUP_NAMES.map((name) => [name, { name, chats: [] as Chat[] }]));
  for (const chat of sortNewestFirst(chats)) groups.get(getGroupName(chat))?.chats.push(chat);
  return [...groups.values()].filter((group) => group.chats.length > 0);
}
