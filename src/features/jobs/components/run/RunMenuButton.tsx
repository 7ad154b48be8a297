import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';
import { formatDate } from '@/i18n';
import { IconButton, showMenu } from '@/ui';

import { continueInChat, deleteRun, exportRun, saveResultAsNote } from '../../actions/run-actions';
import { getEditorHref } from '../../model/hrefs';
import type { Run } from '../../model/runs/run';

export function RunMenuButton({ run }: { run: Run }) {
  const { t } = useTranslation('jobs');
  const goBack = useGoBack();

  function handleDelete() {
    goBack();
    deleteRun(run);
  }

  const showActions = () =>
    showMenu({
      title: run.snapshot.name,
      subtitle: formatDate(run.startedAt, 'dateTime'),
      items: [
        { icon: MessageCircle, label: t('run.continueInChat'), onPress: () => continueInChat(run) },
        {
          icon: NotebookPen,
          label: t('run.saveAsNote'),
          disabled: !run.resultSnippet,
          onPress: () => saveResultAsNote(run),
        },
        { icon: Share, label: t('run.export'), onPress: () => exportRun(run) },
        {
          icon: Pencil,
          label: t('edit'),
          onPress: () => router.navigate(getEditorHref(run.jobId)),
        },
        { icon: Trash, label: t('run.delete'), danger: true, onPress: handleDelete },
      ],
    });

  return <IconButton icon={Ellipsis} label={t('run.more')} onPress={showActions} />;
}
