import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/ui';

/** A form field for a URL, with the URL keyboard and no autocorrection. */
export function AddressField<Input extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormField<Input, Output>>, 'label'>,
) {
  const { t } = useTranslation('access');
  return (
    <FormField {...props} verbatim inputMode="url" enterKeyHint="next" label={t('addressLabel')} />
  );
}
