import { groupBy } from '@/services/group-by';

import { compareNames } from '@/i18n';

import type { Folder, FolderItem } from './folder';

export interface FolderTreeRow {
  folder: Folder;
  depth: number;
  /** The number of items in the folder and its descendants. */
  itemCount: number;
}

export type TreeRow<Item> = FolderTreeRow | { item: Item; depth: number };

export function getTreeRowKey(row: TreeRow<FolderItem>): string {
  return 'folder' in row ? row.folder.id : row.item.id;
}

/**
 * Flattens the tree depth-first: folders sorted by name, then `items` in their given order.
 * Restoring a backup can leave a dangling parent id or a cycle; those records go to the top level.
 */
export function flattenTree<Item extends FolderItem>(
  folders: Folder[],
  items: Item[],
  isExpanded: (folder: Folder) => boolean = () => true,
): TreeRow<Item>[] {
  const sortedFolders = [...folders].sort((a, b) => compareNames(a.name, b.name));
  const folderIds = new Set(folders.map(({ id }) => id));
  const resolveParentId = (id: string | null) => (id !== null && folderIds.has(id) ? id : null);
  const foldersByParent = groupBy(sortedFolders, ({ parentId }) => resolveParentId(parentId));
  const itemsByParent = groupBy(items, ({ folderId }) => resolveParentId(folderId));
  const visited = new Set<Folder>();
  const rows: TreeRow<Item>[] = [];

  function appendItems(folderId: string | null, depth: number): void {
    for (const item of itemsByParent.get(folderId) ?? []) rows.push({ item, depth });
  }

  /** Returns the folder's item count, which includes items that are not visible. */
  function visitFolder(folder: Folder, depth: number, isVisible: boolean): number {
    if (visited.has(folder)) return 0;
    visited.add(folder);
    const row = { folder, depth, itemCount: itemsByParent.get(folder.id)?.length ?? 0 };
    const areChildrenVisible = isVisible && isExpanded(folder);
    if (isVisible) rows.push(row);
    for (const child of foldersByParent.get(folder.id) ?? []) {
      row.itemCount += visitFolder(child, depth + 1, areChildrenVisible);
    }
    if (areChildrenVisible) appendItems(folder.id, depth + 1);
    return row.itemCount;
  }

  for (const folder of foldersByParent.get(null) ?? []) visitFolder(folder, 0, true);
  // Only folders in a cycle are still unvisited.
  for (const folder of sortedFolders) visitFolder(folder, 0, true);
  appendItems(null, 0);
  return rows;
}

export function getDescendants<Item extends FolderItem>(
  folderId: string,
  folders: Folder[],
  items: Item[],
) {
  const rows = flattenTree(folders, items);
  const folderIndex = rows.findIndex((row) => getTreeRowKey(row) === folderId);
  const folderRow = rows[folderIndex];
  const descendants = { folders: [] as Folder[], items: [] as Item[] };
  if (!folderRow) return descendants;
  for (const row of rows.slice(folderIndex + 1)) {
    if (row.depth <= folderRow.depth) break;
    if ('folder' in row) descendants.folders.push(row.folder);
    else descendants.items.push(row.item);
  }
  return descendants;
}

/** Returns the valid new parents of `folderId`: every folder except itself and its descendants. */
export function getMoveDestinations(folderId: string, folders: Folder[]): Folder[] {
  const descendants = new Set(getDescendants(folderId, folders, []).folders);
  return folders.filter((folder) => folder.id !== folderId && !descendants.has(folder));
}
