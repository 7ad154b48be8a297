import { View } from 'react-native';

import { usePending } from '@/hooks/use-pending';

import { Spinner } from '../feedback/Spinner';
import { Icon, type Glyph } from '../Icon';
import { showFault } from '../overlays/toast';
import { Text } from '../Text';
import { hairline, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { Tappable, type TappableProps } from './Tappable';

const TONES = { primary: 'inverse', secondary: 'text', plain: 'text', danger: 'danger' } as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof TONES;
  icon?: Glyph;
  /** Drawn smaller, for use inside a row. The target stays full size. */
  compact?: boolean;
  busy?: boolean;
}

/** While a promise from `onPress` is pending it shows a spinner, and it shows a rejection. */
export function Button({
  label,
  variant = 'secondary',
  icon,
  compact,
  busy,
  disabled,
  onPress,
  ...props
}: Props) {
  const styles = useStyles();
  const [press, pending] = usePending(onPress, showFault);
  const working = busy || pending;
  const tone = TONES[variant];
  return (
    <Tappable {...props} onPress={press} disabled={disabled || working} aria-busy={working}>
      <View style={[styles.face, compact && styles.compact, styles[variant]]}>
        {working ? <Spinner tone={tone} /> : icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text
          variant={compact ? 'detail' : 'body'}
          tone={tone}
          strong
          centered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  face: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    borderRadius: radius.xxl,
  },
  compact: { minHeight: 34, paddingHorizontal: space.md, gap: 6 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.card, borderWidth: hairline, borderColor: colors.border },
  plain: {},
  danger: { backgroundColor: colors.dangerTint },
}));
