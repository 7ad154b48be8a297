import { useGoBack } from '@/hooks/use-go-back';

/** Wraps `removeItem` to navigate back when it resolves to true. */
export function useLeaveAfter(removeItem: () => Promise<boolean>): () => Promise<void> {
  const goBack = useGoBack();
  return async () => {
    if (await removeItem()) goBack();
  };
}
