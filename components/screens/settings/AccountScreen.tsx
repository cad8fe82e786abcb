import { useEffect } from 'react';
import { useAccounts } from '../../../hooks/useAccounts';
import { useErrorText } from '../../../hooks/useErrorText';
import type { StackScreenProps } from '../../navigation/routes';
import { ErrorState, LoadingState, ScreenFrame } from '../../ui';
import { AccountEditor } from './AccountEditor';

export function AccountScreen({ navigation, route }: StackScreenProps<'Account'>) {
  const getErrorText = useErrorText();
  const { data: accounts, error, refetch } = useAccounts();
  const account = accounts?.find(({ id }) => id === route.params.accountId);
  const isRemoved = accounts !== undefined && account === undefined;

  useEffect(() => {
    if (isRemoved) navigation.popTo('Tabs', { screen: 'Settings' });
  }, [isRemoved, navigation]);

  if (!accounts || !account) {
    return (
      <ScreenFrame onBack={() => navigation.goBack()}>
        {error ? (
          <ErrorState {...getErrorText(error)} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        )}
      </ScreenFrame>
    );
  }
  return (
    <AccountEditor
      key={account.id}
      account={account}
      otherAccounts={accounts.filter(({ id }) => id !== account.id)}
      onBack={() => navigation.goBack()}
    />
  );
}
