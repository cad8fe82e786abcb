import { constants, getPriority, setPriority } from 'node:os';
import { isMainThread } from 'node:worker_threads';

/** Lets the API's thread run first on busy cores. Only Linux has a priority for each thread. */
export function lowerThreadPriority(): void {
  if (isMainThread || process.platform !== 'linux') return;
  // Raising the priority of a process that was started with a lower one takes a privilege.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}
