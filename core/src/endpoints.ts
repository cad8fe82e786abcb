import { accountEndpoints } from './accounts';
import { flagEndpoints } from './flags';
import { messageEndpoints } from './messages';
import { monitoringEndpoints } from './monitoring';
import { readingEndpoints, readingTransferEndpoints } from './reading';
import { todoEndpoints } from './todos';
import { userEndpoints } from './users';

/** The JSON calls that the app makes. Each key is a method of its `Backend`. */
export const endpoints = {
  ...userEndpoints,
  ...flagEndpoints,
  ...accountEndpoints,
  ...messageEndpoints,
  ...readingEndpoints,
  ...todoEndpoints,
};
export type Endpoints = typeof endpoints;

/** The calls whose request or response is a file. */
export const transferEndpoints = { ...readingTransferEndpoints };

/** The calls that other servers make. */
export const serverEndpoints = { ...monitoringEndpoints };
