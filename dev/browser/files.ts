import { getDocumentAsync } from 'expo-document-picker';
import { createStore, del, get, keys, set } from 'idb-keyval';

import type { Files } from '@/services/platform';

const store = createStore('consort-files', 'entries');
const objectUrls: string[] = [];

function urlOf(chunks: Uint8Array[], type?: string): string {
  const url = URL.createObjectURL(new Blob(chunks as BlobPart[], { type }));
  objectUrls.push(url);
  return url;
}

const read = async (id: string) => (await get<Uint8Array>(id, store)) ?? null;

export const browserFiles: Files = {
  list: () => keys<string>(store),
  read,
  async uriOf(id) {
    const bytes = await read(id);
    return bytes && urlOf([bytes]);
  },
  write: (id, bytes) => set(id, bytes, store),
  remove: (id) => del(id, store),
  clearTemporary() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    return Promise.resolve();
  },
  async pick({ mediaTypes, multiple }) {
    const { assets } = await getDocumentAsync({ type: mediaTypes, multiple, base64: false });
    return (assets ?? []).flatMap(({ file, uri }) =>
      file
        ? {
            name: file.name,
            mediaType: file.type,
            size: file.size,
            uri,
            read: async (offset, length) =>
              new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
          }
        : [],
    );
  },
  async share(name, mediaType, chunks) {
    const content = [];
    for await (const chunk of chunks) content.push(chunk);
    const link = document.createElement('a');
    link.href = urlOf(content, mediaType);
    link.download = name;
    link.click();
  },
};
