import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { usePreferences } from '@/stores/preferences';

import { palettes } from './palette';
import { SchemeContext } from './use-theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;

  // Applies the choice to what the system draws: pickers, scroll indicators and selection menus.
  useEffect(() => {
    Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  }, [chosen]);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
