import { hash, randomBytes } from 'node:crypto';

const LONGEST_SLUG = 48;

/** A name as one safe segment of a path or an address. Letters of every script are kept. */
export function slugOf(name: string): string {
  const words = name
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words
    ? [...words.join('-')].slice(0, LONGEST_SLUG).join('')
    : hash('sha256', name).slice(0, 8);
}

/** Never the id of something removed, whose approvals and jobs a newcomer would inherit. */
export function freshId(name: string): string {
  return `${slugOf(name)}-${randomBytes(3).toString('hex')}`;
}
