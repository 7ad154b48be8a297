import FolderClosed from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n';
import { Row } from '@/ui';

import type { FolderTreeRow } from '../model/tree';
import { folders } from '../store';
import { getIndentStyle } from './indent';

export function FolderRow({
  folder,
  depth,
  itemCount,
  actions,
}: FolderTreeRow & { actions?: ReactNode }) {
  const { t } = useTranslation('folders');
  const { id, name, kind, collapsed } = folder;
  return (
    <Row
      icon={collapsed ? FolderClosed : FolderOpen}
      title={name}
      lines={1}
      value={formatNumber(itemCount)}
      aria-label={`${name}, ${t(`count.${kind}`, { count: itemCount })}`}
      aria-expanded={!collapsed}
      onPress={() => folders.update(id, { collapsed: !collapsed })}
      actions={actions}
      style={getIndentStyle(depth)}
    />
  );
}
