import { use, useMemo } from 'react';
import { useStore } from 'zustand';

import { usePreferences } from '@/stores/preferences';

import type { Row } from '../model/rows';
import { FoldsContext, joinFoldPath, OuterFoldContext, useFold } from './use-fold';

/** Returns `rows` without the steps of folded timelines. */
export function useUnfoldedRows(rows: Row[]): Row[] {
  const openStates = useStore(use(FoldsContext).store);
  const outerPath = use(OuterFoldContext);
  const openByDefault = usePreferences(({ stepsExpanded }) => stepsExpanded);
  // Only the last timeline can be live, so only its fold changes without a toggle.
  const lastTimeline = rows.findLast((row) => row.type === 'timeline');
  const lastKey = lastTimeline?.key ?? '';
  const isLastOpen = useFold(lastKey, lastTimeline?.live).open;

  return useMemo(() => {
    const isOpen = (key: string) =>
      key === lastKey ? isLastOpen : (openStates[joinFoldPath(outerPath, key)] ?? openByDefault);
    return rows.filter((row) => row.type !== 'step' || isOpen(row.timelineKey));
  }, [rows, lastKey, isLastOpen, openStates, outerPath, openByDefault]);
}
