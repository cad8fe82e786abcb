import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../hooks/useAccounts';
import { useErrorText } from '../../hooks/useErrorText';
import { FirstAccountScreen } from '../screens/addAccount/AddAccountScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ErrorState, ScreenFrame, ScreenScroll, SkeletonRows } from '../ui';

/** Shows Add Account until the user has a mailbox, and the Inbox from then on. */
export function InboxTab() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { data: accounts, error, refetch } = useAccounts();

  if (accounts) return accounts.length > 0 ? <InboxScreen /> : <FirstAccountScreen />;
  return (
    <ScreenFrame title={t('tabs.inbox')}>
      {error ? (
        <ErrorState {...getErrorText(error)} onRetry={() => void refetch()} />
      ) : (
        <ScreenScroll>
          <SkeletonRows />
        </ScreenScroll>
      )}
    </ScreenFrame>
  );
}
