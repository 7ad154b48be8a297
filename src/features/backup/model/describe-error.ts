import { describeFault, formatBytes, i18n } from '@/i18n';

import { FileError } from './file-error';

/** Returns the localized cause of a failed backup, restore or import, with its remedy. */
export function describeError(error: unknown): string {
  if (!(error instanceof FileError)) {
    const { title, detail } = describeFault(error);
    return `${title}\n${detail}`;
  }
  const { lineNumber, fieldPath, version = 0, limitBytes = 0, entryName = '' } = error.details;
  return i18n.t(`fileError.${error.code}`, {
    ns: 'backup',
    location: fieldPath ? `${lineNumber} (${fieldPath})` : `${lineNumber}`,
    version,
    limit: formatBytes(limitBytes),
    entryName,
  });
}
