import { useTranslation } from 'react-i18next';

import { Page, Screen } from '@/ui';

import { addAgent } from '../../model/administration';
import { RelayForm } from '../connect/RelayForm';
import { ServerRoute, type ServerRouteProps } from '../ServerRoute';

export const AddA2aAgentScreen = () => <ServerRoute screen={AddA2aAgent} />;

function AddA2aAgent({ server }: ServerRouteProps) {
  const { t } = useTranslation('servers');
  return (
    <Screen title={t('remote.new')}>
      <Page>
        <RelayForm
          placeholder="https://agent.example.com"
          hint={t('remote.addressHint')}
          save={({ url, token }) => addAgent(server.id, { url, token })}
        />
      </Page>
    </Screen>
  );
}
