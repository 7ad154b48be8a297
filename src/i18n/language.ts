// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Preferences } from '@/stores/preferences';

import { words as english } from './locales/en';

type Language = Exclude<Preferences['language'], 'system'>;

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  zh: '简体中文',
};

const TRANSLATIONS = { es: () => import('./locales/es'), zh: () => import('./locales/zh') };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = i18next.createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  // Words are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

function languageOf(tag: string): Language | undefined {
  return (Object.keys(LANGUAGE_NAMES) as Language[]).find(
    (language) => tag.split('-')[0] === language,
  );
}

/** Keeps the device's region where its language is the one in use, so dates look local. */
export async function applyLanguage(
  chosen: Preferences['language'],
  deviceTags: string[],
): Promise<void> {
  const language =
    chosen === 'system' ? (deviceTags.map(languageOf).find(Boolean) ?? 'en') : chosen;
  if (language !== 'en') {
    const { words } = await TRANSLATIONS[language]();
    for (const [area, bundle] of Object.entries(words))
      i18n.addResourceBundle(language, area, bundle);
  }
  await i18n.changeLanguage(deviceTags.find((tag) => languageOf(tag) === language) ?? language);
}
