import { faultSchema } from '@consort/engine/transcript';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { describeFault } from '@/i18n';
import { Banner, type Action } from '@/ui';

interface Props {
  fault: unknown;
  /** The provider or server that failed, where the screen does not make it plain. */
  source?: string;
  actions?: Action[];
  onDismiss?: () => unknown;
}

export function FaultBanner({ fault, source, actions = [], onDismiss }: Props) {
  const { t } = useTranslation('access');
  const { title, detail } = describeFault(fault);
  const denied = faultSchema.safeParse(fault).data?.code === 'local_network_denied';
  return (
    <Banner
      title={source ? t('faultOf', { source, title }) : title}
      detail={detail}
      actions={denied ? [{ label: t('openSettings'), onPress: openSettings }, ...actions] : actions}
      onDismiss={onDismiss}
    />
  );
}
