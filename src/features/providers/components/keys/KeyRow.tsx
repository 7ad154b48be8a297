import { useIsFetching } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { confirmRemoval } from '@/features/access';
import { askToConfirm, Cluster, Icon, showMenu, showToast, Status, Text } from '@/ui';

import { useHasKey } from '../../hooks/use-keys';
import { addKeyHref } from '../../model/hrefs';
import { deleteKey, removeEndpointKey, testKey } from '../../model/key-changes';
import type { ProviderKey } from '../../model/keys';
import { modelsQuery } from '../../model/models';
import { ProviderRow } from './ProviderRow';

export function KeyRow({ providerKey }: { providerKey: ProviderKey }) {
  const { t } = useTranslation(['providers', 'common']);
  const { id, label: name, baseUrl, keyRef, last4 } = providerKey;
  const usable = useHasKey(id);
  const kind = baseUrl ? 'endpoint' : 'key';

  const test = async () =>
    showToast({ message: t('key.works', { name, count: await testKey(id) }) });
  const remove = async () => {
    const question = {
      title: t(`${kind}.deleteTitle`, { name }),
      message: t(`${kind}.deleteMessage`),
      confirmLabel: t('common:delete'),
    };
    if (await confirmRemoval({ kind: 'provider', id }, question)) await deleteKey(id);
  };
  const confirmAndRemoveKey = async () => {
    const isConfirmed = await askToConfirm({
      title: t('endpoint.removeKeyTitle', { name }),
      message: t('endpoint.removeKeyMessage'),
      confirmLabel: t('common:remove'),
      danger: true,
    });
    if (isConfirmed) await removeEndpointKey(id);
  };
  const changeLabel = t(baseUrl ? 'endpoint.edit' : 'key.replace');
  const openMenu = () =>
    showMenu({
      title: name,
      items: [
        ...(usable ? [{ label: t(`${kind}.test`), icon: ShieldCheck, onPress: test }] : []),
        {
          label: usable ? changeLabel : t('key.enter'),
          icon: Pencil,
          onPress: () => router.navigate(addKeyHref({ provider: id })),
        },
        ...(baseUrl && keyRef
          ? [{ label: t('endpoint.removeKey'), icon: KeyRound, onPress: confirmAndRemoveKey }]
          : []),
        { label: t('common:delete'), icon: Trash, danger: true, onPress: remove },
      ],
    });

  return (
    <ProviderRow
      provider={id}
      detail={baseUrl ?? undefined}
      trailing={<Icon icon={Ellipsis} />}
      onPress={openMenu}
    >
      <Cluster>
        <KeyStatus {...providerKey} />
        {!!keyRef && (
          <Text variant="detail" tone="muted">
            {`•••• ${last4}`}
          </Text>
        )}
      </Cluster>
    </ProviderRow>
  );
}

function KeyStatus({ id, lastTestedOk }: ProviderKey) {
  const { t } = useTranslation('providers');
  const usable = useHasKey(id);
  const testing = useIsFetching(modelsQuery(id)) > 0;
  if (!usable) return <Status tone="warning" label={t('status.lost')} />;
  if (testing) return <Status busy label={t('status.testing')} />;
  if (lastTestedOk === null) return <Status label={t('status.untested')} />;
  return lastTestedOk ? (
    <Status tone="success" label={t('status.working')} />
  ) : (
    <Status tone="danger" label={t('status.rejected')} />
  );
}
