import { create } from 'zustand';

import { getChat, putChatWithHistory, removeChats } from '@/features/chats';
import { pickFiles } from '@/services/files';
import type { Feature } from '@/services/lifecycle';

import { checkBackup, restoreBackup, type RestoreResult } from './model/backup/restore';
import { shareBackup } from './model/backup/write-backup';
import { importChats, type ImportResult } from './model/import/import-chats';
import type { Work } from './model/work';

export type Phase = 'backingUp' | 'checking' | 'restoring' | 'importing';

export type Outcome =
  | { type: 'restored'; result: RestoreResult }
  | { type: 'imported'; result: ImportResult }
  | { type: 'failed'; phase: Phase; error: unknown };

/** The one backup, restore or import. It goes on when the user leaves its screen. */
interface Transfer {
  running?: { phase: Phase; percent: number };
  outcome?: Outcome;
}

export const useTransfer = create<Transfer>(() => ({}));

let current: { controller: AbortController; ended: Promise<void> } | undefined;

function start(perform: (enter: (phase: Phase) => Work) => Promise<Outcome | void>): Promise<void> {
  if (current) return current.ended;
  const controller = new AbortController();
  const { signal } = controller;

  function enter(phase: Phase): Work {
    useTransfer.setState({ running: { phase, percent: 0 } }, true);
    const onProgress = (fraction: number) => {
      const percent = Math.floor(fraction * 100);
      if (percent === useTransfer.getState().running?.percent) return;
      useTransfer.setState({ running: { phase, percent } });
    };
    return { signal, onProgress };
  }

  function failure(error: unknown): Outcome | undefined {
    const phase = useTransfer.getState().running?.phase;
    return phase && !signal.aborted ? { type: 'failed', phase, error } : undefined;
  }

  const ended = perform(enter)
    .catch(failure)
    .then((outcome) => {
      current = undefined;
      useTransfer.setState(outcome ? { outcome } : {}, true);
    });
  current = { controller, ended };
  return ended;
}

export const startBackup = () => start((enter) => shareBackup(enter('backingUp')));

export async function startRestore(): Promise<void> {
  const [file] = await pickFiles();
  if (!file) return;
  await start(async (enter) => {
    const backup = await checkBackup(file, enter('checking'));
    return { type: 'restored', result: await restoreBackup(backup, enter('restoring')) };
  });
}

export async function startImport(): Promise<void> {
  const files = await pickFiles({ multiple: true });
  if (files.length === 0) return;
  await start(async (enter) => {
    const chats = { getChat, putChatWithHistory, removeChats };
    return { type: 'imported', result: await importChats(files, chats, enter('importing')) };
  });
}

export async function cancelTransfer(): Promise<void> {
  current?.controller.abort();
  await current?.ended;
}

export const dismissOutcome = () => useTransfer.setState({ outcome: undefined });

export const backupFeature: Feature = {
  async stopWork(ownerId) {
    if (ownerId) return;
    await cancelTransfer();
    dismissOutcome();
  },
};
