import { z } from 'zod/v4';

export const MAX_FOLDER_NAME_LENGTH = 80;

export const folderSchema = z.object({
  id: z.string(),
  kind: z.enum(['jobs', 'notes']),
  name: z.string(),
  parentId: z.string().nullable(),
  collapsed: z.boolean(),
  updatedAt: z.number(),
});

export type Folder = z.infer<typeof folderSchema>;
export type FolderKind = Folder['kind'];

/** A record that a folder can contain: a note or a job. */
export interface FolderItem {
  id: string;
  folderId: string | null;
}

/** Returns an error code, or undefined if `folder.name` is valid and unique among its siblings. */
export function validateFolderName(folder: Folder, allFolders: Folder[]) {
  if (!folder.name) return 'empty';
  if ([...folder.name].length > MAX_FOLDER_NAME_LENGTH) return 'tooLong';
  const isDuplicate = allFolders.some(
    (other) =>
      other.id !== folder.id &&
      other.kind === folder.kind &&
      other.parentId === folder.parentId &&
      other.name.toLowerCase() === folder.name.toLowerCase(),
  );
  return isDuplicate ? 'taken' : undefined;
}
