import type { MailAccount } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../hooks/useAccounts';
import { useRequestConsent } from '../../hooks/useConsent';
import { Banner } from '../ui';
import { PasswordSheet } from './PasswordSheet';

interface ReauthBannerProps {
  /** Limits the banner to one account. */
  accountId?: string | null;
  className?: string;
}

/** Offers a new sign-in for the first account that needs one, and renders nothing otherwise. */
export function ReauthBanner({ accountId, className }: ReauthBannerProps) {
  const { t } = useTranslation('accounts');
  const { data: accounts } = useAccounts();
  const consentRequest = useRequestConsent();
  const [passwordAccount, setPasswordAccount] = useState<MailAccount | null>(null);
  const account = accounts?.find(
    ({ id, status }) => status === 'needsReauth' && (!accountId || id === accountId),
  );

  function startSignIn(targetAccount: MailAccount) {
    if (targetAccount.kind === 'imap') setPasswordAccount(targetAccount);
    else
      consentRequest.mutate({
        type: 'reauth',
        provider: targetAccount.kind,
        accountId: targetAccount.id,
      });
  }

  return (
    <>
      {account && (
        <Banner
          tone="warning"
          icon="key-outline"
          className={className}
          title={t('reauth.title', { name: account.displayName })}
          message={t('reauth.message')}
          action={{
            label: t('reauth.action'),
            busy: consentRequest.isPending,
            onPress: () => startSignIn(account),
          }}
        />
      )}
      {passwordAccount && (
        <PasswordSheet account={passwordAccount} onClose={() => setPasswordAccount(null)} />
      )}
    </>
  );
}
