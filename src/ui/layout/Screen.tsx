import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/use-go-back';

import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { column, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';

interface Props {
  /** Words, or a control such as the model pill. */
  title: ReactNode;
  /** A tab's own screen, with a large title and no way back. */
  root?: boolean;
  actions?: ReactNode;
  /** Stays under the header while the body scrolls: a search field, segments or a banner. */
  pinned?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, root, actions, pinned, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[styles.header, root && styles.rootHeader]}>
        {!root && (
          <IconButton icon={ChevronLeft} size={24} tone="text" label={t('back')} onPress={goBack} />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Text
              role="heading"
              aria-level={1}
              variant={root ? 'display' : 'title'}
              numberOfLines={1}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {!!pinned && <View style={styles.pinned}>{pinned}</View>}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  rootHeader: { minHeight: 60, paddingLeft: 20 },
  title: { flex: 1, paddingRight: space.xs },
  pinned: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
