import { useKeepAwake } from 'expo-keep-awake';

import { useHasUnblockedTurns } from '@/stores/active-turns';

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Prevents the screen lock, which suspends the app, while a reply or device run is working. */
export function KeepAwake() {
  return useHasUnblockedTurns() && <WakeLock />;
}
