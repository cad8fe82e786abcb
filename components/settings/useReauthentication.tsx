import type { MailAccount } from '@letterdone/core';
import { useState } from 'react';
import { useRequestConsent } from '../../hooks/useConsent';
import { PasswordSheet } from './PasswordSheet';

/** Signs an account in again by consent or by password. The caller renders `passwordSheet`. */
export function useReauthentication() {
  const { mutate: requestConsent, isPending } = useRequestConsent();
  const [passwordAccount, setPasswordAccount] = useState<MailAccount | null>(null);

  function startSignIn(account: MailAccount) {
    if (account.kind === 'imap') setPasswordAccount(account);
    else requestConsent({ type: 'reauth', provider: account.kind, accountId: account.id });
  }

  const passwordSheet = passwordAccount && (
    <PasswordSheet account={passwordAccount} onClose={() => setPasswordAccount(null)} />
  );
  return { startSignIn, isPending, passwordSheet };
}
