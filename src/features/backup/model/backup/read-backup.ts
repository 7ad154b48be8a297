import { z } from 'zod/v4';

import { chunksOf, type PickedFile } from '@/services/files';

import { FileProblem, looksLikeWideText, looksLikeZip } from '../file-problem';
import { trackProgress, type Work } from '../work';
import { HEADER, headerSchema, parseEntry, type Entry } from './format';

export const BACKUP_LIMIT = 4 * 1024 ** 3;
const HEADER_BYTES = 4096;

/** Refuses a file of the wrong kind from its first bytes, however large it is. */
async function checkHeader(file: PickedFile): Promise<void> {
  if (file.size > BACKUP_LIMIT) throw new FileProblem('too_large', { limit: BACKUP_LIMIT });
  if (file.size === 0) throw new FileProblem('empty');
  const bytes = await file.read(0, Math.min(file.size, HEADER_BYTES));
  if (looksLikeZip(bytes)) throw new FileProblem('not_backup');
  if (looksLikeWideText(bytes)) throw new FileProblem('encoding');
  const start = new TextDecoder().decode(bytes).trimStart();
  let version;
  try {
    ({ version } = headerSchema.parse(JSON.parse(start.split(/[\r\n]/, 1).join())));
  } catch {
    if (/"(mapping|chat_messages)"/.test(start)) throw new FileProblem('is_export');
    throw new FileProblem(/"app":\s*"consort"/.test(start) ? 'damaged' : 'not_backup');
  }
  if (version > HEADER.version) throw new FileProblem('newer_version', { version });
}

async function* linesOf(file: PickedFile, work: Work) {
  const advance = trackProgress(work, file.size);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let unfinished = '';
  let number = 0;
  for await (const chunk of chunksOf(file)) {
    let pieces;
    try {
      pieces = decoder.decode(chunk, { stream: true }).split('\n');
    } catch {
      throw new FileProblem('encoding');
    }
    const last = pieces.pop() ?? '';
    for (const piece of pieces) {
      yield { text: unfinished + piece, number: ++number, isWhole: true };
      unfinished = '';
    }
    unfinished += last;
    await advance(chunk.length);
  }
  yield { text: unfinished, number: number + 1, isWhole: false };
}

/** The entries of a backup, each checked. It throws a FileProblem at the first thing wrong. */
export async function* readBackup(file: PickedFile, work: Work, rewrite = (line: string) => line) {
  await checkHeader(file);
  let pastHeader = false;
  let count = 0;
  let promised: number | undefined;
  for await (const { text, number, isWhole } of linesOf(file, work)) {
    if (!/\S/.test(text)) continue;
    if (!pastHeader) {
      pastHeader = true;
      continue;
    }
    let entry: Entry;
    try {
      entry = parseEntry(rewrite(text));
    } catch (error) {
      if (error instanceof SyntaxError && !isWhole) throw new FileProblem('cut');
      const field = error instanceof z.ZodError ? error.issues[0]?.path.join('.') : undefined;
      throw new FileProblem('bad_record', { line: number, field });
    }
    if (entry.type === 'end') {
      promised = entry.entries;
    } else {
      count++;
      yield entry;
    }
  }
  if (promised === undefined) throw new FileProblem('cut');
  if (promised !== count) throw new FileProblem('damaged');
}
