import { create } from 'zustand';

import { describeFault } from '@/i18n';

import type { Action } from '../action';

interface Toast {
  message: string;
  action?: Action;
  /** Runs once the toast has gone with its action unused: the moment to make a deletion final. */
  onLapse?: () => unknown;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

/** Shows a toast in place of the present one, or none. */
export function showToast(toast: Toast | undefined): void {
  const lapsed = useToast.getState().toast;
  useToast.setState({ toast });
  Promise.resolve(lapsed?.onLapse?.()).catch(showFault);
}

export function showFault(error: unknown): void {
  const { title, detail } = describeFault(error);
  showToast({ message: `${title}\n${detail}` });
}
