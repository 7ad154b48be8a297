import { useTranslation } from 'react-i18next';

import { Status, Text, type StatusTone } from '@/ui';

import { isChanging } from '../model/checks';
import type { Participant } from '../model/participants';
import { useServer, type Server } from '../model/records';

const TONES: Record<Participant['status'] | Server['status'], StatusTone> = {
  unknown: 'muted',
  reachable: 'success',
  unreachable: 'danger',
  unauthorized: 'warning',
  installing: 'muted',
  updating: 'muted',
  starting: 'muted',
  online: 'success',
  busy: 'warning',
  offline: 'muted',
  error: 'danger',
};

export function StatusLabel({ status, pill }: { status: keyof typeof TONES; pill?: boolean }) {
  const { t } = useTranslation('servers');
  return (
    <Status
      pill={pill}
      label={t(`status.${status}`)}
      tone={TONES[status]}
      busy={isChanging(status)}
    />
  );
}

/** What a server last said of an agent or tool server holds only while the server answers. */
export function ParticipantStatus({
  participant,
}: {
  participant: Pick<Participant, 'serverId' | 'status'>;
}) {
  const serverStatus = useServer(participant.serverId)?.status;
  if (serverStatus === 'unauthorized') return <StatusLabel status={serverStatus} />;
  return <StatusLabel status={serverStatus === 'unreachable' ? 'offline' : participant.status} />;
}

export function StatusReason({
  status,
  statusReason,
  lines,
}: Pick<Participant, 'status' | 'statusReason'> & { lines?: number }) {
  if (!statusReason) return null;
  return (
    <Text variant="detail" tone={TONES[status]} numberOfLines={lines}>
      {statusReason}
    </Text>
  );
}
