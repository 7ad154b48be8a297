import { isHomeHost } from '@consort/engine/net';
import { isBuiltInProvider } from '@consort/engine/providers';
import type { ModelRef } from '@consort/engine/transcript';
import { useTranslation } from 'react-i18next';

import { getChat } from '@/features/chats';
import { providerNameOf, useProviderKeys } from '@/features/providers';
import { askToConfirm } from '@/ui';

import { updateChatSettings } from '../model/chat-settings';
import { setSendFault } from '../model/send-draft';

/** The returned function resolves to false if the user declines to send the history to the cloud. */
export function useChangeModel(chatId: string): (model: ModelRef) => Promise<boolean> {
  const { t } = useTranslation('conversation');
  const providerKeys = useProviderKeys();

  function isCloudProvider(provider: string): boolean {
    const baseUrl = providerKeys.find(({ id }) => id === provider)?.baseUrl;
    return !baseUrl || !isHomeHost(new URL(baseUrl).hostname);
  }

  async function confirmProvider(provider: string): Promise<boolean> {
    const currentProvider = getChat(chatId)?.model?.provider;
    if (!currentProvider || currentProvider === provider) return true;
    if (isBuiltInProvider(currentProvider) || !isCloudProvider(provider)) return true;
    const names = { endpoint: providerNameOf(currentProvider), provider: providerNameOf(provider) };
    return askToConfirm({
      title: t('cloudMove.title', names),
      message: t('cloudMove.message', names),
      confirmLabel: t('cloudMove.confirm'),
    });
  }

  return async (model) => {
    if (!(await confirmProvider(model.provider))) return false;
    updateChatSettings(chatId, { model });
    setSendFault(chatId, undefined);
    return true;
  };
}
