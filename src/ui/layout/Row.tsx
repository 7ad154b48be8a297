import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable, type TappableProps } from '../controls/Tappable';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';

export interface RowProps extends Partial<TappableProps> {
  title: ReactNode;
  detail?: string;
  /** Cuts the title and the detail to this many lines each. */
  lines?: number;
  icon?: Glyph;
  /** In place of an icon, such as a Tile. */
  leading?: ReactNode;
  /** The present setting, at the end of the row. */
  value?: string;
  /** Shown at the end, as part of the row. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row. */
  actions?: ReactNode;
  /** It leads to another screen or a sheet. */
  chevron?: boolean;
  danger?: boolean;
  highlighted?: boolean;
}

/** A line of a card, list or sheet. Children go under its detail. */
export function Row({
  title,
  detail,
  lines,
  icon,
  leading,
  value,
  trailing,
  actions,
  chevron,
  danger,
  highlighted,
  children,
  onPress,
  style,
  ...props
}: RowProps) {
  const styles = useStyles();
  const bodyStyle = [styles.body, !!actions && styles.beforeActions, style];
  const content = (
    <>
      {icon ? <Icon icon={icon} size={20} tone={danger ? 'danger' : 'muted'} /> : leading}
      <View style={styles.words}>
        <Text tone={danger ? 'danger' : 'text'} numberOfLines={lines} style={styles.title}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="detail" tone="muted" numberOfLines={lines}>
            {detail}
          </Text>
        )}
        {children}
      </View>
      {!!value && (
        <Text variant="label" tone="muted" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {chevron && <Icon icon={ChevronRight} size={16} tone="subtle" />}
    </>
  );
  return (
    <View style={[styles.row, !!actions && styles.withActions, highlighted && styles.highlighted]}>
      {onPress ? (
        <Tappable {...props} feedback="fill" onPress={onPress} style={bodyStyle}>
          {content}
        </Tappable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  withActions: { paddingRight: space.sm },
  highlighted: { backgroundColor: colors.fill },
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeActions: { paddingRight: space.sm },
  words: { flex: 1, gap: 2 },
  title: { fontWeight: '500', lineHeight: 22 },
  value: { maxWidth: '42%', textAlign: 'right' },
}));
