import { router } from 'expo-router';

/** Protects a mounted form that has unsaved changes. */
interface LeaveGuard {
  confirmDiscard: () => Promise<boolean>;
  /** Lets the form close without asking. */
  release: () => void;
}

const leaveGuards = new Set<LeaveGuard>();

/** Returns a function that unregisters `guard`. */
export function registerLeaveGuard(guard: LeaveGuard): () => void {
  leaveGuards.add(guard);
  return () => void leaveGuards.delete(guard);
}

/**
 * Closes every screen above the tabs, and returns false if the user keeps editing one. The guards
 * are asked first because a blocked `router.dismissAll` does not cancel the navigation after it.
 */
export async function dismissScreens(): Promise<boolean> {
  const [firstGuard] = leaveGuards;
  if (firstGuard && !(await firstGuard.confirmDiscard())) return false;
  for (const guard of leaveGuards) guard.release();
  if (router.canDismiss()) router.dismissAll();
  return true;
}
