import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { xs: 6, sm: 10, md: 14, lg: 18, xl: 22, xxl: 28, full: 999 } as const;

export const hairline = StyleSheet.hairlineWidth;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

/** Keeps lines readable on a wide screen. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } satisfies ViewStyle;

export const typeScale = {
  hero: { fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  display: { fontSize: 25, lineHeight: 32, fontWeight: '600', letterSpacing: -0.3 },
  heading: { fontSize: 21, lineHeight: 28, fontWeight: '600' },
  title: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  label: { fontSize: 14, lineHeight: 20 },
  detail: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  code: {
    fontSize: 13,
    lineHeight: 20,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
