import { BUILT_IN_PROVIDERS, type BuiltInProviderId } from '@consort/engine/providers';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v4';

import { SecretField, secretField, SubmitButton, useSavingForm } from '@/features/access';
import { Icon, Row, Section } from '@/ui';

import { saveKey } from '../../model/key-changes';
import { issuerOf } from '../../model/key-issuer';
import { providerNameOf, useLostSecrets, type ProviderKey } from '../../model/keys';

interface Props {
  provider: BuiltInProviderId;
  savedKey?: ProviderKey;
  onSaved: () => void;
}

export function KeyForm({ provider, savedKey, onSaved }: Props) {
  const { t } = useTranslation('providers');
  const { name, keysUrl } = BUILT_IN_PROVIDERS[provider];
  const replacing = useLostSecrets((lost) => !!savedKey && !lost[provider]);
  const ownKey = secretField.superRefine((key, context) => {
    const issuer = issuerOf(key) ?? provider;
    if (issuer !== provider)
      context.addIssue(t('key.foreign', { issuer: providerNameOf(issuer), name }));
  });
  const { form, submission } = useSavingForm({
    schema: z.object({ key: ownKey }),
    defaultValues: { key: '' },
    save: ({ key }) => saveKey({ id: provider, label: name, baseUrl: null }, key),
    onSaved,
  });

  return (
    <>
      <SecretField
        control={form.control}
        name="key"
        label={t('key.label')}
        hint={t(replacing ? 'key.replaceHint' : 'key.hint', { name })}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('key.save')} {...submission} />
      <Section title={t('key.needOne')}>
        <Row
          role="link"
          title={t('key.get', { name })}
          detail={new URL(keysUrl).host}
          trailing={<Icon icon={ExternalLink} size={16} />}
          onPress={() => openURL(keysUrl)}
        />
      </Section>
    </>
  );
}
