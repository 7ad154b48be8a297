import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod/v4';

import { SubmitButton, useSavingForm } from '@/features/access';
import { useGoBack } from '@/hooks/use-go-back';
import { saved } from '@/services/storage';
import { getPreferences, instructionsField, setPreferences } from '@/stores/preferences';
import { FormField, Page, Screen } from '@/ui';

const schema = z.object({ defaultInstructions: instructionsField });

export function InstructionsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { form, submission } = useSavingForm({
    schema,
    defaultValues: { defaultInstructions: getPreferences().defaultInstructions },
    save(values) {
      setPreferences(values);
      return saved();
    },
    onSaved: useGoBack(),
  });
  return (
    <Screen title={t('instructions.title')}>
      <Page>
        <FormField
          control={form.control}
          name="defaultInstructions"
          multiline
          label={t('instructions.label')}
          placeholder={t('instructions.example')}
          hint={t('instructions.hint')}
          style={styles.text}
        />
        <SubmitButton label={t('common:save')} {...submission} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 200 } });
