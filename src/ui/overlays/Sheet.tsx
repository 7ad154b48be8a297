import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';

import { countOpenSheet } from './open-sheets';
import { SheetPanel, SLIDE_MS, type SheetProps } from './SheetPanel';
import { useOverlay } from './use-overlay';

/**
 * A bottom sheet. Its content is mounted only while it shows, at the root of the app, so state
 * that an input edits belongs in a component inside the sheet.
 */
export function Sheet(props: SheetProps) {
  const { open, title, onClose } = props;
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

  useOverlay({ isOpen: open, title, onClose });

  useEffect(() => {
    if (open || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open, isMounted]);

  useEffect(() => (open ? countOpenSheet() : undefined), [open]);

  if (!open && !isMounted) return null;
  // The portal host renders its nodes as an unkeyed array. Without a key for each opening, a new
  // sheet would reuse the instance of one that is animating out, and close with it.
  return (
    <Portal>
      <SheetPanel key={`${sheetId}-${openCount}`} {...props} />
    </Portal>
  );
}
