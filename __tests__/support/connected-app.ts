import { onTestFinished } from 'vitest';

import { updateDraftContent } from '@/features/conversation/model/draft-store';
import { sendDraft } from '@/features/conversation/model/send-draft';
import { saveKey } from '@/features/providers/model/key-changes';
import { FEATURES } from '@/features/shell/model/features';
import { stopWork } from '@/services/lifecycle';

import { standInFetch } from '../../dev/stand-in-fetch';
import { startProviderStandIn } from '../../dev/stand-ins/provider';
import { TEST_KEY } from '../../dev/test-logins';
import { startApp } from './app';

/** Launches every feature with a key for `providerId`, served by the stand-in provider. */
export async function startConnectedApp(providerId = 'anthropic') {
  const provider = await startProviderStandIn();
  const phone = await startApp(FEATURES, { fetch: standInFetch(provider.url) });
  await saveKey({ id: providerId, label: providerId, baseUrl: null }, TEST_KEY);
  onTestFinished(async () => {
    await stopWork();
    await provider.close();
  });
  return { phone, provider };
}

/** Sends `text` as the composer does, and resolves when the reply has ended. */
export function sendText(chatId: string, text: string) {
  updateDraftContent(chatId, { text });
  return sendDraft(chatId, () => undefined);
}
