import { parseEndpoint } from '@consort/engine/providers';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v4';

import {
  AddressField,
  addressField,
  confirmExposure,
  nameField,
  optionalSecretField,
  rethrowWithLoopbackHint,
  sameOrigin,
  SecretField,
  SubmitButton,
  useSavingForm,
} from '@/features/access';
import { FormField } from '@/ui';

import { useHasKey } from '../../hooks/use-keys';
import { saveKey } from '../../model/key-changes';
import type { ProviderKey } from '../../model/keys';

const schema = z.object({
  address: addressField(parseEndpoint),
  key: optionalSecretField,
  name: nameField,
});

interface Props {
  provider: string;
  savedKey?: ProviderKey;
  onSaved: () => void;
}

export function EndpointForm({ provider, savedKey, onSaved }: Props) {
  const { t } = useTranslation(['providers', 'access']);
  const { form, submission } = useSavingForm({
    schema,
    defaultValues: { address: savedKey?.baseUrl ?? '', key: '', name: savedKey?.label ?? '' },
    confirm: ({ address }) => confirmExposure(address),
    save: ({ address, key, name }) =>
      saveKey({ id: provider, label: name || address.host, baseUrl: address.baseUrl }, key).catch(
        (error: unknown) => rethrowWithLoopbackHint(error, address),
      ),
    onSaved,
  });
  const addressInput = useWatch({ control: form.control, name: 'address' });
  const endpoint = parseEndpoint(addressInput);
  const hasSecret = useHasKey(provider) && !!savedKey?.keyRef;
  const savedKeyHint = sameOrigin(addressInput, savedKey?.baseUrl)
    ? 'access:secretKept'
    : 'access:secretStays';

  return (
    <>
      <AddressField
        control={form.control}
        name="address"
        placeholder="http://nas.local:11434"
        hint={
          'problem' in endpoint
            ? t('endpoint.addressHint')
            : t('endpoint.resolved', { url: endpoint.chatUrl })
        }
      />
      <SecretField
        control={form.control}
        name="key"
        label={t('key.label')}
        placeholder={t('access:optional')}
        hint={t(hasSecret ? savedKeyHint : 'endpoint.keyHint')}
      />
      <FormField
        control={form.control}
        name="name"
        label={t('access:nameLabel')}
        placeholder={t('access:optional')}
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('key.save')} {...submission} />
    </>
  );
}
