import type { AppLanguage } from '@letterdone/core';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** For code outside React. Components call `useTranslation(namespace)`. */
export const i18n = createInstance();

// English is bundled, so init() completes synchronously.
void i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

/** The browser downloads a translation only when it is used. */
const LANGUAGE_LOADERS: Record<AppLanguage, () => Promise<ResourceLanguage>> = {
  en: () => Promise.resolve(en),
  es: async () => (await import('./es')).es,
  fr: async () => (await import('./fr')).fr,
  de: async () => (await import('./de')).de,
  ja: async () => (await import('./ja')).ja,
};

export async function loadLanguage(language: AppLanguage): Promise<void> {
  if (i18n.hasResourceBundle(language, 'common')) return;
  const namespaces = await LANGUAGE_LOADERS[language]();
  for (const [namespace, texts] of Object.entries(namespaces)) {
    i18n.addResourceBundle(language, namespace, texts);
  }
}
