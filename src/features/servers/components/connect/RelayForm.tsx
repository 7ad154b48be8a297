import { newToolServerSchema, parseRemoteAddress } from '@consort/protocol';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v4';

import {
  AddressField,
  addressField,
  confirmExposure,
  optionalSecretField,
  SecretField,
  SubmitButton,
  useSavingForm,
} from '@/features/access';
import { useGoBack } from '@/hooks/use-go-back';
import { FormField } from '@/ui';

interface Props {
  /** A tool server needs a name; an A2A agent's name comes from its card. */
  hasNameField?: boolean;
  placeholder: string;
  hint: string;
  save: (fields: { name: string; url: string; token?: string }) => Promise<void>;
}

/** The form for a remote A2A agent or HTTP tool server, which the companion server connects to. */
export function RelayForm({ hasNameField, placeholder, hint, save }: Props) {
  const { t } = useTranslation(['servers', 'access', 'common']);
  const { form, submission } = useSavingForm({
    schema: z.object({
      name: hasNameField ? newToolServerSchema.shape.name : z.string(),
      address: addressField(parseRemoteAddress),
      token: optionalSecretField,
    }),
    defaultValues: { name: '', address: '', token: '' },
    confirm: ({ address }) => confirmExposure(address),
    save: ({ name, address, token }) => save({ name, url: address.url, token: token ?? undefined }),
    onSaved: useGoBack(),
  });
  const { control } = form;

  return (
    <>
      {hasNameField && (
        <FormField
          control={control}
          name="name"
          enterKeyHint="next"
          label={t('access:nameLabel')}
        />
      )}
      <AddressField control={control} name="address" placeholder={placeholder} hint={hint} />
      <SecretField
        control={control}
        name="token"
        label={t('form.token')}
        placeholder={t('access:optional')}
        hint={t('relay.tokenHint')}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('form.connect')} {...submission} />
    </>
  );
}
