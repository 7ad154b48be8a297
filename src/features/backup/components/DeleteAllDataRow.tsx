import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { serverOf, useServers } from '@/features/servers';
import { dismissScreens } from '@/hooks/dismiss-screens';
import { deleteAllData, leaveServer, type Leftover } from '@/services/lifecycle';
import { askForText, askToConfirm, Row, showToast, Spinner } from '@/ui';

/** Not translated. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDataRow() {
  const { t } = useTranslation('backup');
  const servers = useServers();
  const [isDeleting, setIsDeleting] = useState(false);

  const promptForConfirmation = () =>
    askForText({
      title: t('wipe.question'),
      message:
        servers.length > 0 ? `${t('wipe.message')}\n\n${t('wipe.remains')}` : t('wipe.message'),
      items: servers.map(({ name }) => name),
      field: { label: t('wipe.field', { word: CONFIRMATION_WORD }), verbatim: true },
      confirmLabel: t('wipe.confirm'),
      danger: true,
      check: (input) =>
        input.trim() === CONFIRMATION_WORD
          ? undefined
          : t('wipe.mistyped', { word: CONFIRMATION_WORD }),
    });

  const confirmRemainingSchedules = (schedules: Leftover[]) =>
    askToConfirm({
      title: t('wipe.schedulesLeft'),
      message: t('wipe.schedulesLeftMessage'),
      items: schedules.map(({ name, serverId }) =>
        [name, serverOf(serverId)?.name].filter(Boolean).join(' · '),
      ),
      confirmLabel: t('wipe.anyway'),
      danger: true,
    });

  async function deleteData() {
    const schedules = await leaveServer();
    if (schedules.length > 0 && !(await confirmRemainingSchedules(schedules))) return;
    await deleteAllData();
    showToast({ message: t('wipe.done') });
    // Replacing the tabs remounts their lists, which clears the search queries.
    if (await dismissScreens()) router.replace('/');
  }

  async function handlePress() {
    if ((await promptForConfirmation()) === null) return;
    setIsDeleting(true);
    await deleteData().finally(() => setIsDeleting(false));
  }

  return (
    <Row
      danger
      icon={Trash}
      title={t(isDeleting ? 'wipe.deleting' : 'wipe.title')}
      trailing={isDeleting && <Spinner tone="danger" />}
      disabled={isDeleting}
      aria-busy={isDeleting}
      onPress={handlePress}
    />
  );
}
