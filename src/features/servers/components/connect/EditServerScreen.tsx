import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';
import { Page, Screen } from '@/ui';

import { ServerRoute, type ServerRouteProps } from '../ServerRoute';
import { ServerForm } from './ServerForm';

export const EditServerScreen = () => <ServerRoute screen={EditServer} />;

function EditServer({ server }: ServerRouteProps) {
  const { t } = useTranslation('servers');
  const goBack = useGoBack();
  return (
    <Screen title={t('edit')}>
      <Page>
        <ServerForm id={server.id} savedServer={server} onSaved={goBack} />
      </Page>
    </Screen>
  );
}
