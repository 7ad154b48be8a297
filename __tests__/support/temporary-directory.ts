import { mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { writeFiles, type Files } from './real-server';

/** A directory holding `files`, deleted when the current test finishes. */
export async function createTemporaryDirectory(files: Files) {
  const directory = await realpath(await mkdtemp(join(tmpdir(), 'consort-test-')));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFiles(directory, files);
  return directory;
}
