import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { Tile } from '../layout/Tile';
import { askToConfirm } from '../overlays/dialog';

interface Props {
  ids: string[];
  getTitle: (id: string) => string;
  hint?: string;
  onDelete: (id: string) => unknown;
}

/** Placeholder rows for corrupt records, whose only action is deletion. Renders nothing without `ids`. */
export function UnreadableRecords({ ids, getTitle, hint, onDelete }: Props) {
  const { t } = useTranslation();
  if (ids.length === 0) return null;

  async function confirmAndDelete(id: string) {
    const isConfirmed = await askToConfirm({
      title: t('unreadable.deleteTitle', { name: getTitle(id) }),
      message: t('unreadable.deleteMessage'),
      confirmLabel: t('delete'),
      danger: true,
    });
    if (isConfirmed) await onDelete(id);
  }

  return (
    <Section hint={hint}>
      {ids.map((id) => (
        <Row
          key={id}
          leading={<Tile icon={TriangleAlert} />}
          title={getTitle(id)}
          detail={t('unreadable.detail')}
          actions={
            <IconButton
              icon={Trash}
              label={t('unreadable.delete', { name: getTitle(id) })}
              onPress={() => confirmAndDelete(id)}
            />
          }
        />
      ))}
    </Section>
  );
}
