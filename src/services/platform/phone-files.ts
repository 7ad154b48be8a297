import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files, PickedFile } from './types';

const SHARED = 'Shared';
/** Ours, and those in which Expo's pickers and image editor leave their copies. */
const TEMPORARY_FOLDERS = [SHARED, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

const keptFolder = () => new Directory(Paths.document, 'files');
const keptFile = (id: string) => new File(keptFolder(), id);

/** Most of the file API is synchronous, and callers expect a rejection in place of a throw. */
const promised = <T>(work: () => T | Promise<T>) => Promise.resolve().then(work);

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function toPickedFile({ name, mimeType = '', uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    mediaType: mimeType,
    size: file.size,
    uri,
    read: (offset, length) =>
      promised(() => {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      }),
  };
}

export const phoneFiles: Files = {
  list: () =>
    promised(() => {
      const folder = keptFolder();
      return folder.exists ? folder.list().map(({ name }) => name) : [];
    }),
  read: (id) => promised(() => (keptFile(id).exists ? keptFile(id).bytes() : null)),
  uriOf: (id) => promised(() => (keptFile(id).exists ? keptFile(id).uri : null)),
  async write(id, bytes) {
    // A crash or a full disk must not leave a partial file under `id`. Launch deletes this one.
    const temporaryFile = keptFile(`${id}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    await temporaryFile.move(keptFile(id), { overwrite: true });
  },
  remove: (id) => promised(() => deleteIfThere(keptFile(id))),
  clearTemporary: () =>
    promised(() => {
      for (const name of TEMPORARY_FOLDERS) deleteIfThere(new Directory(Paths.cache, name));
    }),
  async pick({ mediaTypes, multiple }) {
    const { assets } = await getDocumentAsync({ type: mediaTypes, multiple });
    return (assets ?? []).map(toPickedFile);
  },
  async share(name, mediaType, chunks) {
    const file = new File(Paths.cache, SHARED, name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      for await (const chunk of chunks) handle.writeBytes(chunk);
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType: mediaType });
  },
};
