import type { MailAccount } from '@letterdone/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { useInitialDraft } from '../../../hooks/useDrafts';
import { useErrorText } from '../../../hooks/useErrorText';
import type { StackScreenProps } from '../../navigation/routes';
import { EmptyState, ErrorState, LoadingState, ScreenFrame } from '../../ui';
import { ComposeForm } from './ComposeForm';

export function ComposeScreen({ navigation, route }: StackScreenProps<'Compose'>) {
  const { t } = useTranslation(['compose', 'accounts']);
  const { data: accounts, error, refetch } = useAccounts();
  const closeScreen = () => navigation.goBack();

  if (!accounts)
    return <PendingFrame error={error} onRetry={() => void refetch()} onClose={closeScreen} />;
  if (accounts.length > 0)
    return <DraftLoader navigation={navigation} route={route} accounts={accounts} />;
  return (
    <ScreenFrame onClose={closeScreen}>
      <EmptyState
        icon="create-outline"
        title={t('noAccount.title')}
        message={t('noAccount.message')}
        action={{
          label: t('accounts:add.open'),
          icon: 'add',
          onPress: () => navigation.navigate('AddAccount'),
        }}
      />
    </ScreenFrame>
  );
}

interface DraftLoaderProps extends StackScreenProps<'Compose'> {
  accounts: MailAccount[];
}

function DraftLoader({ navigation, route, accounts }: DraftLoaderProps) {
  const { data: initialDraft, error, refetch } = useInitialDraft(route.params ?? {}, accounts);
  const closeScreen = () => navigation.goBack();
  const draftId = initialDraft?.draft.id;

  // With the id in its address, the screen reopens the saved draft after a reload.
  useEffect(() => {
    if (draftId) navigation.setParams({ draftId });
  }, [navigation, draftId]);

  if (!initialDraft)
    return <PendingFrame error={error} onRetry={() => void refetch()} onClose={closeScreen} />;
  return <ComposeForm initialDraft={initialDraft} accounts={accounts} onClose={closeScreen} />;
}

interface PendingFrameProps {
  error: Error | null;
  onRetry: () => void;
  onClose: () => void;
}

function PendingFrame({ error, onRetry, onClose }: PendingFrameProps) {
  const getErrorText = useErrorText();
  return (
    <ScreenFrame onClose={onClose}>
      {error ? <ErrorState {...getErrorText(error)} onRetry={onRetry} /> : <LoadingState />}
    </ScreenFrame>
  );
}
