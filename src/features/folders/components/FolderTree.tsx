import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { CardSlice, IconButton, List, showMenu } from '@/ui';

import { addFolder, deleteFolder, moveFolder, renameFolder, type ItemRemover } from '../actions';
import { useTreeRows } from '../hooks/use-tree-rows';
import type { FolderItem, Folder, FolderKind } from '../model/folder';
import { getTreeRowKey } from '../model/tree';
import { folders } from '../store';
import { FolderPicker } from './FolderPicker';
import { FolderRow } from './FolderRow';
import { getIndentStyle } from './indent';

interface Props<Item> {
  kind: FolderKind;
  /** Sorted in display order. */
  items: Item[];
  /** When set, these are listed instead of the tree. */
  searchResults?: Item[];
  /** `indentStyle` is the style of the item's Row. */
  renderItem: (item: Item, indentStyle: ViewStyle) => ReactElement;
  onAddItem: (folderId: string) => unknown;
  itemRemover: ItemRemover<Item>;
  header?: ReactElement;
  empty: ReactElement;
}

/** Lists `items` in their folders, with a menu of actions on each folder. */
export function FolderTree<Item extends FolderItem>({
  kind,
  items,
  searchResults,
  renderItem,
  onAddItem,
  itemRemover,
  header,
  empty,
}: Props<Item>) {
  const { t } = useTranslation(['folders', 'common']);
  const rows = useTreeRows(kind, items, searchResults);
  const [moveState, setMoveState] = useState<{ folder: Folder; open: boolean }>();

  const showActions = (folder: Folder) => {
    const expandFolder = () => folders.update(folder.id, { collapsed: false });
    const addItem = () => {
      expandFolder();
      return onAddItem(folder.id);
    };
    const addSubfolder = () => {
      expandFolder();
      return addFolder(kind, folder.id);
    };
    showMenu({
      title: folder.name,
      items: [
        { icon: Plus, label: t(`addHere.${kind}`), onPress: addItem },
        { icon: FolderPlus, label: t('addHere.folders'), onPress: addSubfolder },
        { icon: Pencil, label: t('common:rename'), onPress: () => renameFolder(folder) },
        {
          icon: FolderInput,
          label: t('common:move'),
          onPress: () => setMoveState({ folder, open: true }),
        },
        {
          icon: Trash,
          label: t('common:delete'),
          danger: true,
          onPress: () => deleteFolder(folder, items, itemRemover),
        },
      ],
    });
  };

  return (
    <>
      <List
        data={rows}
        keyExtractor={getTreeRowKey}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item: row, index }) => (
          <CardSlice first={index === 0} last={index === rows.length - 1}>
            {'folder' in row ? (
              <FolderRow
                {...row}
                actions={
                  <IconButton
                    icon={Ellipsis}
                    label={t('common:moreFor', { name: row.folder.name })}
                    onPress={() => showActions(row.folder)}
                  />
                }
              />
            ) : (
              renderItem(row.item, getIndentStyle(row.depth))
            )}
          </CardSlice>
        )}
      />
      {moveState && (
        <FolderPicker
          kind={kind}
          open={moveState.open}
          onClose={() => setMoveState({ ...moveState, open: false })}
          movedFolderId={moveState.folder.id}
          value={moveState.folder.parentId}
          onChoose={(parentId) => moveFolder(moveState.folder, parentId)}
        />
      )}
    </>
  );
}
