import { router, useNavigation, useSegments } from 'expo-router';

/**
 * Closes the calling screen, or goes up to its tab if a link opened it with nothing behind it. It
 * does nothing once the screen has lost focus, so a double tap or a late save closes no other.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const [section] = useSegments();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(`/${section}`);
  };
}
