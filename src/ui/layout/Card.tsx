import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { hairline, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';

export interface CardProps extends ViewProps {
  /** Holds free content with space around it, and not rows split by lines. */
  padded?: boolean;
}

export function Card({ padded, children, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, padded && styles.padded, style]}>
      {padded
        ? children
        : Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))}
    </View>
  );
}

/** One row's share of a card, for lists that draw only the rows in view. */
export function CardSlice({
  first,
  last,
  style,
  ...props
}: ViewProps & { first: boolean; last: boolean }) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.card, !first && styles.notFirst, !last && styles.notLast, style]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: hairline, backgroundColor: colors.border },
  notFirst: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  notLast: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
