import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import { useSignInLinkHandler, useVerifySignInCode } from '../../hooks/useSignIn';
import type { SignInLink } from '../../utils/signInLink';
import { Banner, ConfirmDialog } from '../ui';
import { UnsentWorkWarning } from './UnsentWorkWarning';

interface SwitchUserDialogProps {
  currentEmail: string;
}

/** Handles sign-in links during a session, and asks before one replaces the current user. */
export function SwitchUserDialog({ currentEmail }: SwitchUserDialogProps) {
  const { t } = useTranslation('welcome');
  const getErrorText = useErrorText();
  const verification = useVerifySignInCode();
  const [otherUserLink, setOtherUserLink] = useState<SignInLink | null>(null);

  useSignInLinkHandler((link) => {
    verification.reset();
    // The user's own link is redeemed too, because the stored token may have been revoked.
    if (link.email === currentEmail) verification.mutate(link);
    else setOtherUserLink(link);
  });

  if (!otherUserLink) return null;
  return (
    <ConfirmDialog
      visible
      title={t('switchUser.title')}
      message={t('switchUser.message', { linkEmail: otherUserLink.email, currentEmail })}
      confirmLabel={t('switchUser.confirm')}
      cancelLabel={t('switchUser.cancel')}
      busy={verification.isPending}
      onConfirm={() => verification.mutate(otherUserLink)}
      onCancel={() => setOtherUserLink(null)}
    >
      <UnsentWorkWarning />
      {verification.error && <Banner tone="danger" {...getErrorText(verification.error)} />}
    </ConfirmDialog>
  );
}
