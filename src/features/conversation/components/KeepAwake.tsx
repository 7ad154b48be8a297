import { useKeepAwake } from 'expo-keep-awake';

import { useHasActiveTurns } from '../model/turn/active-turns';

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Prevents the screen lock, which suspends the app, while any reply or device run is active. */
export function KeepAwake() {
  return useHasActiveTurns() && <WakeLock />;
}
