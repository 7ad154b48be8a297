export { addFolder, type ItemRemover } from './actions';
export { FolderPicker } from './components/FolderPicker';
export { FolderRow } from './components/FolderRow';
export { FolderTree } from './components/FolderTree';
export { getIndentStyle } from './components/indent';
export { useTreeRows } from './hooks/use-tree-rows';
export { getTreeRowKey } from './model/tree';
export { foldersFeature, useFolderName } from './store';
