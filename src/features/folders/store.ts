import { useMemo } from 'react';

import { i18n } from '@/i18n';
import type { Feature } from '@/services/lifecycle';
import { defineCollection } from '@/services/storage';

import { folderSchema, type Folder, type FolderKind } from './model/folder';

export const folders = defineCollection({
  name: 'folders',
  schema: folderSchema,
  getNaturalKey: ({ kind, parentId, name }) => `${kind}/${parentId}/${name.toLowerCase()}`,
});

export const foldersFeature: Feature = { records: [folders] };

export function useFolders(kind: FolderKind): Folder[] {
  const all = folders.useAll();
  return useMemo(() => all.filter((folder) => folder.kind === kind), [all, kind]);
}

export function useFolderName(id: string | null): string {
  return folders.useOne(id)?.name ?? i18n.t('none', { ns: 'folders' });
}
