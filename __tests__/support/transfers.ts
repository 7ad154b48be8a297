import assert from 'node:assert/strict';

import { startBackup, startImport, startRestore, useTransfer } from '@/features/backup/store';

import { pickedFile, type MemoryPhone } from '../../dev/memory';

type FileContent = string | Uint8Array;

export const getOutcome = () => useTransfer.getState().outcome;

function throwIfFailed() {
  const outcome = getOutcome();
  if (outcome?.type === 'failed') throw outcome.error;
  return outcome;
}

export async function createBackup(phone: MemoryPhone) {
  await startBackup();
  throwIfFailed();
  return phone.shared.at(-1)!.bytes;
}

export async function restoreFile(phone: MemoryPhone, content: FileContent) {
  phone.toPick = [pickedFile('consort-backup.jsonl', content)];
  await startRestore();
  const outcome = throwIfFailed();
  assert(outcome?.type === 'restored');
  return outcome.result;
}

export async function importFiles(phone: MemoryPhone, contentsByName: Record<string, FileContent>) {
  phone.toPick = Object.entries(contentsByName).map(([name, content]) => pickedFile(name, content));
  await startImport();
  const outcome = throwIfFailed();
  assert(outcome?.type === 'imported');
  return outcome.result;
}

export const importConversations = (phone: MemoryPhone, conversations: unknown[]) =>
  importFiles(phone, { 'conversations.json': JSON.stringify(conversations) });
