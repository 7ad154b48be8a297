import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPicker } from '@/features/folders';
import { useOpenDetail } from '@/hooks/use-panes';
import { IconButton, showMenu, showToast, type MenuItem } from '@/ui';

import {
  confirmAndClearHistory,
  confirmAndDeleteJob,
  moveJobOrExplain,
} from '../actions/job-actions';
import { useRunJob } from '../hooks/use-run-job';
import { getEditorHref } from '../model/hrefs';
import type { Job } from '../model/job';
import { duplicateJob } from '../model/job-changes';
import { getJobRuns, isActive, markRunsRead } from '../model/runs/run';

export function JobMenuButton({ job, onDeleted }: { job: Job; onDeleted?: () => void }) {
  const { t } = useTranslation(['jobs', 'common']);
  const openDetail = useOpenDetail();
  const runJob = useRunJob(openDetail);
  const [isFolderPickerOpen, setIsFolderPickerOpen] = useState(false);

  function handleDuplicate() {
    const copy = duplicateJob(job);
    showToast({
      message: t(copy.schedule ? 'duplicatedPaused' : 'duplicated', { name: copy.name }),
      action: { label: t('common:edit'), onPress: () => openDetail(getEditorHref(copy.id)) },
    });
  }

  async function handleDelete() {
    if (await confirmAndDeleteJob(job)) onDeleted?.();
  }

  function showActions() {
    const hasDefaults = job.inputs.some(({ defaultValue }) => defaultValue);
    const hasHistory = getJobRuns(job.id).some((run) => !isActive(run));
    const hasNewRuns = getJobRuns(job.id).some(({ isNew }) => isNew);
    const items: (MenuItem | false)[] = [
      hasDefaults && {
        icon: TextCursorInput,
        label: t('inputs.runWithOthers'),
        onPress: () => runJob(job, job.inputs),
      },
      hasNewRuns && {
        icon: CheckCheck,
        label: t('history.markRead'),
        onPress: () => markRunsRead(job.id),
      },
      { icon: Pencil, label: t('common:edit'), onPress: () => openDetail(getEditorHref(job.id)) },
      { icon: FolderInput, label: t('common:move'), onPress: () => setIsFolderPickerOpen(true) },
      { icon: Copy, label: t('duplicate'), onPress: handleDuplicate },
      hasHistory && {
        icon: Eraser,
        label: t('history.clear'),
        onPress: () => confirmAndClearHistory(job),
      },
      { icon: Trash, label: t('common:delete'), danger: true, onPress: handleDelete },
    ];
    showMenu({ title: job.name, items: items.filter((item) => item !== false) });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:moreFor', { name: job.name })}
        onPress={showActions}
      />
      <FolderPicker
        kind="jobs"
        open={isFolderPickerOpen}
        onClose={() => setIsFolderPickerOpen(false)}
        value={job.folderId}
        onChoose={(folderId) => moveJobOrExplain(job, folderId)}
      />
    </>
  );
}
