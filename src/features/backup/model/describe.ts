import { describeFault, formatBytes, i18n } from '@/i18n';

import { FileProblem } from './file-problem';

/** Why a file could not be used, or why work on it failed, with what to do about it. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof FileProblem)) {
    const { title, detail } = describeFault(error);
    return `${title}\n${detail}`;
  }
  const { line, field, version = 0, limit = 0, inner = '' } = error.facts;
  return i18n.t(`problem.${error.reason}`, {
    ns: 'backup',
    place: field ? `${line} (${field})` : `${line}`,
    version,
    limit: formatBytes(limit),
    inner,
  });
}
