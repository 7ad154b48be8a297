import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField, IconButton, Row, Section, space } from '@/ui';

import { getErrorMessage, type FormError } from '../../model/editor/form-errors';
import type { JobFormValues } from '../../model/editor/job-form';

export function InputsSection({ errors }: { errors: FormError[] }) {
  const { t } = useTranslation(['jobs', 'common']);
  const { control } = useFormContext<JobFormValues>();
  const { fields: inputs, append, remove } = useFieldArray({ control, name: 'inputs' });
  return (
    <Section
      title={t('inputs.title')}
      hint={t('inputs.hint', { example: `{{${t('inputs.exampleName')}}}` })}
    >
      {inputs.map(({ id }, index) => {
        const label = t('inputs.numbered', { number: index + 1 });
        return (
          <View key={id} role="group" aria-label={label} style={styles.input}>
            <FormField
              verbatim
              control={control}
              name={`inputs.${index}.name`}
              label={t('inputs.name')}
              placeholder={t('inputs.exampleName')}
              error={getErrorMessage(errors, `inputs.${index}.name`)}
              accessory={
                <IconButton
                  icon={Trash}
                  size={16}
                  label={t('common:removeNamed', { name: label })}
                  onPress={() => remove(index)}
                />
              }
            />
            <FormField
              verbatim
              control={control}
              name={`inputs.${index}.defaultValue`}
              label={t('inputs.default')}
              placeholder={t('inputs.noDefault')}
              error={getErrorMessage(errors, `inputs.${index}.defaultValue`)}
            />
          </View>
        );
      })}
      <Row
        icon={Plus}
        title={t('inputs.add')}
        onPress={() => append({ name: '', defaultValue: '' })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ input: { gap: space.md, padding: space.lg } });
