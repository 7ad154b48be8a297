import { useTranslation } from 'react-i18next';

import { Status, type StatusTone } from '@/ui';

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

export function StatusWord({ status }: { status: keyof typeof TONES }) {
  const { t } = useTranslation('servers');
  return <Status label={t(`status.${status}`)} tone={TONES[status]} busy={isChanging(status)} />;
}

/** What a server last said of an agent or tool server holds only while the server answers. */
export function ParticipantStatus({
  participant,
}: {
  participant: Pick<Participant, 'serverId' | 'status'>;
}) {
  const serverStatus = useServer(participant.serverId)?.status;
  if (serverStatus === 'unauthorized') return <StatusWord status={serverStatus} />;
  return <StatusWord status={serverStatus === 'unreachable' ? 'offline' : participant.status} />;
}
