import { router, useSegments } from 'expo-router';

/** Goes back, or up to the screen's tab where a link opened the screen with nothing behind it. */
export function useGoBack(): () => void {
  const [section] = useSegments();
  return () => (router.canGoBack() ? router.back() : router.replace(`/${section}`));
}
