import type { Note } from './model/note';
import { notes } from './store';

/** Edits are written at this interval, so the cost of a key press is independent of note length. */
const AUTOSAVE_INTERVAL_MS = 400;

const pendingEdits = new Map<string, { initialNote: Note; patch: Partial<Note> }>();
let flushTimer: ReturnType<typeof setTimeout> | undefined;

/** Queues `patch` for saving. `initialNote` is the base record if the note is not stored yet. */
export function queueEdit(initialNote: Note, patch: Partial<Note>): void {
  const pendingPatch = pendingEdits.get(initialNote.id)?.patch;
  pendingEdits.set(initialNote.id, { initialNote, patch: { ...pendingPatch, ...patch } });
  flushTimer ??= setTimeout(flushEdits, AUTOSAVE_INTERVAL_MS);
}

export function flushEdits(): void {
  clearTimeout(flushTimer);
  flushTimer = undefined;
  for (const [id, { initialNote, patch }] of pendingEdits) {
    notes.put({ ...(notes.get(id) ?? initialNote), ...patch, updatedAt: Date.now() });
  }
  pendingEdits.clear();
}
