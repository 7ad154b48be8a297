import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldNote, Segmented, typeScale } from '@/ui';

import { listArgumentFields, setArgument } from '../../model/editor/argument-fields';
import type { FormError } from '../../model/editor/form-errors';
import { formatArguments, parseArguments } from '../../model/editor/json-text';
import type { StepTarget } from '../../model/step-targets';
import { ArgumentInput } from './ArgumentInput';
import { PlaceholderField } from './PlaceholderField';

const MODES = ['form', 'json'] as const;

interface Props {
  target: StepTarget | undefined;
  /** The arguments as JSON. */
  text: string;
  onChangeText: (text: string) => void;
  errors: FormError[];
}

/** Joins the messages, each prefixed with its argument path from segment `depth` on. */
function joinErrors(errors: FormError[], depth: number): string {
  return errors
    .map(({ argumentPath, message }) =>
      [argumentPath.slice(depth).join('.'), message].filter(Boolean).join(': '),
    )
    .join('\n');
}

/** Edits a step's arguments as a form that is built from its target's schema, or as JSON. */
export function ArgumentsEditor({ target, text, onChangeText, errors }: Props) {
  const { t } = useTranslation('jobs');
  const parseResult = parseArguments(text);
  const args = 'value' in parseResult ? parseResult.value : undefined;
  const [mode, setMode] = useState<(typeof MODES)[number]>(args ? 'form' : 'json');

  const modeSwitch = (
    <Segmented
      label={t('arguments.mode')}
      options={MODES.map((value) => ({ value, label: t(`arguments.${value}`) }))}
      value={mode}
      // Broken JSON cannot be shown as a form. Its error is already under the field.
      onChange={(nextMode) => args && setMode(nextMode)}
    />
  );

  if (!args || mode === 'json') {
    return (
      <>
        {modeSwitch}
        <PlaceholderField
          multiline
          verbatim
          label={t('arguments.asJson')}
          placeholder="{}"
          error={
            'error' in parseResult ? t(`problem.json.${parseResult.error}`) : joinErrors(errors, 0)
          }
          value={text}
          onChangeText={onChangeText}
          style={styles.json}
        />
      </>
    );
  }

  const isAgent = target?.kind === 'agent';
  const fields = listArgumentFields(target?.inputSchema ?? {}, args);
  return (
    <>
      {!isAgent && modeSwitch}
      <FieldNote
        hint={fields.length === 0 ? t('arguments.none') : undefined}
        error={joinErrors(
          errors.filter(({ argumentPath }) => argumentPath.length === 0),
          0,
        )}
      />
      {fields.map((field) => (
        <ArgumentInput
          key={field.name}
          field={field}
          isAgentMessage={isAgent && field.required}
          value={args[field.name]}
          onChange={(value) => onChangeText(formatArguments(setArgument(args, field.name, value)))}
          error={joinErrors(
            errors.filter(({ argumentPath }) => argumentPath[0] === field.name),
            1,
          )}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ json: { ...typeScale.code, minHeight: 160 } });
