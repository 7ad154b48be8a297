import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { newId } from '@/services/ids';
import { Banner, Page, Screen } from '@/ui';

import { serverHref } from '../../model/hrefs';
import type { Pairing } from '../../model/pairing';
import { serverAt } from '../../model/server-form';
import { ServerForm } from './ServerForm';

export function AddServerScreen() {
  const { t } = useTranslation('servers');
  const pairing = useLocalSearchParams<Partial<Pairing>>();
  const [id] = useState(newId);
  const known = serverAt(pairing.url ?? '');
  const open = (serverId: string) => router.replace(serverHref(serverId));

  return (
    <Screen title={t('add')}>
      <Page>
        {known && known.id !== id ? (
          <Banner
            tone="warning"
            title={t('form.duplicate', { name: known.name })}
            detail={t('pairing.known')}
            actions={[{ label: t('pairing.open'), onPress: () => open(known.id) }]}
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
              onSaved={() => open(id)}
            />
          </>
        )}
      </Page>
    </Screen>
  );
}
