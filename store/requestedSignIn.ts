import { readValue, removeValues, writeValues } from './deviceStorage';
import { getDeviceKey } from './storageKeys';

/** The address of the last sign-in mail that this device requested. Its link can open in a new tab or process. */
const REQUESTED_ADDRESS_KEY = getDeviceKey('requested-sign-in');

export async function saveRequestedAddress(email: string): Promise<void> {
  await writeValues([[REQUESTED_ADDRESS_KEY, email]]);
}

export async function isRequestedAddress(email: string): Promise<boolean> {
  return (await readValue<string>(REQUESTED_ADDRESS_KEY)) === email;
}

export function removeRequestedAddress(): Promise<void> {
  return removeValues([REQUESTED_ADDRESS_KEY]);
}
