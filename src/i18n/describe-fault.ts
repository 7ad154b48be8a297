import { faultRecordOf } from '@consort/engine/core';
import { faultSchema } from '@consort/engine/transcript';

import { i18n } from './language';

/** Words for anything thrown, or for a stored fault. The other side's own message comes first. */
export function describeFault(error: unknown): { title: string; detail: string } {
  const { code, detail } = faultSchema.safeParse(error).data ?? faultRecordOf(error);
  return {
    title: i18n.t(`${code}.title`, { ns: 'faults' }),
    detail: detail || i18n.t(`${code}.hint`, { ns: 'faults' }),
  };
}
