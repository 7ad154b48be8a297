import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod/v4';

import { usePending } from '@/hooks/use-pending';
import { useLeaveGuard } from '@/ui';

import { lengthErrors } from '../model/fields';

interface Options<Typed, Values, Saved> {
  schema: z.ZodType<Values, Typed>;
  defaultValues: DefaultValues<NoInfer<Typed>>;
  /** A last question before anything is sent. */
  confirm?: (values: Values) => Promise<boolean>;
  save: (values: Values) => Promise<Saved>;
  /** Leaves the screen. It is not called if the user already has. */
  onSaved: (saved: Saved) => void;
}

export interface Submission {
  submit: () => void;
  pending: boolean;
  /** Why the last try failed. */
  fault: unknown;
}

/** A form that is saved by a call which can fail. What was typed stays until the call succeeds. */
export function useSavingForm<Typed extends FieldValues, Values, Saved>({
  schema,
  defaultValues,
  confirm,
  save,
  onSaved,
}: Options<Typed, Values, Saved>) {
  const navigation = useNavigation();
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema, { error: lengthErrors }),
    defaultValues,
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const [fault, setFault] = useState<unknown>();

  const saveIfValid = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    if (confirm && !(await confirm(values))) return;
    const saved = await save(values);
    release();
    if (navigation.isFocused()) onSaved(saved);
  });
  const [submit, pending] = usePending(() => {
    setFault(undefined);
    return saveIfValid();
  }, setFault);

  const submission: Submission = { submit, pending, fault };
  return { form, submission };
}
