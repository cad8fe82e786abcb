import { MAX_ACCOUNT_COUNT } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { useErrorText } from '../../../hooks/useErrorText';
import { Banner, SkeletonRows, TextButton } from '../../ui';
import { AccountRow } from './AccountRow';

export function AccountList() {
  const { t } = useTranslation(['accounts', 'common']);
  const getErrorText = useErrorText();
  const navigation = useNavigation();
  const { data: accounts, error, refetch } = useAccounts();

  if (!accounts && error) {
    const action = { label: t('common:tryAgain'), onPress: () => void refetch() };
    return <Banner tone="warning" action={action} {...getErrorText(error)} />;
  }
  if (!accounts) return <SkeletonRows rowCount={2} />;
  return (
    <>
      {accounts.map((account) => (
        <AccountRow
          key={account.id}
          account={account}
          onPress={() => navigation.navigate('Account', { accountId: account.id })}
        />
      ))}
      {accounts.length < MAX_ACCOUNT_COUNT ? (
        <TextButton
          variant="secondary"
          icon="add"
          label={t('add.open')}
          onPress={() => navigation.navigate('AddAccount')}
        />
      ) : (
        <Banner
          tone="neutral"
          title={t('limit.title', { limit: MAX_ACCOUNT_COUNT })}
          message={t('limit.message')}
        />
      )}
    </>
  );
}
