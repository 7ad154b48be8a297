import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Tappable } from '../controls/Tappable';
import { Text } from '../Text';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { showToast, useToast } from './toast';

const SHORTEST_MS = 2500;
const MS_PER_CHARACTER = 50;
const WITH_ACTION_MS = 8000;
/** Clears the tab bar and the composer. */
const LIFT = 116;

export function ToastHost() {
  const styles = useStyles();
  const toast = useToast((state) => state.toast);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + LIFT;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const readingMs = SHORTEST_MS + toast.message.length * MS_PER_CHARACTER;
    const timer = setTimeout(
      () => showToast(undefined),
      toast.action ? WITH_ACTION_MS : Math.min(readingMs, WITH_ACTION_MS),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.place, { bottom }]}>
      <View role="status" style={styles.toast}>
        <Text variant="label" tone="inverse" numberOfLines={5} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tappable
            onPress={() => {
              useToast.setState({ toast: undefined });
              return action.onPress();
            }}
          >
            <Text variant="label" tone="inverse" strong centered style={styles.action}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, marginVertical: space.md, pointerEvents: 'none' },
  action: { textDecorationLine: 'underline' },
}));
