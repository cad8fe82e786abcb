import type { AccountKind } from '@letterdone/core';
import type { IconName } from '../ui';

export const ACCOUNT_KIND_ICONS: Record<AccountKind, IconName> = {
  google: 'logo-google',
  microsoft: 'logo-microsoft',
  imap: 'mail-outline',
};
