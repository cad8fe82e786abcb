import {
  ApiError,
  type AccountFeature,
  type AccountKind,
  type Flags,
  type User,
} from '@letterdone/core';
import type { Settings } from '../runtime/settings';
import type { FeatureName, FlagRule } from './flag-rules';

interface FlagSources {
  settings: Settings;
  flagRules: FlagRule[];
}

function mapAccountKinds<Value>(
  getValue: (kind: AccountKind) => Value,
): Record<AccountKind, Value> {
  return { google: getValue('google'), microsoft: getValue('microsoft'), imap: getValue('imap') };
}

/** A feature is on where its part is configured and no rule disables it. */
export function computeFlags({ settings, flagRules }: FlagSources, region: string): Flags {
  const regionRules = flagRules.filter((rule) => rule.regions?.includes(region) ?? true);
  const isAllowed = (feature: FeatureName, kind?: AccountKind) =>
    !regionRules.some(
      (rule) =>
        rule.disable.includes(feature) &&
        (!rule.accountKinds || (kind && rule.accountKinds.includes(kind))),
    );
  const hasModel = Boolean(settings.AI_BASE_URL);
  const hasAdapter = {
    google: Boolean(settings.GOOGLE_CLIENT_ID),
    microsoft: Boolean(settings.MICROSOFT_CLIENT_ID),
    imap: true,
  };
  const ai = hasModel && isAllowed('ai');

  return {
    ai,
    // The plan buys nothing but AI credit, so it is offered only together with AI.
    subscription: ai && Boolean(settings.BILLING_WEBHOOK_SECRET) && isAllowed('subscription'),
    providers: mapAccountKinds((kind) => hasAdapter[kind] && isAllowed('linking', kind)),
    accountFeatures: mapAccountKinds((kind) => ({
      labels: kind === 'google' && isAllowed('labels', kind),
      snooze: isAllowed('snooze', kind),
      sendLater: isAllowed('sendLater', kind),
      ai: hasModel && isAllowed('ai', kind),
    })),
  };
}

export function requireAccountFeature(
  sources: FlagSources,
  user: User,
  kind: AccountKind,
  feature: AccountFeature,
): void {
  if (computeFlags(sources, user.region).accountFeatures[kind][feature]) return;
  throw new ApiError(
    'feature_unavailable',
    `Feature ${feature} is off for ${kind} accounts in region ${user.region}`,
  );
}

export function requireProviderInRegion(
  sources: FlagSources,
  region: string,
  kind: AccountKind,
): void {
  if (computeFlags(sources, region).providers[kind]) return;
  throw new ApiError('region_unsupported', 'Provider not supported in your region');
}
