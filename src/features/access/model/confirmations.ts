import type { Address } from '@consort/engine/net';

import { i18n } from '@/i18n';
import { dependantsOf, type Subject } from '@/services/lifecycle';
import { askToConfirm } from '@/ui';

const DEPENDANTS_NAMED = 8;

const t = i18n.getFixedT(null, 'access');

/** Asks before anything goes over plain http to a host outside the user's own network. */
export async function confirmExposure({ exposed, host }: Address): Promise<boolean> {
  if (!exposed) return true;
  return askToConfirm({
    title: t('exposed.title'),
    message: t('exposed.message', { host }),
    confirmLabel: t('exposed.confirm'),
    danger: true,
  });
}

/** Every job is named, since it would fail unseen. Chats fill the rest of a short list. */
function dependantLines(subject: Subject): string[] {
  const all = dependantsOf(subject);
  const jobs = all.filter(({ kind }) => kind === 'job');
  const chats = all.filter(({ kind }) => kind === 'chat');
  const named = [...jobs, ...chats].slice(0, Math.max(DEPENDANTS_NAMED, jobs.length));
  const lines = named.map(({ kind, name }) => t(`usedBy.${kind}`, { name }));
  const count = all.length - named.length;
  return count > 0 ? [...lines, t('usedBy.moreChats', { count })] : lines;
}

/** Asks before something is removed, and names what uses it. */
export function confirmRemoval(
  subject: Subject,
  question: { title: string; message: string; confirmLabel: string },
): Promise<boolean> {
  const items = dependantLines(subject);
  const message =
    items.length > 0 ? `${question.message}\n\n${t('usedBy.title')}` : question.message;
  return askToConfirm({ ...question, message, items, danger: true });
}
