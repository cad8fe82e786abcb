import type { Session, User } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import {
  useCompleteSignIn,
  useRedeemSignInCode,
  useSignInLinkHandler,
} from '../../hooks/useSignIn';
import type { SignInLink } from '../../utils/signInLink';
import { Banner, ConfirmDialog } from '../ui';
import { UnsentWorkWarning } from './UnsentWorkWarning';

interface SwitchUserDialogProps {
  currentUser: User;
}

/** Handles sign-in links during a session, and asks before one replaces the current user. */
export function SwitchUserDialog({ currentUser }: SwitchUserDialogProps) {
  const { t } = useTranslation('welcome');
  const getErrorText = useErrorText();
  const { mutateAsync: redeemCode } = useRedeemSignInCode();
  const signIn = useCompleteSignIn();
  const [otherUser, setOtherUser] = useState<{
    email: string;
    credential: SignInLink | Session;
  } | null>(null);

  async function handleLink(link: SignInLink) {
    signIn.reset();
    if (link.email !== currentUser.email)
      return setOtherUser({ email: link.email, credential: link });

    // The user's own link is redeemed, because the stored token may have been revoked.
    const session = await redeemCode(link).catch(() => null);
    if (!session) return;
    // A provider sign-in with an unverified address is a separate user with the same address.
    if (session.user.id === currentUser.id) signIn.mutate(session);
    else setOtherUser({ email: link.email, credential: session });
  }
  useSignInLinkHandler((link) => void handleLink(link));

  if (!otherUser) return null;
  return (
    <ConfirmDialog
      visible
      title={t('switchUser.title')}
      message={
        otherUser.email === currentUser.email
          ? t('switchUser.sameAddressMessage')
          : t('switchUser.message', { linkEmail: otherUser.email, currentEmail: currentUser.email })
      }
      confirmLabel={t('switchUser.confirm')}
      cancelLabel={t('switchUser.cancel')}
      busy={signIn.isPending}
      onConfirm={() => signIn.mutate(otherUser.credential)}
      onCancel={() => setOtherUser(null)}
    >
      <UnsentWorkWarning />
      {signIn.error && <Banner tone="danger" {...getErrorText(signIn.error)} />}
    </ConfirmDialog>
  );
}
