import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { showFault } from '../overlays/toast';
import { TARGET } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** A promise that it rejects is shown to the user. */
  onPress: () => unknown;
  /** How a press shows: rows fill, and everything else fades. */
  feedback?: 'fade' | 'fill';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a full-size target and a visible press. */
export function Tappable({ onPress, feedback = 'fade', style, ...props }: TappableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => void Promise.resolve(onPress()).catch(showFault)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  fade: { opacity: 0.6 },
  fill: { backgroundColor: colors.fill },
  disabled: { opacity: 0.42 },
}));
