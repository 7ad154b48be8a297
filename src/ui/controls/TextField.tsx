import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldNote } from '../feedback/FieldNote';
import { Text } from '../Text';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string;
  /** A button at the end of the field. */
  accessory?: ReactNode;
}

export function TextField({
  hint,
  error,
  accessory,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="detail" tone="muted" strong aria-hidden style={styles.label}>
        {props.label}
      </Text>
      <View style={[styles.frame, focused && styles.focused, !!error && styles.invalid]}>
        <Input
          {...props}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {accessory}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: space.sm },
  label: { paddingHorizontal: space.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: 48, paddingHorizontal: space.md },
  multiline: { minHeight: 120, maxHeight: 280, paddingVertical: space.md },
}));
