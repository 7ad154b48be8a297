import Check from 'lucide-react-native/icons/check';

import { Icon } from '../Icon';
import { Row, type RowProps } from '../layout/Row';

/** One choice in a sheet, filled and ticked when chosen. Give `role="checkbox"` if several can be. */
export function OptionRow({ checked, ...props }: RowProps & { checked: boolean }) {
  return (
    <Row
      role="radio"
      {...props}
      aria-checked={checked}
      highlighted={checked}
      trailing={checked && <Icon icon={Check} tone="text" />}
    />
  );
}
