import { useMemo } from 'react';

import type { FolderItem, FolderKind } from '../model/folder';
import { flattenTree, type TreeRow } from '../model/tree';
import { useFolders } from '../store';

/** Returns the expanded part of the tree, or a flat list of `searchResults` when they are given. */
export function useTreeRows<Item extends FolderItem>(
  kind: FolderKind,
  items: Item[],
  searchResults?: Item[],
): TreeRow<Item>[] {
  const folders = useFolders(kind);
  return useMemo(() => {
    if (searchResults) return flattenTree([], searchResults);
    return flattenTree(folders, items, ({ collapsed }) => !collapsed);
  }, [folders, items, searchResults]);
}
