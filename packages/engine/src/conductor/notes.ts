import { NOTES_LIMIT } from './limits';

/** Whether these notes may go on one message, with the numbers to tell the user if not. */
export function checkNotes(notes: { body: string }[]): {
  total: number;
  limit: number;
  fits: boolean;
} {
  const total = notes.reduce((sum, { body }) => sum + body.length, 0);
  return { total, limit: NOTES_LIMIT, fits: total <= NOTES_LIMIT };
}
