import { i18n } from '@/i18n';
import { newId } from '@/services/ids';
import { askForText, askToConfirm, showToast } from '@/ui';

import {
  MAX_FOLDER_NAME_LENGTH,
  validateFolderName,
  type Folder,
  type FolderItem,
  type FolderKind,
} from './model/folder';
import { getDescendants } from './model/tree';
import { folders } from './store';

const t = i18n.getFixedT(null, ['folders', 'common']);

function getNameError(folder: Folder): string | undefined {
  const errorCode = validateFolderName(folder, folders.all());
  return (
    errorCode && t(`problem.${errorCode}`, { limit: MAX_FOLDER_NAME_LENGTH, name: folder.name })
  );
}

/** Prompts for a name and saves `folder` with it. Returns false if the user cancels. */
async function promptAndSave(
  folder: Folder,
  title: string,
  confirmLabel: string,
): Promise<boolean> {
  const name = await askForText({
    title,
    confirmLabel,
    field: { label: t('name'), defaultValue: folder.name },
    check: (text) => getNameError({ ...folder, name: text.trim() }),
  });
  if (name === null) return false;
  folders.put({ ...folder, name: name.trim(), updatedAt: Date.now() });
  return true;
}

/** Returns the new folder's id, or null if the user cancels. */
export async function addFolder(
  kind: FolderKind,
  parentId: string | null = null,
): Promise<string | null> {
  const folder = { id: newId(), kind, name: '', parentId, collapsed: false, updatedAt: Date.now() };
  return (await promptAndSave(folder, t('new'), t('create'))) ? folder.id : null;
}

export async function renameFolder(folder: Folder): Promise<void> {
  await promptAndSave(folder, t('rename'), t('common:save'));
}

export function moveFolder(folder: Folder, parentId: string | null): void {
  const movedFolder = { ...folder, parentId, updatedAt: Date.now() };
  const nameError = getNameError(movedFolder);
  if (nameError) showToast({ message: nameError });
  else folders.put(movedFolder);
}

/** Deletes the notes or jobs of a folder. Supplied by the feature that owns them. */
export interface ItemRemover<Item> {
  /** Returns extra lines for the confirmation dialog. */
  getWarnings?(items: Item[]): string[];
  removeItems(items: Item[]): unknown;
}

/** Deletes `folder` with its descendants, and asks for confirmation unless it is empty. */
export async function deleteFolder<Item extends FolderItem>(
  folder: Folder,
  allItems: Item[],
  itemRemover: ItemRemover<Item>,
): Promise<void> {
  const { folders: subfolders, items } = getDescendants(folder.id, folders.all(), allItems);
  const countLabels: string[] = [];
  if (items.length > 0) countLabels.push(t(`count.${folder.kind}`, { count: items.length }));
  if (subfolders.length > 0) countLabels.push(t('count.folders', { count: subfolders.length }));
  if (countLabels.length > 0) {
    const isConfirmed = await askToConfirm({
      title: t('delete.title', { name: folder.name }),
      message: t('delete.message'),
      items: [...countLabels, ...(itemRemover.getWarnings?.(items) ?? [])],
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (!isConfirmed) return;
  }
  await itemRemover.removeItems(items);
  folders.remove(folder.id, ...subfolders.map(({ id }) => id));
}
