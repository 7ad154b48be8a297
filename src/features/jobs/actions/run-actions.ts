import { inputsToAsk, runOutcome, type JobInput } from '@consort/engine/jobs';
import { router, type Href } from 'expo-router';

import { shareTranscript } from '@/features/chats';
import { saveAsNote } from '@/features/notes';
import { formatDate, i18n } from '@/i18n';
import { readMessages } from '@/services/storage';
import { showToast } from '@/ui';

import { getRunHref } from '../model/hrefs';
import type { Job } from '../model/job';
import { createChatFromRun } from '../model/runs/continue-in-chat';
import { resumeOnDevice } from '../model/runs/device-runs';
import { findConnectionBlocker } from '../model/runs/preflight';
import { runs, type Run } from '../model/runs/run';
import { runJob } from '../model/runs/run-control';
import { askForInputs } from './ask-for-inputs';
import { explainBlocker } from './explain-blocker';

const t = i18n.getFixedT(null, ['jobs', 'common']);

/** Runs `job` and passes the run's screen to `navigate`, or explains why it cannot run. */
export async function runAndOpen(
  job: Job,
  navigate: (href: Href) => void,
  requestedInputs: JobInput[] = inputsToAsk(job),
): Promise<void> {
  const { run, blocker } = await runJob(job, () => askForInputs(job, requestedInputs));
  if (run) navigate(getRunHref(run.id));
  if (blocker && (await explainBlocker(job, blocker)))
    await runAndOpen(job, navigate, requestedInputs);
}

/** Resumes a device run, unless a server or provider that it needs is still unavailable. */
export async function resumeRun(job: Job, run: Run): Promise<void> {
  const blocker = await findConnectionBlocker({
    ...run.snapshot,
    target: 'device',
    serverId: null,
  });
  if (!blocker) await resumeOnDevice(run);
  else if (await explainBlocker(job, blocker)) await resumeRun(job, run);
}

const getRunTitle = ({ snapshot, startedAt }: Run): string =>
  `${snapshot.name}, ${formatDate(startedAt, 'date')}`;

export const exportRun = (run: Run): Promise<void> => shareTranscript(run.id, getRunTitle(run));

export async function saveResultAsNote(run: Run): Promise<void> {
  const [, reply] = await readMessages(run.id);
  const body = (reply && runOutcome(run.snapshot.steps, reply).resultText) ?? '';
  await saveAsNote({ title: getRunTitle(run), body });
}

export async function continueInChat(run: Run): Promise<void> {
  const { id } = await createChatFromRun(run);
  router.navigate({ pathname: '/chats/[id]', params: { id } });
}

export function deleteRun({ id }: Run): void {
  const { undo, finish } = runs.takeOut(id);
  showToast({
    message: t('run.deleted'),
    action: { label: t('common:undo'), onPress: undo },
    onLapse: finish,
  });
}
