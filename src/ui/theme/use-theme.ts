import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

export const useColors = (): Palette => palettes[useScheme()];

/** Gives a hook for a style sheet that is built once for each scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
