import type { FaultCode } from '@consort/engine/core';
import { isBuiltInProvider } from '@consort/engine/providers';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { addKeyHref } from '@/features/providers';
import type { Action } from '@/ui';

import { useChatSettings } from '../model/chat-settings';
import { useChatContext } from './use-chat-context';

/** The remedies for a failed model request, the most likely one first. */
export function useFaultActions(code: FaultCode | undefined, onRetry: () => unknown): Action[] {
  const { t } = useTranslation(['conversation', 'common']);
  const { chatId, openSheet } = useChatContext();
  const provider = useChatSettings(chatId).model?.provider ?? '';
  const openKeyForm = () => router.navigate(addKeyHref({ provider }));
  const retry = { label: t('common:retry'), onPress: onRetry };
  const changeModel = { label: t('remedy.changeModel'), onPress: () => openSheet('model') };

  switch (code) {
    case 'key_missing':
    case 'key_rejected':
      return [{ label: t('remedy.replaceKey'), onPress: openKeyForm }, retry];
    case 'no_credit':
    case 'not_found':
    case 'invalid':
    case 'context_length':
    case 'too_large':
      return [changeModel, retry];
    case 'rate_limited':
    case 'provider_error':
      return [retry, changeModel];
    case 'unreachable':
    case 'certificate':
    case 'redirected':
    case 'bad_response':
      return isBuiltInProvider(provider)
        ? [retry]
        : [retry, { label: t('remedy.editEndpoint'), onPress: openKeyForm }];
    default:
      return [retry];
  }
}
