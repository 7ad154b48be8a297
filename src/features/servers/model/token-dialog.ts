import { secretField } from '@/features/access';
import { i18n } from '@/i18n';
import { askForText } from '@/ui';

import { servers } from './records';
import { saveServer } from './server-changes';

const t = i18n.getFixedT(null, 'servers');

/** Asks for a token until `save` takes one. Gives false if the user gives up. */
export async function promptForToken(
  question: { title: string; message: string },
  save: (token: string) => Promise<void>,
): Promise<boolean> {
  const answer = await askForText({
    ...question,
    field: { label: t('form.token'), verbatim: true, secureTextEntry: true },
    confirmLabel: t('form.connect'),
    cancelLabel: t('token.later'),
    async check(typed) {
      const { data, error } = secretField.safeParse(typed);
      if (data) await save(data);
      return error?.issues[0]?.message;
    },
  });
  return answer !== null;
}

const open = new Map<string, Promise<boolean>>();

/** However many calls are refused at once, a server has one prompt. */
export async function askForToken(serverId: string): Promise<boolean> {
  const server = servers.get(serverId);
  if (!server) return false;
  const question = {
    title: t('token.title', { name: server.name }),
    message: t('token.message', { host: new URL(server.baseUrl).host }),
  };
  const prompt =
    open.get(serverId) ??
    promptForToken(question, (token) => saveServer(server, token)).finally(() =>
      open.delete(serverId),
    );
  open.set(serverId, prompt);
  return prompt;
}
