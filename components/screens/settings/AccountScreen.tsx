import { useEffect } from 'react';
import { useAccounts } from '../../../hooks/useAccounts';
import { useErrorText } from '../../../hooks/useErrorText';
import type { StackScreenProps } from '../../navigation/routes';
import { ErrorState, LoadingState, ScreenFrame, ScreenScroll } from '../../ui';
import { AccountConnection } from './AccountConnection';
import { RemoveAccountButton } from './RemoveAccountButton';

export function AccountScreen({ navigation, route }: StackScreenProps<'Account'>) {
  const getErrorText = useErrorText();
  const { data: accounts, error, refetch } = useAccounts();
  const account = accounts?.find(({ id }) => id === route.params.accountId);
  const isRemoved = accounts !== undefined && account === undefined;

  useEffect(() => {
    if (isRemoved) navigation.popTo('Tabs', { screen: 'Settings' });
  }, [isRemoved, navigation]);

  if (!account) {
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
    <ScreenFrame
      title={account.displayName}
      subtitle={account.address}
      onBack={() => navigation.goBack()}
    >
      <ScreenScroll>
        <AccountConnection account={account} />
        <RemoveAccountButton account={account} />
      </ScreenScroll>
    </ScreenFrame>
  );
}
