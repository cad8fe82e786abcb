import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import { useVerifySignInCode } from '../../hooks/useSignIn';
import { useSessionStore } from '../../store/session';
import { clearSignInLink, useSignInLinkStore } from '../../store/signInLink';
import { Banner, ConfirmDialog } from '../ui';
import { UnsentWorkWarning } from './UnsentWorkWarning';

/** Asks before a sign-in link for another user replaces the current session. */
export function SwitchUserDialog() {
  const { t } = useTranslation('welcome');
  const getErrorText = useErrorText();
  const link = useSignInLinkStore((state) => state.link);
  const currentEmail = useSessionStore((state) => state.session?.user.email);
  const verification = useVerifySignInCode();
  const isForCurrentUser = link !== null && link.email === currentEmail;

  useEffect(() => {
    if (isForCurrentUser) clearSignInLink();
  }, [isForCurrentUser]);

  if (!link || !currentEmail || isForCurrentUser) return null;
  return (
    <ConfirmDialog
      visible
      title={t('switchUser.title')}
      message={t('switchUser.message', { linkEmail: link.email, currentEmail })}
      confirmLabel={t('switchUser.confirm')}
      cancelLabel={t('switchUser.cancel')}
      busy={verification.isPending}
      onConfirm={() => verification.mutate(link)}
      onCancel={() => {
        verification.reset();
        clearSignInLink();
      }}
    >
      <UnsentWorkWarning />
      {verification.error && <Banner tone="danger" {...getErrorText(verification.error)} />}
    </ConfirmDialog>
  );
}
