import type { LegendListRef } from '@legendapp/list/react-native';
import { useCallback, useEffect, useState, type RefObject } from 'react';

/** Keeps a list at its end for as long as the reader leaves it there. */
export function useFollowing(list: RefObject<LegendListRef | null>) {
  const [held, setHeld] = useState(false);
  const [ready, setReady] = useState(false);
  const [away, setAway] = useState(false);

  useEffect(() => {
    const { current } = list;
    if (!ready || !current) return;
    const update = () => {
      const { isFollowingEnd, isWithinMaintainScrollAtEndThreshold } = current.getState();
      setAway(!isFollowingEnd && !isWithinMaintainScrollAtEndThreshold);
    };
    update();
    const stops = (['isFollowingEnd', 'isWithinMaintainScrollAtEndThreshold'] as const).map(
      (signal) => current.getState().listen(signal, update),
    );
    return () => stops.forEach((stop) => stop());
  }, [list, ready]);

  return {
    /** The end is out of view, and the list is not on its way there. */
    away,
    follow: useCallback(() => void list.current?.scrollToEnd({ animated: false }), [list]),
    stay: useCallback(() => list.current?.cancelScroll(), [list]),
    listProps: {
      // Under a finger, following would pull a slow drag back.
      maintainScrollAtEnd: !held,
      onTouchStart: useCallback(() => setHeld(true), []),
      onTouchEnd: useCallback(() => setHeld(false), []),
      onTouchCancel: useCallback(() => setHeld(false), []),
      onReady: useCallback(() => setReady(true), []),
    },
  };
}
