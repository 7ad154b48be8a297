import Archive from 'lucide-react-native/icons/archive';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';

import { DeleteAllDataRow } from '@/features/backup';
import { useProviderKeys } from '@/features/providers';
import { useServers } from '@/features/servers';
import { Card, Page, Screen, Section } from '@/ui';

import { AppearanceSection } from './AppearanceSection';
import { ChatDefaultsSection } from './ChatDefaultsSection';
import { LinkRow } from './LinkRow';
import { ModelSettingsRow } from './ModelRows';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'providers', 'servers', 'backup']);
  const keys = useProviderKeys().map(({ label }) => label);
  const servers = useServers().map(({ name }) => name);
  return (
    <Screen root title={t('title')}>
      <Page>
        <Section title={t('connections')}>
          <LinkRow
            path="/settings/keys"
            icon={KeyRound}
            title={t('providers:keys.title')}
            detail={keys.join(', ') || t('noKeys')}
            lines={2}
          />
          <LinkRow
            path="/settings/servers"
            icon={Server}
            title={t('servers:title')}
            detail={servers.join(', ') || t('noServers')}
            lines={2}
          />
          {keys.length > 0 && <ModelSettingsRow />}
        </Section>
        <ChatDefaultsSection />
        <AppearanceSection />
        <Section title={t('yourData')}>
          <LinkRow
            path="/settings/usage"
            icon={ChartColumn}
            title={t('usage')}
            detail={t('usageHint')}
          />
          <LinkRow
            path="/settings/data"
            icon={Archive}
            title={t('backup:title')}
            detail={t('dataHint')}
          />
          <DeleteAllDataRow />
        </Section>
        <Card>
          <LinkRow path="/settings/about" icon={Info} title={t('about.title')} />
        </Card>
      </Page>
    </Screen>
  );
}
