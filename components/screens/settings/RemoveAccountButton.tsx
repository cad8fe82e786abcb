import type { MailAccount } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveAccount } from '../../../hooks/useAccounts';
import { useErrorText } from '../../../hooks/useErrorText';
import { useOutbox } from '../../../hooks/useOutbox';
import { Banner, ConfirmDialog, TextButton } from '../../ui';

interface RemoveAccountButtonProps {
  account: MailAccount;
}

export function RemoveAccountButton({ account }: RemoveAccountButtonProps) {
  const { t } = useTranslation('accounts');
  const getErrorText = useErrorText();
  const removal = useRemoveAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog() {
    removal.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <TextButton
        variant="plainDanger"
        icon="trash-outline"
        className="border border-border bg-surface"
        label={t('remove.open')}
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('remove.title')}
        message={t('remove.message', { address: account.address })}
        confirmLabel={t('remove.confirm')}
        busy={removal.isPending}
        onConfirm={() => removal.mutate(account.id)}
        onCancel={() => setIsConfirming(false)}
      >
        <UnsentMailWarning account={account} />
        {removal.error && <Banner tone="danger" {...getErrorText(removal.error)} />}
      </ConfirmDialog>
    </>
  );
}

function UnsentMailWarning({ account }: RemoveAccountButtonProps) {
  const { t } = useTranslation('accounts');
  const { items, scheduledSends } = useOutbox();
  const unsentDrafts = items.filter(({ state }) => state !== 'sent').map(({ draft }) => draft);
  const count = [...unsentDrafts, ...scheduledSends].filter(
    ({ accountId }) => accountId === account.id,
  ).length;
  if (count === 0) return null;
  return <Banner tone="warning" title={t('remove.unsent', { count })} />;
}
