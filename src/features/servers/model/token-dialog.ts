import type { z } from 'zod/v4';

import { secretField } from '@/features/access';
import { i18n } from '@/i18n';
import { askForText } from '@/ui';

import { servers } from './records';
import { saveServer } from './server-changes';
import { createServerTokenSchema } from './server-form';

const t = i18n.getFixedT(null, 'servers');

/** Keeps a token dialog open until `saveToken` succeeds. Resolves to false if it is cancelled. */
export async function promptForToken(
  question: { title: string; message: string },
  saveToken: (token: string) => Promise<void>,
  tokenSchema: z.ZodType<string, string> = secretField,
): Promise<boolean> {
  const answer = await askForText({
    ...question,
    field: { label: t('form.token'), verbatim: true, secureTextEntry: true },
    confirmLabel: t('form.connect'),
    cancelLabel: t('token.later'),
    async check(input) {
      const { data: token, error } = tokenSchema.safeParse(input);
      if (token) await saveToken(token);
      return error?.issues[0]?.message;
    },
  });
  return answer !== null;
}

const openPrompts = new Map<string, Promise<boolean>>();

/** Prompts for a saved server's new token. Concurrent calls for one server share one dialog. */
export async function askForToken(serverId: string): Promise<boolean> {
  const server = servers.get(serverId);
  if (!server) return false;
  const question = {
    title: t('token.title', { name: server.name }),
    message: t('token.message', { host: new URL(server.baseUrl).host }),
  };
  const prompt =
    openPrompts.get(serverId) ??
    promptForToken(
      question,
      (token) => saveServer(server, token),
      createServerTokenSchema(server.baseUrl),
    ).finally(() => openPrompts.delete(serverId));
  openPrompts.set(serverId, prompt);
  return prompt;
}
