import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../hooks/useAccounts';
import { Banner } from '../ui';
import { useReauthentication } from './useReauthentication';

interface ReauthBannerProps {
  /** Limits the banner to one account. */
  accountId?: string | null;
  className?: string;
}

/** Offers a new sign-in for the first account that needs one, and renders nothing otherwise. */
export const ReauthBanner = memo(function ReauthBanner({
  accountId,
  className,
}: ReauthBannerProps) {
  const { t } = useTranslation('accounts');
  const { data: accounts } = useAccounts();
  const { startSignIn, isPending, passwordSheet } = useReauthentication();
  const account = accounts?.find(
    ({ id, status }) => status === 'needsReauth' && (!accountId || id === accountId),
  );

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
            busy: isPending,
            onPress: () => startSignIn(account),
          }}
        />
      )}
      {passwordSheet}
    </>
  );
});
