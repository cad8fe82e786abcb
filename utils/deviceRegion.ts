import { appLanguageSchema, regionSchema, type DeviceLocale } from '@letterdone/core';
import { getLocales } from 'expo-localization';
import { i18n } from '../locales';

/** Undefined where the device names no country, as with `es-419`. */
export function getDeviceRegion(): string | undefined {
  return regionSchema.safeParse(getLocales()[0].regionCode).data;
}

export function getDeviceLocale(): DeviceLocale {
  return { region: getDeviceRegion(), language: appLanguageSchema.parse(i18n.language) };
}
