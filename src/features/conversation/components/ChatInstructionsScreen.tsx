import { useLocalSearchParams } from 'expo-router';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v4';

import { SubmitButton, useSavingForm } from '@/features/access';
import { EffortRow } from '@/features/providers';
import { useGoBack } from '@/hooks/use-go-back';
import { saved } from '@/services/storage';
import { effortSchema, instructionsField } from '@/stores/preferences';
import { FormField, Page, Screen, Section } from '@/ui';

import { getChatSettings, updateChatSettings } from '../model/chat-settings';

const schema = z.object({ instructions: instructionsField, effort: effortSchema });

export function ChatInstructionsScreen() {
  const { t } = useTranslation(['conversation', 'common']);
  const { id: chatId } = useLocalSearchParams<{ id: string }>();
  const { instructions, effort } = getChatSettings(chatId);
  const { form, submission } = useSavingForm({
    schema,
    defaultValues: { instructions, effort },
    save(values) {
      updateChatSettings(chatId, values);
      return saved();
    },
    onSaved: useGoBack(),
  });
  return (
    <Screen title={t('instructions.title')}>
      <Page>
        <FormField
          control={form.control}
          name="instructions"
          multiline
          label={t('instructions.label')}
          placeholder={t('instructions.example')}
          hint={t('instructions.hint')}
        />
        <Section hint={t('instructions.effortHint')}>
          <Controller
            control={form.control}
            name="effort"
            render={({ field }) => <EffortRow value={field.value} onChange={field.onChange} />}
          />
        </Section>
        <SubmitButton label={t('common:save')} {...submission} />
      </Page>
    </Screen>
  );
}
