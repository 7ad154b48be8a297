import { useEffect, useState, type PropsWithChildren } from 'react';

import { createFolds, FoldsContext } from '../hooks/use-fold';
import { HostContext, NO_HOST, type TranscriptHost } from '../hooks/use-host';

interface Props {
  host?: TranscriptHost;
  /** Called when the user opens or closes something, before it is drawn. */
  onToggle?: () => void;
}

/** What all the rows of one transcript share. */
export function TranscriptScope({ host = NO_HOST, onToggle, children }: PropsWithChildren<Props>) {
  const [folds] = useState(createFolds);
  useEffect(() => onToggle && folds.subscribe(onToggle), [folds, onToggle]);
  return (
    <HostContext value={host}>
      <FoldsContext value={folds}>{children}</FoldsContext>
    </HostContext>
  );
}
