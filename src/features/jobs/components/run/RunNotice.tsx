import { useTranslation } from 'react-i18next';

import { askForToken, useServer } from '@/features/servers';
import { Banner } from '@/ui';

import { isActive, type Run } from '../../model/runs/run';

/** The transcript explains every other failure at the end of the reply. */
const UNEXPLAINED_FAILURES: Run['failure'][] = ['no_answer', 'no_step_ran', 'lost'];

/** Why an active run shows no progress, or why a run that reached its end counts as failed. */
export function RunNotice({ run }: { run: Run }) {
  const { t } = useTranslation('jobs');
  const server = useServer(run.serverId);

  if (run.failure && UNEXPLAINED_FAILURES.includes(run.failure))
    return <Banner title={t(`run.failure.${run.failure}`)} />;
  if (!isActive(run)) return null;
  if (server?.status === 'unreachable') {
    return (
      <Banner
        tone="warning"
        title={t('blocked.unreachable', { name: server.name })}
        detail={t('run.catchesUp')}
      />
    );
  }
  if (server?.status === 'unauthorized') {
    return (
      <Banner
        tone="warning"
        title={t('run.tokenRefused', { name: server.name })}
        detail={t('run.catchesUp')}
        actions={[{ label: t('enterToken'), onPress: () => askForToken(server.id) }]}
      />
    );
  }
  return null;
}
