import { Appearance } from 'react-native';

/** react-native-web lacks `Appearance.setColorScheme`, which only affects native views. */
export function stubNativeColorScheme(): void {
  Object.assign(Appearance, { setColorScheme: () => undefined });
}
