import { create } from 'zustand';

/** While any sheet is open, the screen behind it is hidden from screen readers. */
export const useOpenSheets = create(() => ({ count: 0 }));

export function countOpenSheet(): () => void {
  useOpenSheets.setState(({ count }) => ({ count: count + 1 }));
  return () => useOpenSheets.setState(({ count }) => ({ count: count - 1 }));
}
