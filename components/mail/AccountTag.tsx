import type { AccountLabel } from '../../hooks/useAccounts';
import { Tag } from '../ui';

interface AccountTagProps {
  accountId: string;
  /** From the caller, so that the rows of a list share one query observer. */
  accounts: AccountLabel[] | undefined;
}

export function AccountTag({ accountId, accounts }: AccountTagProps) {
  const account = accounts?.find(({ id }) => id === accountId);
  if (!account) return null;
  return <Tag label={account.displayName} colour={account.colour} className="max-w-[40%]" />;
}
