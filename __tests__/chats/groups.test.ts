import { afterEach, expect, it, vi } from 'vitest';

import { blankChat } from '@/features/chats/model/chat';
import { groupChats } from '@/features/chats/model/groups';

afterEach(() => vi.unstubAllEnvs());

function getGroupName(updatedAt: string, now: string) {
  return groupChats([blankChat('chat', Date.parse(updatedAt))], Date.parse(now))[0]?.name;
}

it.each([
  ['2026-06-16T08:00', 'today'],
  ['2026-06-15T00:00', 'today'],
  ['2026-06-14T23:59', 'yesterday'],
  ['2026-06-13T23:59', 'week'],
  ['2026-06-08T00:00', 'week'],
  ['2026-06-07T23:59', 'month'],
  ['2026-05-16T00:00', 'month'],
  ['2026-05-15T23:59', 'earlier'],
])('on 15 June, a chat from %s is in the group "%s"', (updatedAt, expectedName) => {
  expect(getGroupName(updatedAt, '2026-06-15T09:00')).toBe(expectedName);
});

it('a 25-hour day at the end of daylight saving time is one day', () => {
  vi.stubEnv('TZ', 'Europe/Lisbon');
  expect(getGroupName('2026-10-25T00:10', '2026-10-26T09:00')).toBe('yesterday');
});

it('pinned chats come first, and each group is sorted newest first', () => {
  const chats = [
    blankChat('older', 2),
    { ...blankChat('pinned', 1), pinned: true },
    blankChat('newer', 3),
  ];
  expect(groupChats(chats, 3)).toMatchObject([
    { name: 'pinned', chats: [{ id: 'pinned' }] },
    { name: 'today', chats: [{ id: 'newer' }, { id: 'older' }] },
  ]);
});
