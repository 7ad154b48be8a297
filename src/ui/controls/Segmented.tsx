import { View } from 'react-native';

import { Text } from '../Text';
import { hairline, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { Tappable } from './Tappable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, options.length > 3 && styles.tight, chosen && styles.chosen]}
            >
              <Text variant="label" tone={chosen ? 'text' : 'muted'} strong centered>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.xl,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.xl,
    borderWidth: hairline,
    borderColor: 'transparent',
  },
  tight: { paddingHorizontal: 2 },
  chosen: { backgroundColor: colors.page, borderColor: colors.border },
}));
