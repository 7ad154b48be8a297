import { View } from 'react-native';

import { makeStyles, radius, space, Tappable, Text } from '@/ui';

import { formatWeekday, WEEKDAYS_FROM_MONDAY } from '../../model/schedule-text';

interface Props {
  days: number[];
  onChange: (days: number[]) => void;
}

/** Narrower than chips, so that a week fits on one line of a phone. */
export function WeekdayPicker({ days, onChange }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {WEEKDAYS_FROM_MONDAY.map((day) => {
        const isChecked = days.includes(day);
        const toggleDay = () =>
          onChange(isChecked ? days.filter((otherDay) => otherDay !== day) : [...days, day]);
        return (
          <Tappable
            key={day}
            role="checkbox"
            aria-checked={isChecked}
            onPress={toggleDay}
            style={styles.target}
          >
            <View style={[styles.day, isChecked && styles.checked]}>
              <Text variant="detail" tone={isChecked ? 'inverse' : 'text'} centered>
                {formatWeekday(day)}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -space.md,
  },
  target: { padding: 2 },
  day: {
    minWidth: 41,
    minHeight: 41,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  checked: { backgroundColor: colors.text },
}));
