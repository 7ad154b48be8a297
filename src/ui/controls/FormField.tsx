import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'onChangeText'> &
  Pick<
    UseControllerProps<Values, FieldPathByValue<Values, string>, Output>,
    'control' | 'name' | 'rules'
  >;

const NEXT_FIELD_PROPS = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

/** A text field that takes its value and error from a form. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  ...props
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      error={fieldState.error?.message}
      {...(props.enterKeyHint === 'next' && NEXT_FIELD_PROPS)}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
