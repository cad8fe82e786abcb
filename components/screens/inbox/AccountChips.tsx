import type { MailAccount } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useUnreadCounts } from '../../../hooks/useMailStatus';
import { ChipRow, FilterChip } from '../../ui';

interface AccountChipsProps {
  accounts: MailAccount[];
  /** Undefined selects all accounts. */
  selectedAccountId: string | undefined;
  onSelect: (accountId: string | undefined) => void;
}

export function AccountChips({ accounts, selectedAccountId, onSelect }: AccountChipsProps) {
  const { t } = useTranslation('mail');
  const unreadCounts = useUnreadCounts();
  if (accounts.length < 2) return null;

  return (
    <ChipRow>
      <FilterChip
        label={t('allAccounts')}
        selected={selectedAccountId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {accounts.map(({ id, displayName, colour }) => {
        const count = unreadCounts[id];
        return (
          <FilterChip
            key={id}
            label={displayName}
            aria-label={count ? t('accountUnread', { account: displayName, count }) : undefined}
            detail={count ? t('number', { value: count }) : undefined}
            dotColour={colour}
            selected={id === selectedAccountId}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </ChipRow>
  );
}
