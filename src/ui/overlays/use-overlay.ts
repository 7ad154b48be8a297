import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

interface OverlayOptions {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** The overlay focuses an input of its own, so the keyboard stays. */
  hasAutoFocus?: boolean;
}

/** When an overlay opens, announces it, dismisses the keyboard and takes over Android's Back. */
export function useOverlay({ isOpen, title, onClose, hasAutoFocus }: OverlayOptions): void {
  const handleOpen = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (!hasAutoFocus) Keyboard.dismiss();
  });

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    handleOpen();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);
}
