import { z } from 'zod/v4';

import { chunksOf, type PickedFile } from '@/services/files';
import { parseRecord } from '@/services/storage';

import { FileError } from '../file-error';
import { hasZipSignature, isWideEncodedJson } from '../file-signatures';
import { trackProgress, type TaskOptions } from '../progress';
import { BACKUP_HEADER, headerSchema, MAX_BACKUP_BYTES, parseEntry } from './format';

const HEADER_PROBE_BYTES = 4096;
/** The maximum string length in Hermes, so no phone can have written a longer line. */
const MAX_LINE_LENGTH = 256 * 1024 ** 2;

interface TextLine {
  text: string;
  lineNumber: number;
  /** False for the text after the last line feed. */
  isTerminated: boolean;
}

/** Rejects a file of the wrong type or version after reading at most `HEADER_PROBE_BYTES`. */
async function validateHeader(file: PickedFile): Promise<void> {
  if (file.size > MAX_BACKUP_BYTES)
    throw new FileError('too_large', { limitBytes: MAX_BACKUP_BYTES });
  if (file.size === 0) throw new FileError('empty');
  const firstBytes = await file.read(0, Math.min(file.size, HEADER_PROBE_BYTES));
  if (hasZipSignature(firstBytes)) throw new FileError('not_backup');
  if (isWideEncodedJson(firstBytes)) throw new FileError('encoding');

  const prefix = new TextDecoder().decode(firstBytes).trimStart();
  const header = parseRecord(prefix.split('\n', 1)[0], headerSchema);
  if (!header) {
    if (/"app":\s*"consort"/.test(prefix)) throw new FileError('corrupt');
    throw new FileError(/"(mapping|chat_messages)"/.test(prefix) ? 'is_export' : 'not_backup');
  }
  const { version } = header;
  if (version > BACKUP_HEADER.version) throw new FileError('newer_version', { version });
}

async function* readLines(file: PickedFile, options: TaskOptions): AsyncGenerator<TextLine> {
  const advanceProgress = trackProgress(options, file.size);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let partialLine = '';
  let lineCount = 0;
  for await (const chunk of chunksOf(file)) {
    let segments;
    try {
      segments = decoder.decode(chunk, { stream: true }).split('\n');
    } catch {
      throw new FileError('encoding');
    }
    const lastSegment = segments.pop() ?? '';
    for (const segment of segments) {
      yield { text: partialLine + segment, lineNumber: ++lineCount, isTerminated: true };
      partialLine = '';
    }
    if (partialLine.length + lastSegment.length > MAX_LINE_LENGTH) {
      throw new FileError('invalid_record', { lineNumber: lineCount + 1 });
    }
    partialLine += lastSegment;
    await advanceProgress(chunk.length);
  }
  yield { text: partialLine, lineNumber: lineCount + 1, isTerminated: false };
}

function parseLine({ text, lineNumber, isTerminated }: TextLine) {
  try {
    return parseEntry(text);
  } catch (error) {
    if (error instanceof SyntaxError && !isTerminated) throw new FileError('truncated');
    const fieldPath = error instanceof z.ZodError ? error.issues[0]?.path.join('.') : undefined;
    throw new FileError('invalid_record', { lineNumber, fieldPath });
  }
}

/**
 * Yields the validated entries of `file`, passing each line through `transformLine` first. Throws
 * a FileError at the first invalid line, or at the end if any entry is missing.
 */
export async function* readBackup(
  file: PickedFile,
  options: TaskOptions,
  transformLine = (text: string) => text,
) {
  await validateHeader(file);
  let isHeader = true;
  let entryCount = 0;
  let expectedEntryCount: number | undefined;
  for await (const line of readLines(file, options)) {
    if (!/\S/.test(line.text)) continue;
    if (isHeader) {
      isHeader = false;
      continue;
    }
    const entry = parseLine({ ...line, text: transformLine(line.text) });
    if (entry.type === 'end') {
      expectedEntryCount = entry.entryCount;
    } else {
      entryCount++;
      yield entry;
    }
  }
  if (expectedEntryCount === undefined) throw new FileError('truncated');
  if (expectedEntryCount !== entryCount) throw new FileError('corrupt');
}
