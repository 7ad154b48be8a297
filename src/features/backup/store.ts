import { create } from 'zustand';

import { pickFiles } from '@/services/files';
import type { Feature } from '@/services/lifecycle';

import { restoreBackup, validateBackup, type RestoreResult } from './model/backup/restore';
import { shareBackup } from './model/backup/write-backup';
import { importChats, type ImportResult } from './model/import/import-chats';
import type { TaskOptions } from './model/progress';

type Phase = 'backingUp' | 'checking' | 'restoring' | 'importing';

type Outcome =
  | { type: 'restored'; result: RestoreResult }
  | { type: 'imported'; result: ImportResult }
  | { type: 'failed'; phase: Phase; error: unknown };

/** A transfer is a backup, restore or import. One runs at a time, and it outlives its screen. */
interface TransferState {
  progress?: { phase: Phase; percent: number };
  outcome?: Outcome;
}

export const useTransfer = create<TransferState>(() => ({}));

let activeTransfer: { controller: AbortController; completion: Promise<void> } | undefined;

function startPhase(phase: Phase, signal: AbortSignal): TaskOptions {
  useTransfer.setState({ progress: { phase, percent: 0 } }, true);
  function onProgress(fraction: number): void {
    const percent = Math.floor(fraction * 100);
    if (percent === useTransfer.getState().progress?.percent) return;
    useTransfer.setState({ progress: { phase, percent } });
  }
  return { signal, onProgress };
}

function runTransfer(transfer: (signal: AbortSignal) => Promise<Outcome | void>): Promise<void> {
  if (activeTransfer) return activeTransfer.completion;
  const controller = new AbortController();

  function toFailedOutcome(error: unknown): Outcome | undefined {
    const phase = useTransfer.getState().progress?.phase;
    return phase && !controller.signal.aborted ? { type: 'failed', phase, error } : undefined;
  }

  const completion = transfer(controller.signal)
    .catch(toFailedOutcome)
    .then((outcome) => {
      activeTransfer = undefined;
      useTransfer.setState(outcome ? { outcome } : {}, true);
    });
  activeTransfer = { controller, completion };
  return completion;
}

export function startBackup(): Promise<void> {
  return runTransfer((signal) => shareBackup(startPhase('backingUp', signal)));
}

export async function startRestore(): Promise<void> {
  const [file] = await pickFiles();
  if (!file) return;
  await runTransfer(async (signal) => {
    const backup = await validateBackup(file, startPhase('checking', signal));
    const result = await restoreBackup(backup, startPhase('restoring', signal));
    return { type: 'restored', result };
  });
}

export async function startImport(): Promise<void> {
  const files = await pickFiles({ multiple: true });
  if (files.length === 0) return;
  await runTransfer(async (signal) => {
    return { type: 'imported', result: await importChats(files, startPhase('importing', signal)) };
  });
}

export async function cancelTransfer(): Promise<void> {
  activeTransfer?.controller.abort();
  await activeTransfer?.completion;
}

export const dismissOutcome = () => useTransfer.setState({ outcome: undefined });

export const backupFeature: Feature = {
  async stopWork(ownerId) {
    if (ownerId) return;
    await cancelTransfer();
    dismissOutcome();
  },
};
