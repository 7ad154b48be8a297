import { View } from 'react-native';

import { Icon, type Glyph } from '../Icon';
import type { Tone } from '../theme/palette';
import { radius } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: Glyph;
  label: string;
  /** An inverted disc, for a screen's main action. */
  primary?: boolean;
  tone?: Tone;
  size?: number;
}

export function IconButton({ icon, label, primary, tone, size = 20, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      aria-label={label}
      feedback={primary ? 'fade' : 'fill'}
      style={[styles.target, style]}
    >
      <View style={primary && styles.disc}>
        <Icon icon={icon} size={primary ? 18 : size} tone={primary ? 'inverse' : tone} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { alignItems: 'center', borderRadius: radius.full },
  disc: { padding: 9, borderRadius: radius.full, backgroundColor: colors.text },
}));
