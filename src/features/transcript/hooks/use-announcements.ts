import { answerOf, type Message } from '@consort/engine/transcript';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { i18n } from '@/i18n';

import { endingOf } from '../model/ending';

const SPOKEN_LENGTH = 300;

const awaited = (message: Message) => message.steps.find((step) => step.awaitingApproval);

function newsOf(before: Message, message: Message): string | undefined {
  if (before.id !== message.id || before.status !== 'streaming') return undefined;
  if (message.status !== 'streaming') {
    const opening = answerOf(message)
      .slice(0, SPOKEN_LENGTH)
      .replace(/[*#`|]/g, '');
    return endingOf(message)?.title ?? i18n.t('finished', { ns: 'transcript', opening });
  }
  const step = awaited(message);
  return step && step.id !== awaited(before)?.id
    ? i18n.t('approval.title', { ns: 'transcript', name: step.name })
    : undefined;
}

/** Tells a screen reader when the newest reply ends or needs the user. */
export function useAnnouncements(newest: Message | undefined): void {
  const last = useRef(newest);
  useEffect(() => {
    const news = last.current && newest && newsOf(last.current, newest);
    last.current = newest;
    if (news) AccessibilityInfo.announceForAccessibility(news);
  }, [newest]);
}
