import { isBuiltInProvider } from '@consort/engine/providers';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Page, Screen, Section, UnreadableRecords } from '@/ui';

import { useProviderKeys } from '../../hooks/use-keys';
import { addKeyHref } from '../../model/hrefs';
import { deleteKey } from '../../model/key-changes';
import { providerKeys, providerNameOf } from '../../model/keys';
import { KeyRow } from './KeyRow';

export function KeysScreen() {
  const { t } = useTranslation(['providers', 'common']);
  const keys = useProviderKeys();
  const unreadableIds = providerKeys.useUnreadableIds();
  const getUnreadableTitle = (id: string) =>
    isBuiltInProvider(id)
      ? t('common:unreadable.key', { name: providerNameOf(id) })
      : t('common:unreadable.keyOrEndpoint');
  const add = { label: t('addKey'), icon: Plus, onPress: () => router.navigate(addKeyHref()) };
  return (
    <Screen title={t('keys.title')}>
      <Page>
        <UnreadableRecords ids={unreadableIds} getTitle={getUnreadableTitle} onDelete={deleteKey} />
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
