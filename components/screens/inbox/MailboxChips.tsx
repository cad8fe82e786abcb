import { useTranslation } from 'react-i18next';
import type { MailboxSelection } from '../../../hooks/useMailboxSelection';
import { useUnreadCounts } from '../../../hooks/useMailStatus';
import { QUICK_FILTERS } from '../../../utils/messageFilter';
import { ChipRow, FilterChip } from '../../ui';

interface MailboxChipsProps {
  selection: MailboxSelection;
}

/** The active filters, and the choice of account when there is more than one. */
export function MailboxChips({ selection }: MailboxChipsProps) {
  const { t } = useTranslation('mail');
  const activeFilters = QUICK_FILTERS.filter((name) => selection.filter[name]);
  const hasSeveralAccounts = selection.accounts.length > 1;
  if (activeFilters.length === 0 && !hasSeveralAccounts) return null;

  return (
    <ChipRow>
      {activeFilters.map((name) => (
        <FilterChip
          key={name}
          selected
          role="checkbox"
          icon="close"
          label={t(`filter.${name}`)}
          onPress={() => selection.toggleQuickFilter(name)}
        />
      ))}
      {hasSeveralAccounts && <AccountChips selection={selection} />}
    </ChipRow>
  );
}

function AccountChips({ selection: { accounts, filter, selectAccount } }: MailboxChipsProps) {
  const { t } = useTranslation('mail');
  const unreadCounts = useUnreadCounts();
  return (
    <>
      <FilterChip
        label={t('allAccounts')}
        selected={filter.accountId === undefined}
        onPress={() => selectAccount(undefined)}
      />
      {accounts.map(({ id, displayName, colour }) => {
        const count = filter.folder === 'inbox' ? unreadCounts[id] : undefined;
        return (
          <FilterChip
            key={id}
            label={displayName}
            aria-label={count ? t('accountUnread', { account: displayName, count }) : undefined}
            detail={count ? t('number', { value: count }) : undefined}
            dotColour={colour}
            selected={id === filter.accountId}
            onPress={() => selectAccount(id)}
          />
        );
      })}
    </>
  );
}
