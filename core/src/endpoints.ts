import { accountEndpoints } from './accounts';
import { aiEndpoints } from './ai';
import { billingEndpoints, creditEndpoints } from './credits';
import { flagEndpoints } from './flags';
import { messageEndpoints } from './messages';
import { monitoringEndpoints } from './monitoring';
import { oauthCallbackEndpoints, oauthEndpoints } from './oauth';
import { readingEndpoints, readingTransferEndpoints } from './reading';
import { sendingEndpoints, sendingTransferEndpoints } from './sending';
import { todoEndpoints } from './todos';
import { userEndpoints } from './users';

/** The JSON calls that the app makes. Each key is a method of its `Backend`. */
export const endpoints = {
  ...userEndpoints,
  ...oauthEndpoints,
  ...flagEndpoints,
  ...accountEndpoints,
  ...messageEndpoints,
  ...readingEndpoints,
  ...sendingEndpoints,
  ...todoEndpoints,
  ...creditEndpoints,
  ...aiEndpoints,
};
export type Endpoints = typeof endpoints;

/** The calls whose request or response is a file. */
export const transferEndpoints = { ...readingTransferEndpoints, ...sendingTransferEndpoints };

/** The calls that come from outside the app: a load balancer, a consent page, the store. */
export const serverEndpoints = {
  ...monitoringEndpoints,
  ...oauthCallbackEndpoints,
  ...billingEndpoints,
};
