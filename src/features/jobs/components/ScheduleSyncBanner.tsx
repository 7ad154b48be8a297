import { useTranslation } from 'react-i18next';

import { askForToken, useServers } from '@/features/servers';
import { describeFault } from '@/i18n';
import { Banner } from '@/ui';

import { jobs } from '../model/job';
import { isScheduledOn, remoteSchedules } from '../model/sync/remote-schedules';
import { pushChanges } from '../model/sync/server-sync';

/** Reports schedule changes that have not reached their server: those of `jobId`, or else all. */
export function ScheduleSyncBanner({ jobId }: { jobId?: string }) {
  const { t } = useTranslation(['jobs', 'common']);
  const servers = useServers();
  const allJobs = jobs.useAll();

  const failures = remoteSchedules.useAll().flatMap((remote) => {
    const server = servers.find(({ id }) => id === remote.serverId);
    if (!server || (jobId && remote.jobId !== jobId)) return [];
    const isDeletion = !isScheduledOn(
      allJobs.find(({ id }) => id === remote.jobId),
      server.id,
    );
    const needsToken = server.status === 'unauthorized' && (isDeletion || !remote.uploadedRequest);
    const fault = needsToken ? { code: 'unauthorized' } : remote.fault;
    return fault ? { name: remote.name, server, isDeletion, needsToken, fault } : [];
  });

  const [failure, ...otherFailures] = failures;
  if (!failure) return null;
  const { name, server, isDeletion, needsToken, fault } = failure;
  const cause = describeFault(fault);
  const kind = isDeletion ? 'delete' : 'update';
  const lines = [
    fault.code === 'invalid' || fault.code === 'key_missing'
      ? cause.detail
      : t('sync.cause', { cause: cause.title }),
    t(`sync.${kind}.consequence`),
    ...(otherFailures.length > 0 ? [t('sync.others', { count: otherFailures.length })] : []),
  ];
  return (
    <Banner
      tone="warning"
      title={t(`sync.${kind}.title`, { name, server: server.name })}
      detail={lines.join(' ')}
      actions={[
        needsToken
          ? { label: t('enterToken'), onPress: () => askForToken(server.id) }
          : { label: t('common:retry'), onPress: pushChanges },
      ]}
    />
  );
}
