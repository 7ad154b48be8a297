import Languages from 'lucide-react-native/icons/languages';
import ListTree from 'lucide-react-native/icons/list-tree';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/i18n';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { ChoiceRow, Section, SwitchRow } from '@/ui';

function createOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function AppearanceSection() {
  const { t } = useTranslation('settings');
  const preferences = usePreferences((all) => all);
  const system = t('system');
  return (
    <Section title={t('appearance')}>
      <SwitchRow
        icon={ListTree}
        title={t('stepsExpanded')}
        checked={preferences.stepsExpanded}
        onChange={(stepsExpanded) => setPreferences({ stepsExpanded })}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t('theme')}
        options={createOptions({ system, light: t('light'), dark: t('dark') })}
        value={preferences.theme}
        onChange={(theme) => setPreferences({ theme })}
      />
      <ChoiceRow
        icon={Languages}
        title={t('language')}
        options={createOptions({ system, ...LANGUAGE_NAMES })}
        value={preferences.language}
        onChange={(language) => setPreferences({ language })}
      />
    </Section>
  );
}
