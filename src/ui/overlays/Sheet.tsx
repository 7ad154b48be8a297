import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { countOpenSheet } from './open-sheets';
import { SheetPanel, SLIDE_MS, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet. Its content is mounted only while it shows, at the root of the app, so state
 * that an input edits belongs in a component inside the sheet.
 */
export function Sheet(props: SheetProps) {
  const { open, onClose } = props;
  const sheetId = useId();
  const [isMounted, setIsMounted] = useState(open);
  const [wasOpen, setWasOpen] = useState(open);
  const [openCount, setOpenCount] = useState(0);
  if (open !== wasOpen) {
    setWasOpen(open);
    if (open) {
      setIsMounted(true);
      setOpenCount(openCount + 1);
    }
  }

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (open || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open, isMounted]);

  useEffect(() => {
    if (!open) return;
    Keyboard.dismiss();
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleBackPress())
        : undefined;
    const uncount = countOpenSheet();
    return () => {
      backSubscription?.remove();
      uncount();
    };
  }, [open]);

  if (!open && !isMounted) return null;
  // The portal host renders its nodes as an unkeyed array. Without a key for each opening, a new
  // sheet would reuse the instance of one that is animating out, and close with it.
  return (
    <Portal>
      <SheetPanel key={`${sheetId}-${openCount}`} {...props} />
    </Portal>
  );
}
