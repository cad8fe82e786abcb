import { regionSchema } from '@letterdone/core';
import { getLocales } from 'expo-localization';

/** Undefined where the device names no country, as with `es-419`. */
export function getDeviceRegion(): string | undefined {
  return regionSchema.safeParse(getLocales()[0].regionCode).data;
}
