import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormField, Page, Screen } from '@/ui';

import { useJobForm } from '../../hooks/use-job-form';
import { getErrorMessage } from '../../model/editor/form-errors';
import type { ChatExtras } from '../../model/editor/new-job';
import type { Job } from '../../model/job';
import { DetailsSection } from './DetailsSection';
import { InputsSection } from './InputsSection';
import { NotesSection } from './NotesSection';
import { PromptSection } from './PromptSection';
import { ScheduleSection } from './ScheduleSection';
import { StepsSection } from './StepsSection';
import { TargetSection } from './TargetSection';

interface Props {
  title: string;
  initialJob: Job;
  chatExtras?: ChatExtras;
  onSaved: (job: Job) => void;
}

export function JobEditor({ title, initialJob, chatExtras, onSaved }: Props) {
  const { t } = useTranslation(['jobs', 'common']);
  const { form, values, serverModels, errors, save } = useJobForm(initialJob, onSaved);
  const isServerJob = values.target === 'server';
  const [firstError] = errors;

  return (
    <Screen
      title={title}
      actions={<Button compact variant="primary" label={t('common:save')} onPress={save} />}
      pinned={
        firstError && (
          <Banner
            title={t('editor.problems', { count: errors.length })}
            detail={firstError.summary}
          />
        )
      }
    >
      <FormProvider {...form}>
        <Page>
          {!!chatExtras?.omittedNames.length && (
            <Banner
              tone="warning"
              title={t('editor.omitted')}
              detail={t('editor.omittedHint', { names: chatExtras.omittedNames.join(', ') })}
            />
          )}
          <FormField
            control={form.control}
            name="name"
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
            error={getErrorMessage(errors, 'name')}
          />
          <DetailsSection modelSource={isServerJob ? serverModels : undefined} errors={errors} />
          <PromptSection suggestions={chatExtras?.promptSuggestions} errors={errors} />
          <StepsSection errors={errors} />
          <InputsSection errors={errors} />
          <NotesSection errors={errors} />
          <TargetSection errors={errors} />
          {isServerJob && <ScheduleSection errors={errors} />}
        </Page>
      </FormProvider>
    </Screen>
  );
}
