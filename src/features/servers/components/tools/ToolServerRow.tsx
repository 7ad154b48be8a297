import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Cluster, Row, Status, Text, Tile } from '@/ui';

import type { StoredToolServer } from '../../model/records';
import { ParticipantStatus, StatusReason } from '../ParticipantStatus';

export function ToolServerRow({
  toolServer,
  ...props
}: { toolServer: StoredToolServer } & Partial<ComponentProps<typeof Row>>) {
  const { t } = useTranslation('servers');
  const { name, remoteHost, origin, enabled, tools } = toolServer;
  return (
    <Row
      {...props}
      leading={<Tile icon={Wrench} />}
      title={name}
      detail={remoteHost ?? t(`tools.origin.${origin}`)}
    >
      <Cluster>
        {enabled ? (
          <ParticipantStatus participant={toolServer} />
        ) : (
          <Status label={t('tools.off')} />
        )}
        <Text variant="detail" tone="subtle">
          {t('tools.count', { count: tools.length })}
        </Text>
      </Cluster>
      <StatusReason {...toolServer} lines={props.lines} />
    </Row>
  );
}
