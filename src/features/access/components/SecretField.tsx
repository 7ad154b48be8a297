import { getStringAsync } from 'expo-clipboard';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormField, IconButton } from '@/ui';

/** A field for a key or token: hidden as it is typed, and filled by one tap on Paste. */
export function SecretField<Typed extends FieldValues, Values>(
  props: ComponentProps<typeof FormField<Typed, Values>>,
) {
  const { t } = useTranslation('access');
  const { field } = useController({ control: props.control, name: props.name });
  const [shown, setShown] = useState(false);
  const accessory = field.value ? (
    <IconButton
      icon={shown ? EyeOff : Eye}
      size={18}
      label={t(shown ? 'hide' : 'show')}
      onPress={() => setShown(!shown)}
    />
  ) : (
    <Button
      compact
      variant="plain"
      label={t('paste')}
      onPress={async () => field.onChange(await getStringAsync())}
    />
  );
  return (
    <FormField
      {...props}
      verbatim
      secureTextEntry={!shown}
      importantForAutofill="no"
      accessory={accessory}
    />
  );
}
