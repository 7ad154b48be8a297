import FolderClosed from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderRoot from 'lucide-react-native/icons/folder-minus';
import { useTranslation } from 'react-i18next';

import { OptionRow, Row, Sheet } from '@/ui';

import { addFolder } from '../actions';
import type { FolderKind } from '../model/folder';
import { getMoveDestinations, flattenTree } from '../model/tree';
import { useFolders } from '../store';
import { getIndentStyle } from './indent';

interface Props {
  kind: FolderKind;
  open: boolean;
  onClose: () => void;
  value: string | null;
  onChoose: (folderId: string | null) => unknown;
  /** Set when a folder is moved: that folder and its descendants are not offered. */
  movedFolderId?: string;
}

export function FolderPicker(props: Props) {
  const { t } = useTranslation('folders');
  return (
    <Sheet open={props.open} onClose={props.onClose} title={t('choose')}>
      <FolderOptions {...props} />
    </Sheet>
  );
}

function FolderOptions({ kind, onClose, value, onChoose, movedFolderId }: Props) {
  const { t } = useTranslation('folders');
  const folders = useFolders(kind);
  const rows = flattenTree(
    movedFolderId ? getMoveDestinations(movedFolderId, folders) : folders,
    [],
  ).filter((row) => 'folder' in row);
  const chooseFolder = (id: string | null) => {
    onClose();
    return onChoose(id);
  };
  const chooseNewFolder = async () => {
    const id = await addFolder(kind);
    if (id) await chooseFolder(id);
  };
  return (
    <>
      <Row icon={FolderPlus} title={t('new')} onPress={chooseNewFolder} />
      <OptionRow
        icon={FolderRoot}
        title={t('none')}
        checked={value === null}
        onPress={() => chooseFolder(null)}
      />
      {rows.map(({ folder: { id, name }, depth }) => (
        <OptionRow
          key={id}
          icon={FolderClosed}
          title={name}
          lines={1}
          checked={value === id}
          onPress={() => chooseFolder(id)}
          style={getIndentStyle(depth)}
        />
      ))}
    </>
  );
}
