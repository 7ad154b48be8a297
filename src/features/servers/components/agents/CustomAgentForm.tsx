import type { ModelRef } from '@consort/engine/transcript';
import { customAgentSchema, type Agent } from '@consort/protocol';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubmitButton, useSavingForm } from '@/features/access';
import { findModel, ModelPicker } from '@/features/providers';
import { useGoBack } from '@/hooks/use-go-back';
import { FormField, IconButton, Row, Section } from '@/ui';

import { useServerModels } from '../../hooks/use-server-models';
import { AgentToolsRow } from './AgentToolsRow';

interface Props {
  serverId: string;
  definition?: Agent['definition'];
  save: (fields: NonNullable<Agent['definition']>) => Promise<void>;
}

export function CustomAgentForm({ serverId, definition, save }: Props) {
  const { t } = useTranslation(['servers', 'access', 'common']);
  const { form, submission } = useSavingForm({
    schema: customAgentSchema,
    defaultValues: { name: '', description: '', instructions: '', ...definition },
    save,
    onSaved: useGoBack(),
  });
  const { control } = form;

  return (
    <>
      <FormField control={control} name="name" enterKeyHint="next" label={t('access:nameLabel')} />
      <FormField
        control={control}
        name="description"
        label={t('custom.description')}
        placeholder={t('custom.descriptionExample')}
        hint={t('custom.descriptionHint')}
        multiline
        style={styles.description}
      />
      <FormField
        control={control}
        name="instructions"
        label={t('custom.instructions')}
        placeholder={t('custom.instructionsExample')}
        multiline
      />
      <Section hint={t('custom.paidBy')} error={form.formState.errors.tools?.message}>
        <Controller
          control={control}
          name="model"
          render={({ field }) => (
            <AgentModelRow
              serverId={serverId}
              value={field.value ?? null}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="tools"
          render={({ field }) => (
            <AgentToolsRow
              serverId={serverId}
              value={field.value ?? []}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <SubmitButton label={t('common:save')} {...submission} />
    </>
  );
}

function AgentModelRow({
  serverId,
  value,
  onChange,
}: {
  serverId: string;
  value: ModelRef | null;
  onChange: (model: ModelRef | null) => void;
}) {
  const { t } = useTranslation('servers');
  const source = useServerModels(serverId);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title={t('custom.model')}
        value={
          value
            ? (findModel(source.models, value)?.displayName ?? value.modelId)
            : t('custom.defaultModel')
        }
        chevron={!value}
        onPress={() => setOpen(true)}
        actions={
          value && (
            <IconButton
              icon={X}
              size={16}
              label={t('custom.useDefaultModel')}
              onPress={() => onChange(null)}
            />
          )
        }
      />
      <ModelPicker
        open={open}
        onClose={() => setOpen(false)}
        source={source}
        value={value}
        onChoose={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 72 } });
