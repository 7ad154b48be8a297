import type { Block } from './blocks';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const CODE_SPAN = /`[^`]*`/g;

/** Whether the first letter of `source` outside inline code is in a right-to-left script. */
export function isRightToLeft(source: string): boolean {
  if (!RIGHT_TO_LEFT_LETTER.test(source)) return false;
  const firstLetter = /\p{L}/u.exec(source.replace(CODE_SPAN, ''))?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter);
}

export function startsRightToLeft([first]: Block[]): boolean {
  return !!first && 'text' in first && isRightToLeft(first.text);
}
