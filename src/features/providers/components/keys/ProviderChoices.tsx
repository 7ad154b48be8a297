import { BUILT_IN_PROVIDER_IDS } from '@consort/engine/providers';
import { useTranslation } from 'react-i18next';

import { newId } from '@/services/ids';
import { Page, Section, Status } from '@/ui';

import { providersWithKeys } from '../../model/keys';
import { ProviderRow } from './ProviderRow';

export function ProviderChoices({ onChoose }: { onChoose: (provider: string) => void }) {
  const { t } = useTranslation('providers');
  const added = providersWithKeys();
  return (
    <Page>
      <Section title={t('choose.provider')} hint={t('choose.hint')}>
        {BUILT_IN_PROVIDER_IDS.map((provider) => (
          <ProviderRow
            key={provider}
            provider={provider}
            chevron
            trailing={added.includes(provider) && <Status pill label={t('choose.added')} />}
            onPress={() => onChoose(provider)}
          />
        ))}
        <ProviderRow provider="custom" chevron onPress={() => onChoose(`custom:${newId()}`)} />
      </Section>
    </Page>
  );
}
