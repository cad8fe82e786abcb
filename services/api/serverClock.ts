import { readValue, writeValues } from '../../store/deviceStorage';
import { getDeviceKey } from '../../store/storageKeys';

const OFFSET_KEY = getDeviceKey('clockOffset');
const DATE_HEADER_RESOLUTION_MS = 1000;

/** The server's time minus the device's time. */
let offsetMs = 0;

/** The server's current time in epoch milliseconds, as estimated from its last responses. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

export async function restoreClockOffset(): Promise<void> {
  offsetMs = (await readValue<number>(OFFSET_KEY)) ?? 0;
}

/**
 * The server wrote `dateHeader` between `requestedAt` and now, which bounds the offset.
 * The offset moves only as far as those bounds require, so a correct device clock stays as it is.
 */
export function updateClockOffset(dateHeader: string, requestedAt: number): void {
  const headerTime = Date.parse(dateHeader);
  if (Number.isNaN(headerTime)) return;
  const minOffsetMs = headerTime - Date.now();
  const maxOffsetMs = headerTime + DATE_HEADER_RESOLUTION_MS - requestedAt;
  const boundedOffsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
  if (boundedOffsetMs === offsetMs) return;
  offsetMs = boundedOffsetMs;
  void writeValues([[OFFSET_KEY, offsetMs]]);
}
