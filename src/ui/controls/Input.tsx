import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TARGET, typeScale } from '../theme/tokens';
import { makeStyles, useColors, useScheme } from '../theme/use-theme';

export interface InputProps extends TextInputProps {
  label: string;
  /** For keys, addresses and JSON: the keyboard neither corrects nor learns it. */
  verbatim?: boolean;
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame. Whatever holds it shows the focus. */
export function Input({ label, verbatim, style, ...props }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.subtle}
      cursorColor={colors.text}
      keyboardAppearance={useScheme()}
      {...(verbatim && {
        autoCapitalize: 'none',
        autoCorrect: false,
        autoComplete: 'off',
        spellCheck: false,
      })}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    minHeight: TARGET,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
  },
  multiline: { lineHeight: typeScale.body.lineHeight, textAlignVertical: 'top' },
}));
