import { isBuiltInProvider } from '@consort/engine/providers';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/use-go-back';
import { Button, Card, Page, Screen } from '@/ui';

import type { AddKeyParams } from '../../model/hrefs';
import { providerKeys } from '../../model/keys';
import { EndpointForm } from './EndpointForm';
import { KeyForm } from './KeyForm';
import { ProviderChoices } from './ProviderChoices';
import { ProviderRow } from './ProviderRow';

export function AddKeyScreen() {
  const { t } = useTranslation('providers');
  const params = useLocalSearchParams<AddKeyParams>();
  const goBack = useGoBack();
  const [provider, setProvider] = useState(params.provider);
  // A snapshot from mount, so that saving does not change the labels during the exit transition.
  const [keys] = useState(providerKeys.all);
  const savedKey = keys.find(({ id }) => id === provider);
  const onSaved = params.then === 'chat' ? () => router.replace('/chats/new') : goBack;
  const titleToChange = savedKey?.baseUrl ? 'endpoint.edit' : 'key.replace';

  return (
    <Screen title={t(savedKey ? titleToChange : 'addKey')}>
      {provider ? (
        <Page key={provider}>
          <Card>
            <ProviderRow
              provider={provider}
              actions={
                !params.provider && (
                  <Button compact label={t('change')} onPress={() => setProvider(undefined)} />
                )
              }
            />
          </Card>
          {isBuiltInProvider(provider) ? (
            <KeyForm provider={provider} savedKey={savedKey} onSaved={onSaved} />
          ) : (
            <EndpointForm provider={provider} savedKey={savedKey} onSaved={onSaved} />
          )}
        </Page>
      ) : (
        <ProviderChoices onChoose={setProvider} />
      )}
    </Screen>
  );
}
