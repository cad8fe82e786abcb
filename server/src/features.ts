import { createAccountsFeature } from './accounts/routes';
import { createAiFeature } from './ai/routes';
import { createAuthFeature } from './auth/routes';
import { createBillingFeature } from './billing/routes';
import type { Feature, ServerContext } from './context';
import { createCreditsFeature } from './credits/routes';
import { createDataExportFeature } from './data-export/routes';
import { createFlagsFeature } from './flags/routes';
import { createMessagesFeature } from './messages/routes';
import { createMonitoringFeature } from './monitoring/routes';
import { createOAuthFeature } from './oauth/routes';
import { createReadingFeature } from './reading/routes';
import { createSendingFeature } from './sending/routes';
import { createTodosFeature } from './todos/routes';

export function createFeatures(context: ServerContext): Feature[] {
  const features = [
    createMonitoringFeature(context),
    createAuthFeature(context),
    createOAuthFeature(context),
    createFlagsFeature(context),
    createAccountsFeature(context),
    createMessagesFeature(context),
    createReadingFeature(context),
    createSendingFeature(context),
    createTodosFeature(context),
    createCreditsFeature(context),
    createBillingFeature(context),
    createAiFeature(context),
  ];
  return [...features, createDataExportFeature(context, features)];
}
