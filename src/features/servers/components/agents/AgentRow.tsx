import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Cluster, Row, Status, Text, Tile } from '@/ui';

import { canUpdate } from '../../model/administration';
import type { StoredAgent } from '../../model/records';
import { formatVersion } from '../../model/labels';
import { ParticipantStatus, StatusReason } from '../ParticipantStatus';

export function AgentRow({
  agent,
  ...props
}: { agent: StoredAgent } & Partial<ComponentProps<typeof Row>>) {
  const { t } = useTranslation('servers');
  return (
    <Row
      {...props}
      leading={<Tile name={agent.name} />}
      title={agent.name}
      detail={agent.description}
    >
      <Cluster>
        <ParticipantStatus participant={agent} />
        <Text variant="detail" tone="subtle">
          {formatVersion(agent.version)}
        </Text>
        {canUpdate(agent) && <Status pill tone="warning" label={t('agent.update')} />}
      </Cluster>
      <StatusReason {...agent} lines={props.lines} />
    </Row>
  );
}
