import { useMemo } from 'react';

import { useModelLookup } from '@/features/providers';
import type { TranscriptHost } from '@/features/transcript';

import { getMessageCost } from '../model/cost';
import { answerApproval } from '../model/turn/approvals';

/** The part of a transcript's host that chats and runs share. It changes when a price is edited. */
export function useTranscriptHost(): TranscriptHost {
  const getModelInfo = useModelLookup();
  return useMemo(
    () => ({
      onApproval: answerApproval,
      modelName: (model) => getModelInfo(model).displayName,
      costOf: (message) => getMessageCost(message, getModelInfo),
    }),
    [getModelInfo],
  );
}
