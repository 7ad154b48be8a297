import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { countOpenSheet } from './open-sheets';
import { SheetPanel, SLIDE_MS, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet. Its content is mounted only while it shows, at the root of the app, so state
 * that an input edits belongs in a component inside the sheet.
 */
export function Sheet(props: SheetProps) {
  const { open, onClose } = props;
  const [showing, setShowing] = useState(open);
  if (open && !showing) setShowing(true);

  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!open) {
      const timer = setTimeout(() => setShowing(false), SLIDE_MS);
      return () => clearTimeout(timer);
    }
    Keyboard.dismiss();
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => onBack())
        : undefined;
    const uncount = countOpenSheet();
    return () => {
      back?.remove();
      uncount();
    };
  }, [open]);

  if (!showing) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}
