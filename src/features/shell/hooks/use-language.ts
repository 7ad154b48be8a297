import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { applyLanguage } from '@/i18n';
import { usePreferences } from '@/stores/preferences';

/** Follows the device and the user's choice once that is known. True when words can be shown. */
export function useLanguage(choiceIsKnown: boolean): boolean {
  const chosen = usePreferences((preferences) => preferences.language);
  const locales = useLocales();
  const [applied, setApplied] = useState(false);

  useEffect(() => {
    if (!choiceIsKnown) return;
    const deviceTags = locales.map(({ languageTag }) => languageTag);
    void applyLanguage(chosen, deviceTags).finally(() => setApplied(true));
  }, [choiceIsKnown, chosen, locales]);

  return applied;
}
