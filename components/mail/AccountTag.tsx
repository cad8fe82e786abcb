import { memo } from 'react';
import { useAccounts } from '../../hooks/useAccounts';
import { Tag } from '../ui';

interface AccountTagProps {
  accountId: string;
}

export const AccountTag = memo(function AccountTag({ accountId }: AccountTagProps) {
  const account = useAccounts().data?.find(({ id }) => id === accountId);
  if (!account) return null;
  return <Tag label={account.displayName} colour={account.colour} className="max-w-[40%]" />;
});
