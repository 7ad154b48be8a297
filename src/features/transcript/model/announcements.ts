import { answerOf, type Message } from '@consort/engine/transcript';

import { i18n } from '@/i18n';
import { createSnippet } from '@/services/snippet';

import { endingOf } from './ending';

const MAX_SPOKEN_LENGTH = 300;

const findAwaitingStep = (message: Message) => message.steps.find((step) => step.awaitingApproval);

/** Returns the screen reader announcement for the change from `previous` to `current`, if any. */
export function getAnnouncement(previous: Message, current: Message): string | undefined {
  if (previous.id !== current.id || previous.status !== 'streaming') return undefined;
  if (current.status !== 'streaming') {
    const opening = createSnippet(answerOf(current), MAX_SPOKEN_LENGTH);
    return endingOf(current)?.title ?? i18n.t('finished', { ns: 'transcript', opening });
  }
  const step = findAwaitingStep(current);
  if (!step || step.id === findAwaitingStep(previous)?.id) return undefined;
  return i18n.t('approval.title', { ns: 'transcript', name: step.name });
}
