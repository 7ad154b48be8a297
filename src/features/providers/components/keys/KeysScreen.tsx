import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Page, Screen, Section } from '@/ui';

import { useProviderKeys } from '../../hooks/use-keys';
import { addKeyHref } from '../../model/hrefs';
import { KeyRow } from './KeyRow';

export function KeysScreen() {
  const { t } = useTranslation('providers');
  const keys = useProviderKeys();
  const add = { label: t('addKey'), icon: Plus, onPress: () => router.navigate(addKeyHref()) };
  return (
    <Screen title={t('keys.title')}>
      <Page>
        {keys.length === 0 ? (
          <EmptyState
            icon={KeyRound}
            title={t('keys.empty')}
            hint={t('keys.emptyHint')}
            actions={[add]}
          />
        ) : (
          <>
            <Section hint={t('keys.hint')}>
              {keys.map((key) => (
                <KeyRow key={key.id} providerKey={key} />
              ))}
            </Section>
            <Button {...add} />
          </>
        )}
      </Page>
    </Screen>
  );
}
