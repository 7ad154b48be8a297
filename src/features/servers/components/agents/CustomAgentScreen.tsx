import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { FaultBanner } from '@/features/access';
import { Loading, Page, Screen } from '@/ui';

import { addAgent, changeAgent } from '../../model/administration';
import { callServer } from '../../model/call-server';
import { ServerRoute, type ServerRouteProps } from '../ServerRoute';
import { CustomAgentForm } from './CustomAgentForm';

export const CustomAgentScreen = () => <ServerRoute screen={CustomAgent} />;

function CustomAgent({ server, item }: ServerRouteProps) {
  const { t } = useTranslation('servers');
  return (
    <Screen title={t(item ? 'custom.edit' : 'custom.new')}>
      <Page>
        {item ? (
          <SavedAgentForm serverId={server.id} idOnServer={item} />
        ) : (
          <CustomAgentForm serverId={server.id} save={(fields) => addAgent(server.id, fields)} />
        )}
      </Page>
    </Screen>
  );
}

/** Fetches the definition on each mount, because another device may have changed it. */
function SavedAgentForm(agent: { serverId: string; idOnServer: string }) {
  const { t } = useTranslation();
  const { serverId, idOnServer } = agent;
  const { data, error, refetch } = useQuery({
    queryKey: ['agentDefinition', serverId, idOnServer],
    queryFn: ({ signal }) => callServer(serverId, (client) => client.agent(idOnServer, signal)),
    gcTime: 0,
  });
  if (data)
    return (
      <CustomAgentForm
        serverId={serverId}
        definition={data.definition}
        save={(fields) => changeAgent(agent, fields)}
      />
    );
  return error ? (
    <FaultBanner fault={error} actions={[{ label: t('retry'), onPress: () => refetch() }]} />
  ) : (
    <Loading />
  );
}
