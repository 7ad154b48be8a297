import { View } from 'react-native';

import type { Tone } from '../theme/palette';
import { radius } from '../theme/tokens';
import { makeStyles, useColors } from '../theme/use-theme';

export function ProgressBar({
  label,
  fraction,
  tone = 'text',
}: {
  label: string;
  fraction: number;
  tone?: Tone;
}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: useColors()[tone] }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.border },
  bar: { height: 4, borderRadius: radius.full },
}));
