/** The first segment of every key and file path. An incompatible format takes the next version. */
export const STORAGE_VERSION = 'v1';

export const SESSION_KEY = `${STORAGE_VERSION}/session`;
export const CACHE_PREFIX = `${STORAGE_VERSION}/cache/`;

/** For a value that belongs to no user, such as the app language. It outlives a sign-out. */
export function getDeviceKey(name: string): string {
  return `${STORAGE_VERSION}/device/${name}`;
}

export function getUserPrefix(userId: string): string {
  return `${STORAGE_VERSION}/user/${userId}/`;
}

export function getUserCachePrefix(userId: string): string {
  return `${CACHE_PREFIX}${userId}/`;
}
