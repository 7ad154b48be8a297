import type { Message } from '@consort/engine/transcript';

import { versionsAt, withVersions, type Line } from './branches';

/** Which history supplies the active version where the two diverge. */
export type MergePreference = 'stored' | 'incoming';

const isPlaceholder = ({ fault }: Message) => fault?.code === 'unreadable';

function pickNewerMessage(stored: Message, incoming: Message): Message {
  if (isPlaceholder(incoming) || stored.status === 'streaming') return stored;
  if (isPlaceholder(stored)) return incoming;
  return (incoming.endedAt ?? 0) > (stored.endedAt ?? 0) ? incoming : stored;
}

const getFirstMessageId = (line: Line<Message>) => line[0]?.item.id;

/** Returns the union of two histories of one owner. Unchanged messages keep their object identity. */
export function mergeHistories(
  stored: Line<Message>,
  incoming: Line<Message>,
  preference: MergePreference,
): Line<Message> {
  const commonPrefix: Line<Message> = [];
  for (const [index, storedNode] of stored.entries()) {
    const incomingNode = incoming[index];
    if (!incomingNode) return [...commonPrefix, ...stored.slice(index)];
    const hasVersions = [storedNode, incomingNode].some(({ earlier, later }) => earlier ?? later);
    if (hasVersions || storedNode.item.id !== incomingNode.item.id) {
      const suffix = mergeVersions(stored.slice(index), incoming.slice(index), preference);
      return [...commonPrefix, ...suffix];
    }
    commonPrefix.push({ item: pickNewerMessage(storedNode.item, incomingNode.item) });
  }
  return [...commonPrefix, ...incoming.slice(stored.length)];
}

/** Merges two histories that branch at index 0, matching versions by their first message id. */
function mergeVersions(
  stored: Line<Message>,
  incoming: Line<Message>,
  preference: MergePreference,
): Line<Message> {
  const versions = new Map(
    versionsAt(stored, 0).all.map((version) => [getFirstMessageId(version), version]),
  );
  for (const version of versionsAt(incoming, 0).all) {
    const id = getFirstMessageId(version);
    versions.set(id, mergeHistories(versions.get(id) ?? [], version, preference));
  }
  const activeId = getFirstMessageId(preference === 'stored' ? stored : incoming);
  return withVersions([], 0, [...versions.values()], [...versions.keys()].indexOf(activeId));
}
