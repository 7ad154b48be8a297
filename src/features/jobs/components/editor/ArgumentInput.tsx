import type { Json } from '@consort/engine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Card, ChoiceRow, FieldNote, radius, space, typeScale } from '@/ui';

import {
  formatArgumentValue,
  parseArgumentValue,
  type ArgumentField,
} from '../../model/editor/argument-fields';
import { PlaceholderField } from './PlaceholderField';

/** The numeric keypads of iOS have no minus sign. */
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const MAX_HINT_LENGTH = 240;

interface Props {
  field: ArgumentField;
  /** The `message` of a delegation, whose schema is worded for models. */
  isAgentMessage: boolean;
  value: Json | undefined;
  onChange: (value: Json | undefined) => void;
  error: string;
}

export function ArgumentInput({ field, isAgentMessage, value, onChange, error }: Props) {
  const { t } = useTranslation('jobs');
  // Text such as `1.` or `[1, ` has no faithful JSON value, so the field keeps what was typed.
  const [text, setText] = useState(() => formatArgumentValue(value, field));
  // A value outside `options`, such as a placeholder, is edited as text.
  const [isChoice] = useState(value === undefined || field.options?.includes(value));
  const [startedMultiline] = useState(text.includes('\n'));

  const { name, type, options, required, description, defaultValue } = field;
  const label = required ? name : t('arguments.optional', { name });
  const hint =
    description && description.length > MAX_HINT_LENGTH
      ? `${description.slice(0, MAX_HINT_LENGTH)}…`
      : description;

  if (options && isChoice) {
    const choices = options.map((option) => ({
      value: option,
      label:
        typeof option === 'boolean' ? t(`arguments.${option}`) : formatArgumentValue(option, field),
    }));
    return (
      <View style={styles.choice}>
        <Card style={styles.choiceFrame}>
          <ChoiceRow<Json | undefined>
            title={label}
            options={[{ value: undefined, label: t('arguments.unset') }, ...choices]}
            value={value}
            onChange={onChange}
          />
        </Card>
        <FieldNote hint={hint} error={error} />
      </View>
    );
  }

  const isNumber = type === 'number' || type === 'integer';
  const isTall = isAgentMessage || startedMultiline;
  return (
    <PlaceholderField
      verbatim={!isAgentMessage}
      multiline={!isNumber}
      keyboardType={isNumber ? NUMBER_KEYBOARD : 'default'}
      label={isAgentMessage ? t('arguments.agentMessage') : label}
      hint={isAgentMessage ? undefined : hint}
      placeholder={formatArgumentValue(defaultValue, field)}
      error={error || undefined}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChange(parseArgumentValue(nextText, field));
      }}
      style={[!isTall && styles.short, (type === 'array' || type === 'object') && styles.code]}
    />
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.sm },
  choiceFrame: { borderRadius: radius.md },
  short: { minHeight: 48 },
  code: typeScale.code,
});
