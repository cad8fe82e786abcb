import { createAccountsFeature } from './accounts/routes';
import { createAuthFeature } from './auth/routes';
import type { Feature, ServerContext } from './context';
import { createFlagsFeature } from './flags/routes';
import { createMessagesFeature } from './messages/routes';
import { createMonitoringFeature } from './monitoring/routes';
import { createReadingFeature } from './reading/routes';
import { createTodosFeature } from './todos/routes';

export function createFeatures(context: ServerContext): Feature[] {
  return [
    createMonitoringFeature(context),
    createAuthFeature(context),
    createFlagsFeature(context),
    createAccountsFeature(context),
    createMessagesFeature(context),
    createReadingFeature(context),
    createTodosFeature(context),
  ];
}
