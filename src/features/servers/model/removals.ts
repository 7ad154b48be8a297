import { confirmRemoval } from '@/features/access';
import { i18n } from '@/i18n';
import { leaveServer } from '@/services/lifecycle';
import { askToConfirm } from '@/ui';

import { removeAgent, removeToolServer } from './administration';
import type { Server, StoredAgent, StoredToolServer } from './records';
import { removeServer } from './server-changes';

const t = i18n.getFixedT(null, ['servers', 'common']);

// Each function asks for confirmation and resolves to true if the item was removed.

export async function askToUninstall(agent: StoredAgent): Promise<boolean> {
  const { name, serverId, idOnServer } = agent;
  const confirmed = await confirmRemoval(
    { kind: 'agent', serverId, id: idOnServer },
    {
      title: t('agent.uninstallTitle', { name }),
      message: t('agent.uninstallMessage'),
      confirmLabel: t('agent.uninstall'),
    },
  );
  if (confirmed) await removeAgent(agent);
  return confirmed;
}

export async function askToRemoveToolServer(toolServer: StoredToolServer): Promise<boolean> {
  const { name, serverId, idOnServer } = toolServer;
  const confirmed = await confirmRemoval(
    { kind: 'toolServer', serverId, id: idOnServer },
    {
      title: t('remove.title', { name }),
      message: t('tools.removeMessage'),
      confirmLabel: t('common:remove'),
    },
  );
  if (confirmed) await removeToolServer(toolServer);
  return confirmed;
}

export async function askToRemoveServer({ id, name }: Server): Promise<boolean> {
  const question = {
    title: t('remove.title', { name }),
    message: t('remove.message'),
    confirmLabel: t('common:remove'),
  };
  if (!(await confirmRemoval({ kind: 'server', id }, question))) return false;
  const remainingSchedules = await leaveServer(id);
  const confirmed =
    remainingSchedules.length === 0 ||
    (await askToConfirm({
      title: t('remove.leftTitle'),
      message: t('remove.leftMessage', { name }),
      items: remainingSchedules.map((schedule) => schedule.name),
      confirmLabel: t('remove.anyway'),
      danger: true,
    }));
  if (confirmed) await removeServer(id);
  return confirmed;
}
