import type { Settings } from '../runtime/settings';
import { createGmailAdapter } from './google/gmail-adapter';
import { createImapAdapter, type ImapAdapter } from './imap/imap-adapter';
import { createGraphAdapter } from './microsoft/graph-adapter';
import type { OAuthAdapter } from './oauth-adapter';
import type { Vendors } from './vendor-endpoints';

/** One adapter for each account kind. */
export interface ProviderAdapters {
  imap: ImapAdapter;
  google: OAuthAdapter;
  microsoft: OAuthAdapter;
}

export function createProviderAdapters(settings: Settings, vendors: Vendors): ProviderAdapters {
  return {
    imap: createImapAdapter({ hostAllowlist: settings.MAIL_HOST_ALLOWLIST }),
    google: createGmailAdapter({
      apiOrigin: vendors.google.apiOrigin,
      quotaUnitsPerMinute: settings.GMAIL_QUOTA_PER_MINUTE,
    }),
    microsoft: createGraphAdapter({ apiOrigin: vendors.microsoft.apiOrigin }),
  };
}
