import { Row, type RowProps } from '../layout/Row';
import { showMenu } from '../overlays/menu';

interface Props<Value> extends Pick<RowProps, 'detail' | 'icon' | 'disabled'> {
  title: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A setting that shows its value and opens a sheet of the others. */
export function ChoiceRow<Value>({ options, value, onChange, ...props }: Props<Value>) {
  const choose = () =>
    showMenu({
      title: props.title,
      items: options.map((option) => ({
        label: option.label,
        detail: option.detail,
        checked: option.value === value,
        onPress: () => onChange(option.value),
      })),
    });
  return (
    <Row
      {...props}
      chevron
      value={options.find((option) => option.value === value)?.label}
      onPress={choose}
    />
  );
}
