import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { useErrorText } from '../../../hooks/useErrorText';
import type { MailSearch } from '../../../hooks/useMailSearch';
import { joinAccountNames } from '../../../utils/people';
import { OfflineBanner } from '../../mail/OfflineBanner';
import { Banner } from '../../ui';

interface SearchNoticesProps {
  search: MailSearch;
}

/** Says why the results may be incomplete. */
export function SearchNotices({ search }: SearchNoticesProps) {
  const { t } = useTranslation(['mail', 'common']);
  const getErrorText = useErrorText();
  const accounts = useAccounts().data ?? [];
  if (!search.isOnline) return <OfflineBanner message={t('search.offline')} />;

  const failedNames = joinAccountNames(accounts, search.failedAccountIds);
  const truncatedNames = joinAccountNames(accounts, search.truncatedAccountIds);
  const retry = search.isSearching
    ? undefined
    : { label: t('common:tryAgain'), onPress: search.retry };
  return (
    <>
      {search.error && (
        <Banner
          tone="warning"
          {...getErrorText(search.error)}
          action={retry}
          className="mx-4 mb-2"
        />
      )}
      {failedNames !== '' && (
        <Banner
          tone="warning"
          title={t('search.failedAccounts', { accounts: failedNames })}
          message={t('search.incomplete')}
          action={retry}
          className="mx-4 mb-2"
        />
      )}
      {truncatedNames !== '' && (
        <Banner
          tone="neutral"
          title={t('search.truncatedAccounts', { accounts: truncatedNames })}
          message={t('search.narrow')}
          className="mx-4 mb-2"
        />
      )}
    </>
  );
}
