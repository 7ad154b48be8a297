import type { Subject } from '@/services/lifecycle';

import type { Chat } from './chat';

/** A chat keeps its own copy of each note, so it depends on none. */
export function dependsOn({ model, participants }: Chat, subject: Subject): boolean {
  if (subject.kind === 'provider') return model?.provider === subject.id;
  return participants.some(({ kind, serverId, id }) =>
    subject.kind === 'server'
      ? serverId === subject.id
      : kind === subject.kind && id === subject.id && serverId === subject.serverId,
  );
}
