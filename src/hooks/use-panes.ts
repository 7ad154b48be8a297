import { router, usePathname, type Href } from 'expo-router';
import { createContext, use, useCallback } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { dismissScreens } from './dismiss-screens';

const TWO_PANES_FROM = 768;

export const useTwoPanes = (): boolean => useWindowDimensions().width >= TWO_PANES_FROM;

/** True inside the list that stands beside the detail on a tablet. */
export const SidePaneContext = createContext(false);

/** How a tab's list opens a screen: on top on a phone, and in place of the detail on a tablet. */
export function useOpenDetail(): (href: Href) => void {
  const isSidePane = use(SidePaneContext);
  return useCallback(
    (href) => {
      Keyboard.dismiss();
      if (!isSidePane) return router.navigate(href);
      void dismissScreens().then((isDismissed) => isDismissed && router.navigate(href));
    },
    [isSidePane],
  );
}

/** The path of the detail that shows beside this list, for marking its row. Null on a phone. */
export function useDetailPath(): string | null {
  const pathname = usePathname();
  return use(SidePaneContext) ? pathname : null;
}
