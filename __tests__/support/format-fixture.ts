import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { updateChat } from '@/features/chats';
import { addVersion, appendMessages } from '@/services/storage';

import { readAppState, startOfflineApp, STORES_ONLY, type DiskImage } from './app-state';
import { appendAttachment, seedChat } from './chats';
import { ALL_STORES, createDataArbitrary, saveGeneratedData } from './generated-data';
import { createReply } from './stored-messages';
import { createBackup } from './transfers';

export const FIXTURES_DIRECTORY = join(__dirname, '../storage/fixtures');

export function readFormatFixture(name: string) {
  const readText = (fileName: string) =>
    readFileSync(join(FIXTURES_DIRECTORY, name, fileName), 'utf8');
  const { records, files } = JSON.parse(readText('storage.json'));
  const decodeFile = ([id, base64]: [string, string]) =>
    [id, new Uint8Array(Buffer.from(base64, 'base64'))] as const;
  const disk: DiskImage = {
    records: new Map(Object.entries<string>(records)),
    files: new Map(Object.entries<string>(files).map(decodeFile)),
    secrets: new Map(),
  };
  return {
    disk,
    backup: readText('backup.jsonl'),
    expectedState: JSON.parse(readText('expected.json')),
  };
}

/** Covers every store, two pages, a version, an attachment and an interrupted reply. */
async function seedFixtureData() {
  await saveGeneratedData(
    fc.sample(createDataArbitrary(ALL_STORES, 0), { seed: 1, numRuns: 1 })[0]!,
  );
  await seedChat(
    'chat',
    Array.from({ length: 24 }, (_, index) => `Message ${index}`),
  );
  await addVersion('chat', 'Message 23', [createReply('chat', 'Regenerated reply')]);
  updateChat('chat', {
    title: 'Sample',
    fileIds: [await appendAttachment('chat', 'Attached text')],
  });
  await appendMessages('chat', [createReply('chat', 'Interrupted reply', { status: 'streaming' })]);
}

/** Writes the fixture of the current format version. `npm run fixture:format` calls this. */
export async function main() {
  const phone = await startOfflineApp(STORES_ONLY);
  await seedFixtureData();
  const outputDirectory = join(FIXTURES_DIRECTORY, `format-${phone.records.get('format')}`);
  const writeJson = (fileName: string, value: object) =>
    writeFileSync(join(outputDirectory, fileName), `${JSON.stringify(value, null, 1)}\n`);
  const files = [...phone.files].map(([id, bytes]) => [id, Buffer.from(bytes).toString('base64')]);

  mkdirSync(outputDirectory, { recursive: true });
  writeJson('storage.json', {
    records: Object.fromEntries(phone.records),
    files: Object.fromEntries(files),
  });
  await phone.restart();
  writeJson('expected.json', await readAppState());
  writeFileSync(join(outputDirectory, 'backup.jsonl'), await createBackup(phone));
}
