import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@/services/ids';
import { Banner, Page, Screen } from '@/ui';

import { serverHref } from '../../model/hrefs';
import type { Pairing } from '../../model/pairing';
import { serverAt } from '../../model/server-form';
import { ServerGuide } from '../list/ServerGuide';
import { ServerForm } from './ServerForm';

export function AddServerScreen() {
  const { t } = useTranslation('servers');
  const pairing = useLocalSearchParams<Partial<Pairing>>();
  const [id] = useState(newId);
  const savedServer = serverAt(pairing.url ?? '');
  const openServer = (serverId: string) => router.replace(serverHref(serverId));

  return (
    <Screen title={t('add')}>
      <Page>
        {savedServer && savedServer.id !== id ? (
          <Banner
            tone="warning"
            title={t('form.duplicate', { name: savedServer.name })}
            detail={t('pairing.known')}
            actions={[{ label: t('pairing.open'), onPress: () => openServer(savedServer.id) }]}
          />
        ) : (
          <>
            {!!pairing.url && (
              <Banner tone="muted" title={t('pairing.title')} detail={t('pairing.caution')} />
            )}
            <ServerForm
              key={JSON.stringify(pairing)}
              id={id}
              pairing={pairing}
              onSaved={() => openServer(id)}
            />
            {!pairing.url && <ServerGuide />}
          </>
        )}
      </Page>
    </Screen>
  );
}
