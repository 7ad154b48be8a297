import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';

export const SLIDE_MS = 200;
const SLIDE = { duration: SLIDE_MS };
const TALLEST_SHARE = 0.86;
const TALL = [`${TALLEST_SHARE * 100}%`];
const WIDEST = 560;
/** The sheet's animated index runs from -1 (closed) to 0 (open). */
const CLOSED_INDEX_THRESHOLD = -0.5;

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Full height, with children that bring their own SheetList. Otherwise it fits its children. */
  tall?: boolean;
  children: ReactNode;
}

export function SheetPanel({ open, onClose, title, subtitle, tall, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (!open) sheet.current?.close();
  }, [open]);

  // The library also reports a close when a resize moves the snap point during an animation.
  const handleSheetClose = () => {
    if (open && animatedIndex.get() < CLOSED_INDEX_THRESHOLD) onClose();
  };

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={X} label={t('close')} onPress={onClose} />
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!open}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !open && styles.leaving]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SLIDE}
        enablePanDownToClose
        enableDynamicSizing={!tall}
        snapPoints={tall ? TALL : undefined}
        maxDynamicContentSize={height * TALLEST_SHARE}
        onClose={handleSheetClose}
        handleComponent={Handle}
        backgroundComponent={Background}
        containerStyle={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
      >
        {tall ? (
          <>
            {header}
            {children}
          </>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {header}
            <View style={{ paddingBottom: bottom + space.lg }}>{children}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

function Background() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

const useStyles = makeStyles((colors) => ({
  leaving: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  grip: { alignItems: 'center', padding: space.sm },
  handle: { width: 38, height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingBottom: space.sm,
  },
  titles: { flex: 1 },
}));
