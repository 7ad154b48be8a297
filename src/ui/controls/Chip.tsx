import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  icon?: Glyph;
  /** Makes it a toggle. */
  checked?: boolean;
  onPress: () => unknown;
  onRemove?: () => unknown;
}

export function Chip({ label, icon, checked, onPress, onRemove }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <View style={[styles.face, checked && styles.checked]} />
      <Tappable
        role={checked === undefined ? 'button' : 'checkbox'}
        aria-checked={checked}
        onPress={onPress}
        style={[styles.body, onRemove && styles.beforeRemove]}
      >
        {icon && <Icon icon={icon} size={14} tone={checked ? 'inverse' : 'muted'} />}
        <Text
          variant="detail"
          tone={checked ? 'inverse' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </Tappable>
      {onRemove && (
        <Tappable
          aria-label={t('removeNamed', { name: label })}
          onPress={onRemove}
          style={styles.remove}
        >
          <Icon icon={X} size={14} />
        </Tappable>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: { flexDirection: 'row', maxWidth: '100%' },
  face: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  checked: { backgroundColor: colors.text },
  body: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  beforeRemove: { paddingRight: 0 },
  label: { flexShrink: 1 },
  remove: { alignItems: 'center', paddingLeft: space.sm },
}));
