import type { FaultRecord } from '@consort/engine/core';
import { useTranslation } from 'react-i18next';

import { FaultBanner } from '@/features/access';
import { providerNameOf } from '@/features/providers';
import { Banner } from '@/ui';

import { useChatContext } from '../../hooks/use-chat-context';
import { useFaultActions } from '../../hooks/use-fault-actions';
import { setSendFault } from '../../model/send-draft';

export function SendFaultBanner({ fault, provider }: { fault: FaultRecord; provider: string }) {
  const { t } = useTranslation('conversation');
  const { chatId, send } = useChatContext();
  const actions = useFaultActions(fault.code, send);
  const handleDismiss = () => setSendFault(chatId, undefined);
  if (fault.code === 'offline') {
    return <Banner title={t('banner.offline')} actions={actions} onDismiss={handleDismiss} />;
  }
  return (
    <FaultBanner
      fault={fault}
      source={providerNameOf(provider)}
      actions={actions}
      onDismiss={handleDismiss}
    />
  );
}
