import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { EffortRow } from '@/features/providers';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { Section } from '@/ui';

import { LinkRow } from './LinkRow';
import { DefaultModelRow } from './ModelRows';

export function ChatDefaultsSection() {
  const { t } = useTranslation('settings');
  const instructions = usePreferences(({ defaultInstructions }) => defaultInstructions);
  const effort = usePreferences(({ defaultEffort }) => defaultEffort);
  return (
    <Section title={t('newChats')}>
      <DefaultModelRow />
      <LinkRow
        path="/settings/instructions"
        icon={ScrollText}
        title={t('instructions.title')}
        detail={instructions}
        lines={2}
        value={instructions ? undefined : t('none')}
      />
      <EffortRow value={effort} onChange={(defaultEffort) => setPreferences({ defaultEffort })} />
    </Section>
  );
}
