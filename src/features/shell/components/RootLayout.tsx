import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { i18n } from '@/i18n';
import { Overlays, ThemeProvider } from '@/ui';

import { Panes } from './Panes';

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <Overlays>
              <Panes />
            </Overlays>
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
