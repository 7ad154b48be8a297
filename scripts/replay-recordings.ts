import { resolve } from 'node:path';

import fc from 'fast-check';

import { checkRecording } from './recordings/check-recording';
import { readRecordings, type Recording } from './recordings/recording';

/** Each list of sizes is one way to cut a body, used round and round until the body ends. */
const CUTS = [
  [Infinity],
  [1],
  ...fc.sample(fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 5 }), {
    seed: 1,
    numRuns: 8,
  }),
];

const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

function cut(body: Uint8Array, sizes: number[]): Uint8Array[] {
  const pieces: Uint8Array[] = [];
  for (let start = 0; start < body.length;)
    for (const size of sizes) pieces.push(body.subarray(start, (start += size)));
  return pieces.filter((piece) => piece.length > 0);
}

async function failureOf(recording: Recording): Promise<string | undefined> {
  for (const sizes of CUTS) {
    try {
      await checkRecording(recording, cut(recording.body, sizes));
    } catch (error) {
      return `in pieces of ${sizes.join(', ')} bytes\n${messageOf(error)}`;
    }
  }
  return undefined;
}

async function replay(folder: string | undefined) {
  if (!folder) throw new Error('Name a folder: npm run test:recordings -- DIR');
  const recordings = readRecordings(resolve(process.env.INIT_CWD ?? '', folder));
  if (recordings.length === 0) throw new Error('expected.json lists no recordings.');
  let failed = 0;
  for (const recording of recordings) {
    const failure = await failureOf(recording);
    if (failure) failed++;
    console.log(failure ? `FAIL ${recording.path} ${failure}` : `ok   ${recording.path}`);
  }
  console.log(`${recordings.length - failed} passed, ${failed} failed`);
  if (failed > 0) process.exitCode = 1;
}

replay(process.argv[2]).catch((error: unknown) => {
  console.error(`The recordings could not be read. ${messageOf(error)}`);
  process.exitCode = 1;
});
