import type { Settings } from '../runtime/settings';
import { createImapAdapter, type ImapAdapter } from './imap/imap-adapter';

/** One adapter for each account kind. */
export interface ProviderAdapters {
  imap: ImapAdapter;
}

export function createProviderAdapters(settings: Settings): ProviderAdapters {
  return { imap: createImapAdapter({ hostAllowlist: settings.MAIL_HOST_ALLOWLIST }) };
}
