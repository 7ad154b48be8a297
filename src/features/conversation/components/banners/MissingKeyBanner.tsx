import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { addKeyHref, providerNameOf, useProviderKeys } from '@/features/providers';
import { Banner } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';

/** `provider` is undefined when the chat has no model. */
export function MissingKeyBanner({ provider }: { provider: string | undefined }) {
  const { t } = useTranslation('conversation');
  const { openSheet } = useChatContext();
  const hasOtherKeys = useProviderKeys().some(({ id }) => id !== provider);
  const chooseModel = { label: t('model.choose'), onPress: () => openSheet('model') };
  const addKey = {
    label: t('remedy.addKey'),
    onPress: () => router.navigate(addKeyHref(provider ? { provider } : {})),
  };

  if (provider) {
    return (
      <Banner
        tone="warning"
        title={t('banner.missingKey', { provider: providerNameOf(provider) })}
        detail={t('banner.missingKeyHint')}
        actions={hasOtherKeys ? [addKey, chooseModel] : [addKey]}
      />
    );
  }
  if (hasOtherKeys) {
    return <Banner tone="muted" title={t('banner.noModel')} actions={[chooseModel]} />;
  }
  return (
    <Banner
      tone="warning"
      title={t('banner.noKeys')}
      detail={t('banner.noKeysHint')}
      actions={[addKey]}
    />
  );
}
