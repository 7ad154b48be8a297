import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from './dialog';
import { DialogHost } from './DialogHost';
import { MenuHost } from './MenuHost';
import { useOpenSheets } from './open-sheets';
import { ToastHost } from './ToastHost';

/** Renders sheets, toasts and dialogs over `children`. */
export function Overlays({ children }: PropsWithChildren) {
  const isSheetOpen = useOpenSheets(({ count }) => count > 0);
  const isDialogOpen = useDialogs(({ waiting }) => waiting.length > 0);
  // A collapsable view exists natively only while it is hidden from screen readers, so each overlay
  // would detach the whole navigator and attach it to another parent.
  return (
    <>
      <View
        collapsable={false}
        importantForAccessibility={isDialogOpen ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        <PortalProvider>
          <View collapsable={false} aria-hidden={isSheetOpen} style={styles.fill}>
            {children}
          </View>
          <MenuHost />
        </PortalProvider>
        <ToastHost />
      </View>
      <DialogHost />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
