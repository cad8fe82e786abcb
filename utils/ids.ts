import { uuid } from 'expo-modules-core';

/** Returns a random UUID. Hermes has no `crypto`, so the native module generates it. */
export function createId(): string {
  return uuid.v4();
}
