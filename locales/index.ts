import { createInstance } from 'i18next';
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

// The resources are bundled, so init() completes synchronously.
void i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
