import { router } from 'expo-router';

import { addKeyHref } from '@/features/providers';
import { askForToken } from '@/features/servers';
import { describeFault, i18n } from '@/i18n';
import { askToConfirm } from '@/ui';

import { getEditorHref } from '../model/hrefs';
import type { Job } from '../model/job';
import { describeProblemWithLocation } from '../model/problem-text';
import type { Blocker } from '../model/runs/preflight';
import type { Problem } from '../model/validation';

const MAX_LISTED_PROBLEMS = 6;

const t = i18n.getFixedT(null, ['jobs', 'common']);

const offerRemedy = (dialog: Parameters<typeof askToConfirm>[0]) =>
  askToConfirm({ ...dialog, cancelLabel: t('common:close') });

async function explainProblems(job: Job, problems: Problem[]): Promise<void> {
  const needsOnlyKey =
    job.target === 'device' && problems.every(({ code }) => code === 'key_missing');
  const isAccepted = await offerRemedy({
    title: t('blocked.invalid'),
    message: t('blocked.nothingBilled'),
    items: problems
      .slice(0, MAX_LISTED_PROBLEMS)
      .map((problem) => describeProblemWithLocation(problem, job)),
    confirmLabel: t(needsOnlyKey ? 'blocked.addKey' : 'edit'),
  });
  if (isAccepted)
    router.navigate(needsOnlyKey ? addKeyHref({ provider: job.provider }) : getEditorHref(job.id));
}

/** Tells the user why `job` did not start and offers the remedy. Resolves to true to retry. */
export async function explainBlocker(job: Job, blocker: Blocker): Promise<boolean> {
  if (blocker.type === 'invalid') {
    await explainProblems(job, blocker.problems);
    return false;
  }
  if (blocker.type === 'server') {
    if (blocker.status === 'unauthorized') {
      await askForToken(blocker.serverId);
      return false;
    }
    return offerRemedy({
      title: t('blocked.unreachable', { name: blocker.name }),
      message: t('blocked.unreachableHint'),
      confirmLabel: t('common:retry'),
    });
  }
  const { title, detail } = describeFault(blocker.fault);
  const message = t('blocked.provider', { name: blocker.name, detail });
  if (blocker.fault.code !== 'key_rejected')
    return offerRemedy({ title, message, confirmLabel: t('common:retry') });
  if (await offerRemedy({ title, message, confirmLabel: t('blocked.replaceKey') }))
    router.navigate(addKeyHref({ provider: job.provider }));
  return false;
}
