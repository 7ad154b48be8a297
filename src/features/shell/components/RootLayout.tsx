import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { KeepAwake } from '@/features/conversation';
import { useTokenPrompts } from '@/features/servers';
import { i18n } from '@/i18n';
import { queryClient } from '@/services/query';
import { Overlays, ThemeProvider } from '@/ui';

import { LaunchGate } from './LaunchGate';
import { Panes } from './Panes';
import { StorageWarning } from './StorageWarning';

void preventAutoHideAsync();

export function RootLayout() {
  useTokenPrompts();
  return (
    <GestureHandlerRootView>
      <KeepAwake />
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <LaunchGate>
                <Overlays>
                  <StorageWarning>
                    <Panes />
                  </StorageWarning>
                </Overlays>
              </LaunchGate>
            </ThemeProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
