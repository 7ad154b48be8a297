import { useNavigation } from 'expo-router';

import { useGoBack } from '@/hooks/use-go-back';

/** Wraps `removeItem` to navigate back when it resolves to true and the screen is still focused. */
export function useLeaveAfter(removeItem: () => Promise<boolean>): () => Promise<void> {
  const navigation = useNavigation();
  const goBack = useGoBack();
  return async () => {
    if ((await removeItem()) && navigation.isFocused()) goBack();
  };
}
