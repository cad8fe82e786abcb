import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { formatDate } from '../../../utils/dates';
import type { SearchFilters } from '../../../utils/mailSearch';
import { ChipRow, FilterChip, OptionSheet, type SheetOption } from '../../ui';
import { DateRangeSheet } from './DateRangeSheet';
import { SenderSheet } from './SenderSheet';

interface SearchChipsProps {
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
}

/** One chip for each filter. A chip that is set shows its value. */
export function SearchChips({ filters, onChange }: SearchChipsProps) {
  const { t } = useTranslation('mail');
  const accounts = useAccounts().data ?? [];
  const [openSheet, setOpenSheet] = useState<'account' | 'sender' | 'dates' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { from, hasAttachment, startDate, endDate } = filters;
  const account = accounts.find(({ id }) => id === filters.accountId);
  const accountOptions = accounts.map(
    ({ id, displayName, address, colour }): SheetOption<string | null> => ({
      value: id,
      label: displayName,
      description: address,
      icon: 'mail-outline',
      iconColour: colour,
    }),
  );

  function getDatesLabel(): string {
    const start = startDate && formatDate(startDate);
    const end = endDate && formatDate(endDate);
    if (start && end) return t('search.between', { start, end });
    if (start) return t('search.since', { start });
    return end ? t('search.until', { end }) : t('search.dates');
  }

  return (
    <>
      <ChipRow>
        {accounts.length > 1 && (
          <FilterChip
            role="checkbox"
            selected={Boolean(account)}
            label={account?.displayName ?? t('search.account')}
            dotColour={account?.colour}
            onPress={() => setOpenSheet('account')}
          />
        )}
        <FilterChip
          role="checkbox"
          selected={Boolean(from)}
          label={from ? t('search.fromValue', { from }) : t('search.from')}
          onPress={() => setOpenSheet('sender')}
        />
        <FilterChip
          role="checkbox"
          selected={Boolean(startDate ?? endDate)}
          label={getDatesLabel()}
          onPress={() => setOpenSheet('dates')}
        />
        <FilterChip
          role="checkbox"
          selected={Boolean(hasAttachment)}
          icon="attach"
          label={t('filter.hasAttachment')}
          onPress={() => onChange({ hasAttachment: hasAttachment ? undefined : true })}
        />
      </ChipRow>
      <OptionSheet
        visible={openSheet === 'account'}
        title={t('search.account')}
        options={[
          { value: null, label: t('search.allAccounts'), icon: 'albums-outline' },
          ...accountOptions,
        ]}
        selectedValue={account?.id ?? null}
        onSelect={(accountId) => onChange({ accountId: accountId ?? undefined })}
        onClose={closeSheet}
      />
      {openSheet === 'sender' && (
        <SenderSheet filters={filters} onChange={onChange} onClose={closeSheet} />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet filters={filters} onChange={onChange} onClose={closeSheet} />
      )}
    </>
  );
}
