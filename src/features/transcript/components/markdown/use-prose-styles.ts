import { use } from 'react';

import { makeStyles, radius, typeScale } from '@/ui';

import { FilledSurfaceContext } from './contexts';

/** Whole styles, colour included: a long reply has thousands of texts, and composing each is slow. */
export const useProseStyles = makeStyles((colors) => ({
  main: { ...typeScale.body, color: colors.text },
  compact: { ...typeScale.label, color: colors.text },
  quiet: { ...typeScale.label, color: colors.muted },
  bold: { fontWeight: '600' },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: typeScale.code.fontFamily,
    fontSize: typeScale.label.fontSize,
    borderRadius: radius.xs / 2,
  },
  codeOnPage: { backgroundColor: colors.fill },
  codeOnFill: { backgroundColor: colors.card },
  link: { color: colors.link, textDecorationLine: 'underline' },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
}));

/** Returns a background style for code that contrasts with the surrounding surface. */
export function useCodeBackground() {
  const styles = useProseStyles();
  return use(FilledSurfaceContext) ? styles.codeOnFill : styles.codeOnPage;
}
