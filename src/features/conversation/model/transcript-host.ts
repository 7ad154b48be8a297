import { modelInfoOf } from '@/features/providers';
import type { TranscriptHost } from '@/features/transcript';

import { getMessageCost } from './cost';
import { answerApproval } from './turn/approvals';

/** The part of a transcript's host that chats and runs share. */
export const transcriptHost: TranscriptHost = {
  onApproval: answerApproval,
  modelName: (model) => modelInfoOf(model).displayName,
  costOf: getMessageCost,
};
