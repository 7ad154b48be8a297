import { parseAddress } from '@consort/engine/net';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AddressField,
  confirmExposure,
  rethrowWithLoopbackHint,
  sameOrigin,
  SecretField,
  SubmitButton,
  useSavingForm,
} from '@/features/access';
import { FormField } from '@/ui';

import { readPairingLink, type Pairing } from '../../model/pairing';
import type { Server } from '../../model/records';
import { saveServer } from '../../model/server-changes';
import { serverFormSchema } from '../../model/server-form';

interface Props {
  id: string;
  /** The server that is being edited. */
  savedServer?: Server;
  pairing?: Partial<Pairing>;
  onSaved: () => void;
}

export function ServerForm({ id, savedServer, pairing, onSaved }: Props) {
  const { t } = useTranslation(['servers', 'access']);
  const { form, submission } = useSavingForm({
    schema: serverFormSchema(id),
    defaultValues: {
      address: savedServer?.baseUrl ?? pairing?.url ?? '',
      token: pairing?.token ?? '',
      name: savedServer?.name ?? '',
    },
    confirm: ({ address }) => confirmExposure(address),
    save: ({ address, token, name }) =>
      saveServer({ id, name, baseUrl: address.baseUrl }, token).catch((error: unknown) =>
        rethrowWithLoopbackHint(error, address),
      ),
    onSaved,
  });
  const addressInput = useWatch({ control: form.control, name: 'address' });
  const address = parseAddress(addressInput);
  const savedTokenHint = sameOrigin(addressInput, savedServer?.baseUrl)
    ? 'access:secretKept'
    : 'access:secretStays';

  /** Fills both fields if the value of `fieldName` is a pairing link. */
  const applyPairingLink = (fieldName: 'address' | 'token') => {
    const link = readPairingLink(form.getValues(fieldName));
    if (!link) return;
    if (savedServer && !sameOrigin(link.url, savedServer.baseUrl)) {
      form.resetField(fieldName);
      form.setError(fieldName, { message: t('token.otherServer') });
      return;
    }
    form.setValue('address', link.url, { shouldValidate: true });
    form.setValue('token', link.token, { shouldValidate: true });
  };

  return (
    <>
      <AddressField
        control={form.control}
        name="address"
        rules={{ onChange: () => applyPairingLink('address') }}
        placeholder="http://nas.local:8787"
        hint={
          'problem' in address
            ? t('form.addressHint')
            : t('form.resolved', { url: address.baseUrl })
        }
      />
      <SecretField
        control={form.control}
        name="token"
        rules={{ onChange: () => applyPairingLink('token') }}
        label={t('form.token')}
        hint={t(savedServer ? savedTokenHint : 'form.tokenHint')}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <FormField
        control={form.control}
        name="name"
        label={t('access:nameLabel')}
        placeholder={t('access:optional')}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t(savedServer ? 'form.save' : 'form.connect')} {...submission} />
    </>
  );
}
