import { imapAccountInputSchema, type MailAccount } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccountPassword } from '../../hooks/useAccounts';
import { showToast } from '../../utils/toast';
import { BottomSheet, TextButton } from '../ui';
import { ConnectionErrorBanner } from './ConnectionErrorBanner';
import { PasswordField } from './PasswordField';
import { ProviderHint } from './ProviderHint';

interface PasswordSheetProps {
  account: MailAccount;
  onClose: () => void;
}

/** Signs an IMAP account in again with its current password. */
export function PasswordSheet({ account, onClose }: PasswordSheetProps) {
  const { t } = useTranslation('accounts');
  const { mutate: updatePassword, error, isPending } = useUpdateAccountPassword(account.id);
  const [password, setPassword] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = imapAccountInputSchema.shape.password.safeParse(password).success;

  function submitPassword() {
    setWasSubmitted(true);
    if (!isValid || isPending) return;
    updatePassword(password, {
      onSuccess: () => {
        onClose();
        showToast({ title: t('connected', { address: account.address }) });
      },
    });
  }

  return (
    <BottomSheet
      visible
      title={t('reauth.sheetTitle')}
      subtitle={account.address}
      footer={
        <TextButton
          label={isPending ? t('add.connecting') : t('add.connect')}
          busy={isPending}
          onPress={submitPassword}
        />
      }
      onClose={onClose}
    >
      <ProviderHint address={account.address} />
      <PasswordField
        label={t('fields.password.label')}
        value={password}
        error={wasSubmitted && !isValid ? t('fields.password.invalid') : undefined}
        enterKeyHint="go"
        autoFocus
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      {error && <ConnectionErrorBanner error={error} />}
    </BottomSheet>
  );
}
