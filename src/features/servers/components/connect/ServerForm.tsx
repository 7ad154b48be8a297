import { parseAddress } from '@consort/engine/net';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  confirmExposure,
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
  present?: Server;
  pairing?: Partial<Pairing>;
  onSaved: () => void;
}

export function ServerForm({ id, present, pairing, onSaved }: Props) {
  const { t } = useTranslation(['servers', 'access']);
  const { form, submission } = useSavingForm({
    schema: serverFormSchema(id),
    defaultValues: {
      address: present?.baseUrl ?? pairing?.url ?? '',
      token: pairing?.token ?? '',
      name: present?.name ?? '',
    },
    confirm: ({ address }) => confirmExposure(address),
    save: ({ address, token, name }) => saveServer({ id, name, baseUrl: address.baseUrl }, token),
    onSaved,
  });
  const typed = useWatch({ control: form.control, name: 'address' });
  const address = parseAddress(typed);
  const savedTokenHint = sameOrigin(typed, present?.baseUrl)
    ? 'access:secretKept'
    : 'access:secretStays';

  const takePastedLink = () => {
    const pasted = readPairingLink(form.getValues('address'));
    if (!pasted) return;
    form.setValue('address', pasted.url, { shouldValidate: true });
    form.setValue('token', pasted.token, { shouldValidate: true });
  };

  return (
    <>
      <FormField
        control={form.control}
        name="address"
        rules={{ onChange: takePastedLink }}
        verbatim
        inputMode="url"
        label={t('access:addressLabel')}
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
        label={t('form.token')}
        hint={t(present ? savedTokenHint : 'form.tokenHint')}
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
      <SubmitButton label={t('form.connect')} {...submission} />
    </>
  );
}
