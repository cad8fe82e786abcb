import { accountKindSchema } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFlags } from '../../../hooks/useFlags';
import { useSessionStore } from '../../../store/session';
import type { StackScreenProps } from '../../navigation/routes';
import { EmptyState, ErrorState, LoadingState, ScreenFrame } from '../../ui';
import { AccountKindList } from './AccountKindList';
import { ImapAccountForm, type ImapAccountFormProps } from './ImapAccountForm';

/** Offers the account kinds that the flags allow. IMAP alone needs no choice. */
function AddAccountContent({ onLinked }: ImapAccountFormProps) {
  const { t } = useTranslation(['accounts', 'errors']);
  const getErrorText = useErrorText();
  const { data: flags, error, refetch } = useFlags();

  if (!flags) {
    return error ? (
      <ErrorState {...getErrorText(error)} onRetry={() => void refetch()} />
    ) : (
      <LoadingState />
    );
  }
  const kinds = accountKindSchema.options.filter((kind) => flags.providers[kind]);
  if (kinds.length === 0) {
    return (
      <EmptyState
        icon="globe-outline"
        title={t('errors:region_unsupported.title')}
        message={t('add.noProviders')}
      />
    );
  }
  if (kinds.every((kind) => kind === 'imap')) return <ImapAccountForm onLinked={onLinked} />;
  return <AccountKindList kinds={kinds} />;
}

/** Add Account in the Inbox tab, which replaces it with the Inbox once there is an account. */
export function FirstAccountScreen() {
  const { t } = useTranslation('accounts');
  const email = useSessionStore((state) => state.session?.user.email);
  return (
    <ScreenFrame title={t('add.title')} subtitle={t('add.signedInAs', { email })}>
      <AddAccountContent />
    </ScreenFrame>
  );
}

export function AddAccountScreen({ navigation }: StackScreenProps<'AddAccount'>) {
  const { t } = useTranslation('accounts');
  return (
    <ScreenFrame title={t('add.title')} onBack={() => navigation.goBack()}>
      <AddAccountContent onLinked={() => navigation.popTo('Tabs', { screen: 'Inbox' })} />
    </ScreenFrame>
  );
}

export function AddImapAccountScreen({ navigation }: StackScreenProps<'AddImapAccount'>) {
  const { t } = useTranslation('accounts');
  return (
    <ScreenFrame title={t('add.imapTitle')} onBack={() => navigation.goBack()}>
      <ImapAccountForm onLinked={() => navigation.popTo('Tabs', { screen: 'Inbox' })} />
    </ScreenFrame>
  );
}
