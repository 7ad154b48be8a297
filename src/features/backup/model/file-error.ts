export type FileErrorCode =
  | 'empty'
  | 'encoding'
  | 'truncated'
  | 'corrupt'
  | 'too_large'
  // Restore only.
  | 'not_backup'
  | 'is_export'
  | 'newer_version'
  | 'invalid_record'
  // Import only.
  | 'not_export'
  | 'is_backup'
  | 'no_chats'
  | 'links_only'
  | 'nested_zip'
  | 'unsupported_zip';

interface FileErrorDetails {
  lineNumber?: number;
  fieldPath?: string;
  version?: number;
  limitBytes?: number;
  entryName?: string;
}

/** Thrown when the content of a picked file cannot be restored or imported. */
export class FileError extends Error {
  override readonly name = 'FileError';

  constructor(
    readonly code: FileErrorCode,
    readonly details: FileErrorDetails = {},
  ) {
    super(`Invalid file: code=${code}, details=${JSON.stringify(details)}`);
  }
}
