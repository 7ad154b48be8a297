import type { LegendListRef } from '@legendapp/list/react-native';
import { useCallback, useEffect, useState, type RefObject } from 'react';

const FOLLOWING_SIGNALS = ['isFollowingEnd', 'isWithinMaintainScrollAtEndThreshold'] as const;

export type FollowingListProps = ReturnType<typeof useFollowing>['listProps'];

/** Keeps the list in `listRef` scrolled to its end until the user scrolls back. */
export function useFollowing(listRef: RefObject<LegendListRef | null>) {
  const [isTouching, setTouching] = useState(false);
  const [isReady, setReady] = useState(false);
  const [isScrolledBack, setScrolledBack] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (!isReady || !list) return;
    const updateScrolledBack = () => {
      const listState = list.getState();
      setScrolledBack(FOLLOWING_SIGNALS.every((signal) => !listState[signal]));
    };
    updateScrolledBack();
    const unsubscribers = FOLLOWING_SIGNALS.map((signal) =>
      list.getState().listen(signal, updateScrolledBack),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [listRef, isReady]);

  return {
    /** The end is outside the viewport, and the list is not following it. */
    isScrolledBack,
    startFollowing: useCallback(
      () => void listRef.current?.scrollToEnd({ animated: false }),
      [listRef],
    ),
    stopFollowing: useCallback(() => listRef.current?.cancelScroll(), [listRef]),
    listProps: {
      // During a touch, following would undo a slow drag.
      maintainScrollAtEnd: !isTouching,
      onTouchStart: useCallback(() => setTouching(true), []),
      onTouchEnd: useCallback(() => setTouching(false), []),
      onTouchCancel: useCallback(() => setTouching(false), []),
      onReady: useCallback(() => setReady(true), []),
    },
  };
}
