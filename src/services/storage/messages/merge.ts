import type { Message } from '@consort/engine/transcript';

import { versionsAt, withVersions, type Line } from './branches';

const isPlaceholder = ({ fault }: Message) => fault?.code === 'unreadable';

function newerOf(stored: Message, added: Message): Message {
  if (isPlaceholder(added) || stored.status === 'streaming') return stored;
  return isPlaceholder(stored) || (added.endedAt ?? 0) > (stored.endedAt ?? 0) ? added : stored;
}

const firstId = (line: Line<Message>) => line[0]?.item.id;

/** All the messages of two histories of one chat. Those that were stored keep their identity. */
export function mergeHistories(
  stored: Line<Message>,
  added: Line<Message>,
  show: 'stored' | 'added',
): Line<Message> {
  const merged: Line<Message> = [];
  for (const [at, ours] of stored.entries()) {
    const theirs = added[at];
    if (!theirs) return [...merged, ...stored.slice(at)];
    const forks = ours.earlier ?? ours.later ?? theirs.earlier ?? theirs.later;
    if (forks || ours.item.id !== theirs.item.id) {
      return [...merged, ...mergeVersions(stored.slice(at), added.slice(at), show)];
    }
    merged.push({ item: newerOf(ours.item, theirs.item) });
  }
  return [...merged, ...added.slice(stored.length)];
}

function mergeVersions(stored: Line<Message>, added: Line<Message>, show: 'stored' | 'added') {
  const versions = new Map(versionsAt(stored, 0).all.map((line) => [firstId(line), line]));
  for (const line of versionsAt(added, 0).all) {
    versions.set(firstId(line), mergeHistories(versions.get(firstId(line)) ?? [], line, show));
  }
  const shown = [...versions.keys()].indexOf(firstId(show === 'stored' ? stored : added));
  return withVersions([], 0, [...versions.values()], shown);
}
