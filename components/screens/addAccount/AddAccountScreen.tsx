import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../../store/session';
import type { StackScreenProps } from '../../navigation/routes';
import { ScreenFrame } from '../../ui';
import { ImapAccountForm } from './ImapAccountForm';

/** Add Account in the Inbox tab, which replaces it with the Inbox once there is an account. */
export function FirstAccountScreen() {
  const { t } = useTranslation('accounts');
  const email = useSessionStore((state) => state.session?.user.email);
  return (
    <ScreenFrame title={t('add.title')} subtitle={t('add.signedInAs', { email })}>
      <ImapAccountForm />
    </ScreenFrame>
  );
}

export function AddAccountScreen({ navigation }: StackScreenProps<'AddAccount'>) {
  const { t } = useTranslation('accounts');
  return (
    <ScreenFrame title={t('add.title')} onBack={() => navigation.goBack()}>
      <ImapAccountForm onLinked={() => navigation.popTo('Tabs', { screen: 'Inbox' })} />
    </ScreenFrame>
  );
}
