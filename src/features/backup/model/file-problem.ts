export type ProblemCause =
  | 'empty'
  | 'encoding'
  | 'cut'
  | 'damaged'
  | 'too_large'
  // Of a backup
  | 'not_backup'
  | 'is_export'
  | 'newer_version'
  | 'bad_record'
  // Of another app's export
  | 'not_export'
  | 'is_backup'
  | 'no_chats'
  | 'links_only'
  | 'nested_zip'
  | 'locked_zip';

/** Why a picked file cannot be used. */
export class FileProblem extends Error {
  override readonly name = 'FileProblem';

  constructor(
    readonly reason: ProblemCause,
    readonly facts: {
      line?: number;
      field?: string;
      version?: number;
      limit?: number;
      inner?: string;
    } = {},
  ) {
    super(reason);
  }
}

export const looksLikeZip = (start: Uint8Array) => start[0] === 0x50 && start[1] === 0x4b;

/** JSON starts with an ASCII character, which UTF-16 and UTF-32 pad with zeros. */
export function looksLikeWideText(start: Uint8Array): boolean {
  const first = start.subarray(0, 8);
  return first.includes(0) && (first.includes(0x5b) || first.includes(0x7b));
}
