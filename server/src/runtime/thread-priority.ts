import { getPriority, setPriority } from 'node:os';
import { isMainThread } from 'node:worker_threads';

/** Still a quarter of a contended core, so that a task with a timeout is not starved. */
const BACKGROUND_NICE_VALUE = 5;

/** Lets the API's thread run first on busy cores. Only Linux has a priority for each thread. */
export function lowerThreadPriority(): void {
  if (isMainThread || process.platform !== 'linux') return;
  // Raising the priority of a process that was started with a lower one takes a privilege.
  setPriority(Math.max(getPriority(), BACKGROUND_NICE_VALUE));
}
