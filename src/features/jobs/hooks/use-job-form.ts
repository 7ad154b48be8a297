import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { knownModels, useProviderKeys } from '@/features/providers';
import { useLiveParticipants, useParticipants, useServerModels } from '@/features/servers';
import { useLeaveGuard } from '@/ui';

import { validateForm } from '../model/editor/form-errors';
import { toFormValues, toJob, type JobFormValues } from '../model/editor/job-form';
import type { Job } from '../model/job';
import { saveJob } from '../model/job-changes';

/**
 * The editor's state. Most rules span several fields or depend on stored records, so `errors` are
 * derived from the values on each render instead of being kept in the form.
 */
export function useJobForm(initialJob: Job, onSaved: (job: Job) => void) {
  const form = useForm<JobFormValues>({ defaultValues: toFormValues(initialJob) });
  const values = useWatch({
    control: form.control,
    compute: (currentValues: JobFormValues) => currentValues,
  });
  const releaseLeaveGuard = useLeaveGuard(form.formState.isDirty);

  // On a tablet the list beside the editor can move the job, and Save must not undo that.
  const { resetField } = form;
  useEffect(() => {
    resetField('folderId', { defaultValue: initialJob.folderId });
  }, [resetField, initialJob.folderId]);

  // Validation reads keys and participants from their stores, so a change to either must render.
  useProviderKeys();
  useParticipants();
  useLiveParticipants();
  const serverModels = useServerModels(values.target === 'server' ? values.serverId : null);
  const models = values.target === 'server' ? serverModels.models : knownModels();
  const errors = validateForm(values, initialJob, models);

  // A blank form shows no errors before the first Save. A job that is already broken shows them.
  const [showsErrors, setShowsErrors] = useState(initialJob.prompt !== '' && errors.length > 0);

  async function save(): Promise<void> {
    Keyboard.dismiss();
    if (errors.length > 0) return setShowsErrors(true);
    const job = toJob(values, initialJob);
    await saveJob(job);
    releaseLeaveGuard();
    onSaved(job);
  }

  return { form, values, serverModels, errors: showsErrors ? errors : [], save };
}
