import { useTranslation } from 'react-i18next';

import { Page, Screen } from '@/ui';

import { addToolServer } from '../../model/administration';
import { RelayForm } from '../connect/RelayForm';
import { ServerRoute, type ServerRouteProps } from '../ServerRoute';

export const AddToolServerScreen = () => <ServerRoute screen={AddToolServer} />;

function AddToolServer({ server }: ServerRouteProps) {
  const { t } = useTranslation('servers');
  return (
    <Screen title={t('tools.add')}>
      <Page>
        <RelayForm
          hasNameField
          placeholder="https://tools.example.com/mcp"
          hint={t('tools.addressHint')}
          save={(fields) => addToolServer(server.id, fields)}
        />
      </Page>
    </Screen>
  );
}
