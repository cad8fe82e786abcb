import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { restoreAppLanguage } from '../services/account/appLanguage';
import { useAppLanguageStore } from '../store/appLanguage';

/** Applies the app's language, again when the device's changes, and returns whether it is ready. */
export function useAppLanguage(): boolean {
  const deviceLanguageTag = useLocales()[0].languageTag;
  useEffect(() => {
    void restoreAppLanguage();
  }, [deviceLanguageTag]);
  return useAppLanguageStore((state) => state.isRestored);
}
