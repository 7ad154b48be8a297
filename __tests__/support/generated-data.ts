import { messageSchema, type Message } from '@consort/engine/transcript';
import fc from 'fast-check';

import { keepFile } from '@/services/files';
import {
  mapLine,
  mergeTranscript,
  saved,
  type Collection,
  type Line,
  type Records,
} from '@/services/storage';

import { STORES_ONLY } from './app-state';
import { createArbitrary } from './schema-arbitrary';

export const ALL_STORES = STORES_ONLY.flatMap(({ records = [] }) => records);

const messageArbitrary = createArbitrary(messageSchema).filter(
  ({ status }) => status !== 'streaming',
);

function createHistoryArbitrary(versionDepth: number): fc.Arbitrary<Line<Message>> {
  const item = messageArbitrary;
  if (versionDepth === 0) return fc.array(fc.record({ item }), { minLength: 1, maxLength: 2 });
  const versions = fc.array(createHistoryArbitrary(versionDepth - 1), {
    minLength: 1,
    maxLength: 1,
  });
  const node = fc.record({ item, earlier: versions, later: versions }, { requiredKeys: ['item'] });
  return fc.array(node, { minLength: 1, maxLength: 3 });
}

/** Generates at least one value for each of `stores`, from the store's own schema. */
export function createDataArbitrary(stores: Records[], versionDepth: number) {
  const history = createHistoryArbitrary(versionDepth);
  const samplesByStoreName = stores.map((store) => {
    const ownsMessages = store.kind === 'collection' && store.ownsMessages;
    const sample = fc.record({
      id: fc.noBias(fc.noShrink(fc.uuid())),
      value: createArbitrary<object>(store.schema),
      history: ownsMessages ? history : fc.constant<Line<Message>>([]),
    });
    return [store.name, fc.array(sample, { minLength: 1, maxLength: 3 })] as const;
  });
  return fc.record(Object.fromEntries(samplesByStoreName));
}

type GeneratedData =
  ReturnType<typeof createDataArbitrary> extends fc.Arbitrary<infer Data> ? Data : never;

/** Finds file ids by field name rather than through `filesOf`, so that an omission there is caught. */
function findFileIds(value: unknown): string[] {
  const fileIds: string[] = [];
  JSON.stringify(value, (field, fieldValue) => {
    if (/^fileIds?$/.test(field) && fieldValue) fileIds.push(...[fieldValue].flat());
    return fieldValue;
  });
  return [...new Set(fileIds)];
}

async function saveSample(
  collection: Collection,
  { id, value, history }: GeneratedData[string][number],
) {
  // Only an owner with a `fileIds` field can have messages with attachments.
  const tracksFiles = 'fileIds' in value;
  let messageCount = 0;
  const messages = mapLine(history, (message) => ({
    ...message,
    id: `message-${messageCount++}`,
    ownerId: id,
    attachments: tracksFiles ? message.attachments : [],
  }));
  const record = { ...value, id, ...(tracksFiles && { fileIds: findFileIds(messages) }) };
  for (const fileId of findFileIds(record)) {
    await keepFile(Uint8Array.of(0, 255, ...Buffer.from(fileId)), fileId);
  }
  await mergeTranscript(id, messages, 'incoming');
  collection.put(collection.restored?.(record) ?? record);
}

export async function saveGeneratedData(data: GeneratedData) {
  for (const store of ALL_STORES) {
    for (const sample of data[store.name] ?? []) {
      if (store.kind === 'document') store.set(sample.value);
      else await saveSample(store, sample);
    }
  }
  await saved();
}
