import type { Block } from './blocks';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** A text runs the way that its first letter does. */
export const isRightToLeft = (text: string): boolean =>
  RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '');

export function startsRightToLeft([first]: Block[]): boolean {
  return !!first && 'text' in first && isRightToLeft(first.text);
}
