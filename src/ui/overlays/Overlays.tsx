import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { DialogHost } from './DialogHost';
import { MenuHost } from './MenuHost';
import { useOpenSheets } from './open-sheets';
import { ToastHost } from './ToastHost';

/** Draws sheets, toasts and dialogs over its children. */
export function Overlays({ children }: PropsWithChildren) {
  const covered = useOpenSheets(({ count }) => count > 0);
  return (
    <>
      <PortalProvider>
        <View aria-hidden={covered} style={styles.behind}>
          {children}
        </View>
        <MenuHost />
      </PortalProvider>
      <ToastHost />
      <DialogHost />
    </>
  );
}

const styles = StyleSheet.create({ behind: { flex: 1 } });
