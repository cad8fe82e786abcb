import type { MailAccount } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, OptionSheet, Tag } from '../../ui';
import { FieldRow } from './FieldRow';

interface FromFieldProps {
  account: MailAccount;
  accounts: MailAccount[];
  onChange: (account: MailAccount) => void;
}

export function FromField({ account, accounts, onChange }: FromFieldProps) {
  const { t } = useTranslation(['compose', 'accounts']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAccountId(accountId: string) {
    const selectedAccount = accounts.find(({ id }) => id === accountId);
    if (selectedAccount && accountId !== account.id) onChange(selectedAccount);
  }

  return (
    <FieldRow label={t('field.from')}>
      <Pressable
        role="button"
        disabled={accounts.length === 1}
        aria-label={t('changeAccount', { address: account.address })}
        className="min-h-11 flex-1 flex-row items-center justify-between gap-2 active:opacity-60"
        onPress={() => setIsSheetOpen(true)}
      >
        <Tag label={account.address} colour={account.colour} className="shrink" />
        {accounts.length > 1 && <Icon name="chevron-down" size={18} />}
      </Pressable>
      <OptionSheet
        visible={isSheetOpen}
        title={t('field.from')}
        options={accounts.map(({ id, displayName, address, colour, status }) => ({
          value: id,
          label: displayName,
          description: address,
          detail: status === 'needsReauth' ? t('accounts:status.needsReauth') : undefined,
          icon: 'mail-outline',
          iconColour: colour,
        }))}
        selectedValue={account.id}
        onSelect={selectAccountId}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldRow>
  );
}
