import { Fault } from '@consort/engine/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FaultBanner } from '@/features/access';

import { inventoryQuery } from '../../model/checks';
import type { Server } from '../../model/records';
import { askForToken } from '../../model/token-dialog';

/** Polls `server` while the screen is focused, and shows the fault of the last failed poll. */
export function ServerStatusBanner({ server: { id, status } }: { server: Server }) {
  const { t } = useTranslation(['servers', 'common']);
  const { data: lastFault, refetch } = useQuery({ ...inventoryQuery(id), enabled: useIsFocused() });
  const retry = { label: t('common:retry'), onPress: () => refetch() };

  if (status === 'unauthorized') {
    return (
      <FaultBanner
        fault={new Fault(status)}
        actions={[{ label: t('token.enter'), onPress: () => askForToken(id) }, retry]}
      />
    );
  }
  const fault = status === 'unreachable' ? (lastFault ?? new Fault(status)) : lastFault;
  return fault && <FaultBanner fault={fault} actions={[retry]} />;
}
