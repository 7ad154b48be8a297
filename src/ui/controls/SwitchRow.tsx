import { View } from 'react-native';

import { Row, type RowProps } from '../layout/Row';
import { radius } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';

interface Props extends Omit<RowProps, 'onPress' | 'trailing' | 'value'> {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

/** The whole row is the switch, which gives it a name and a large target. */
export function SwitchRow({ checked, onChange, ...props }: Props) {
  const styles = useStyles();
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 44, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.text },
  thumb: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.page },
}));
