import type { ModelRef } from '@consort/engine/transcript';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton, useSavingForm } from '@/features/access';
import { useGoBack } from '@/hooks/use-go-back';
import { formatNumber } from '@/i18n';
import { Card, FormField, Page, Row, Screen, Section, SwitchRow, Tile } from '@/ui';

import { correctionFormSchema } from '../../model/correction-form';
import { corrections, correctModel, modelKeyOf } from '../../model/corrections';
import { providerNameOf } from '../../model/keys';
import { cachedModels, describeModel, findModel } from '../../model/models';

const PRICES = ['input', 'output', 'cachedInput'] as const;

export function ModelSettingsScreen() {
  const { provider, modelId } = useLocalSearchParams<Partial<ModelRef>>();
  return provider && modelId ? (
    <ModelSettings provider={provider} modelId={modelId} />
  ) : (
    <Redirect href="/settings" />
  );
}

function ModelSettings(model: ModelRef) {
  const { t } = useTranslation(['providers', 'common']);
  const listed = describeModel(model, findModel(cachedModels(model.provider), model));
  const correction = corrections.useOne(modelKeyOf(model));
  const providerName = providerNameOf(model.provider);
  const { form, submission } = useSavingForm({
    schema: correctionFormSchema,
    defaultValues: {
      contextTokens: String(correction?.contextTokens ?? ''),
      supportsTools: correction?.supportsTools ?? null,
      ...Object.fromEntries(PRICES.map((name) => [name, String(correction?.price?.[name] ?? '')])),
    },
    save: (values) => correctModel(model, values),
    onSaved: useGoBack(),
  });
  const reported = (value: number | undefined, style?: 'dollars') =>
    value === undefined ? t('model.notReported') : formatNumber(value, style);

  return (
    <Screen title={t('model.title')}>
      <Page>
        <Section hint={t('model.intro')}>
          <Row
            leading={<Tile name={providerName} />}
            title={listed.displayName}
            detail={providerName}
          />
        </Section>
        <FormField
          control={form.control}
          name="contextTokens"
          label={t('model.context')}
          hint={t('model.contextHint')}
          placeholder={reported(listed.contextTokens)}
          inputMode="numeric"
        />
        <Card>
          <Controller
            control={form.control}
            name="supportsTools"
            render={({ field }) => (
              <SwitchRow
                title={t('model.tools')}
                detail={t('model.toolsHint')}
                checked={field.value ?? listed.supportsTools}
                onChange={(checked) =>
                  field.onChange(checked === listed.supportsTools ? null : checked)
                }
              />
            )}
          />
        </Card>
        <Section padded title={t('model.price')} hint={t('model.priceHint')}>
          {PRICES.map((name) => (
            <FormField
              key={name}
              control={form.control}
              name={name}
              label={t(`model.${name}`)}
              placeholder={reported(listed.price?.[name], 'dollars')}
              inputMode="decimal"
            />
          ))}
        </Section>
        <SubmitButton label={t('common:save')} {...submission} />
      </Page>
    </Screen>
  );
}
