import { create } from 'zustand';

interface ActiveTurn {
  controller: AbortController;
  completion: Promise<void>;
  /** Nothing is running until the user answers an approval card. */
  isBlocked: boolean;
}

/** Keyed by owner id: a chat's or a run's. */
const useActiveTurns = create<Record<string, ActiveTurn>>(() => ({}));

export const isTurnActive = (ownerId: string): boolean => ownerId in useActiveTurns.getState();

export const useIsTurnActive = (ownerId: string): boolean =>
  useActiveTurns((turns) => ownerId in turns);

export const useIsTurnBlocked = (ownerId: string): boolean =>
  useActiveTurns((turns) => turns[ownerId]?.isBlocked ?? false);

export const useHasUnblockedTurns = (): boolean =>
  useActiveTurns((turns) => Object.values(turns).some(({ isBlocked }) => !isBlocked));

export function setTurnBlocked(ownerId: string, isBlocked: boolean): void {
  const turn = useActiveTurns.getState()[ownerId];
  if (turn && turn.isBlocked !== isBlocked) {
    useActiveTurns.setState({ [ownerId]: { ...turn, isBlocked } });
  }
}

/**
 * Runs `task` as the only turn of `ownerId`, and ignores the call while another turn is active.
 * `stopTurn` aborts the task's `signal` and waits for it, so every write belongs inside `task`.
 */
export async function runTurn(
  ownerId: string,
  task: (signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  if (isTurnActive(ownerId)) return;
  const controller = new AbortController();
  // The task starts in a microtask, so that it finds its turn already registered.
  const completion = Promise.resolve().then(async () => {
    try {
      await task(controller.signal);
    } finally {
      useActiveTurns.setState(({ [ownerId]: finishedTurn, ...otherTurns }) => otherTurns, true);
    }
  });
  useActiveTurns.setState({ [ownerId]: { controller, completion, isBlocked: false } });
  await completion;
}

/** Resolves once the turn of `ownerId`, if any, has made its last write. */
export async function stopTurn(ownerId: string): Promise<void> {
  const turn = useActiveTurns.getState()[ownerId];
  if (!turn) return;
  turn.controller.abort();
  await Promise.allSettled([turn.completion]);
}

export async function stopAllTurns(): Promise<void> {
  await Promise.all(Object.keys(useActiveTurns.getState()).map(stopTurn));
}
