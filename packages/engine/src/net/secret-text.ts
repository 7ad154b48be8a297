export type SecretProblem = 'empty' | 'line_break' | 'space' | 'not_ascii' | 'too_long';

const LONGEST_SECRET = 2000;

/** Zero-width and direction marks, which pasting brings along and `trim()` leaves. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Makes a pasted key or token fit for a header, or says why it is not. */
export function cleanSecret(pasted: string): { secret: string } | { problem: SecretProblem } {
  const secret = pasted.replace(INVISIBLE, '').trim();
  if (!secret) return { problem: 'empty' };
  if (secret.length > LONGEST_SECRET) return { problem: 'too_long' };
  if (/[\r\n]/.test(secret)) return { problem: 'line_break' };
  if (/\s/.test(secret)) return { problem: 'space' };
  if (/[^!-~]/.test(secret)) return { problem: 'not_ascii' };
  return { secret };
}
