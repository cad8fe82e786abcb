import { appLanguageSchema, type AppLanguage } from '@letterdone/core';
import { getLocales } from 'expo-localization';
import { i18n, loadLanguage } from '../../locales';
import { useAppLanguageStore } from '../../store/appLanguage';
import { readValue, writeValues } from '../../store/deviceStorage';
import { getDeviceKey } from '../../store/storageKeys';
import { UnreachableError } from '../api/backend';

const LANGUAGE_KEY = getDeviceKey('language');

/** The first of the device's preferred languages that the app has, or English. */
function getDeviceLanguage(): AppLanguage {
  const languages = getLocales().map(
    ({ languageCode }) => appLanguageSchema.safeParse(languageCode).data,
  );
  return languages.find(Boolean) ?? 'en';
}

async function applyLanguage(selectedLanguage: AppLanguage | null): Promise<void> {
  const language = selectedLanguage ?? getDeviceLanguage();
  await loadLanguage(language).catch((cause: unknown) => {
    throw new UnreachableError(`The texts of language ${language} did not download`, { cause });
  });
  if (language !== i18n.language) await i18n.changeLanguage(language);
  useAppLanguageStore.setState({ selectedLanguage });
}

/** Applies the stored choice. The app starts in English if the browser cannot download its texts. */
export async function restoreAppLanguage(): Promise<void> {
  await readValue<AppLanguage>(LANGUAGE_KEY)
    .then(applyLanguage)
    .catch(() => undefined);
  useAppLanguageStore.setState({ isRestored: true });
}

/** Null follows the device. */
export async function selectAppLanguage(language: AppLanguage | null): Promise<void> {
  await applyLanguage(language);
  await writeValues([[LANGUAGE_KEY, language]]);
}
