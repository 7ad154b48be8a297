import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { serverOf, useServers } from '@/features/servers';
import { deleteAllData, leaveServer, type Leftover } from '@/services/lifecycle';
import { askForText, askToConfirm, Row, showToast, Spinner } from '@/ui';

/** The same in every language. */
const CONFIRMATION = 'DELETE';

export function DeleteAllDataRow() {
  const { t } = useTranslation('backup');
  const servers = useServers();
  const [deleting, setDeleting] = useState(false);

  const confirm = () =>
    askForText({
      title: t('wipe.question'),
      message:
        servers.length > 0 ? `${t('wipe.message')}\n\n${t('wipe.remains')}` : t('wipe.message'),
      items: servers.map(({ name }) => name),
      field: { label: t('wipe.field', { word: CONFIRMATION }), verbatim: true },
      confirmLabel: t('wipe.confirm'),
      danger: true,
      check: (typed) =>
        typed.trim() === CONFIRMATION ? undefined : t('wipe.mistyped', { word: CONFIRMATION }),
    });

  const confirmLeaving = (leftovers: Leftover[]) =>
    askToConfirm({
      title: t('wipe.schedulesLeft'),
      message: t('wipe.schedulesLeftMessage'),
      items: leftovers.map(({ name, serverId }) =>
        [name, serverOf(serverId)?.name].filter(Boolean).join(' · '),
      ),
      confirmLabel: t('wipe.anyway'),
      danger: true,
    });

  async function deleteEverything() {
    const leftovers = await leaveServer();
    if (leftovers.length > 0 && !(await confirmLeaving(leftovers))) return;
    await deleteAllData();
    showToast({ message: t('wipe.done') });
    router.navigate('/chats');
  }

  async function start() {
    if ((await confirm()) === null) return;
    setDeleting(true);
    await deleteEverything().finally(() => setDeleting(false));
  }

  return (
    <Row
      danger
      icon={Trash}
      title={t(deleting ? 'wipe.deleting' : 'wipe.title')}
      trailing={deleting && <Spinner tone="danger" />}
      disabled={deleting}
      aria-busy={deleting}
      onPress={start}
    />
  );
}
