import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../../store/session';
import { AiSettings } from '../../ai/AiSettings';
import { ConversationSetting } from '../../mail/ConversationSetting';
import { ScreenFrame, ScreenScroll, SectionHeading } from '../../ui';
import { AccountList } from './AccountList';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const email = useSessionStore((state) => state.session?.user.email);
  return (
    <ScreenFrame title={t('common:tabs.settings')} subtitle={email}>
      <ScreenScroll>
        <SectionHeading title={t('sections.accounts')} />
        <AccountList />
        <AiSettings />
        <SectionHeading title={t('sections.app')} />
        <ConversationSetting />
        <SectionHeading title={t('sections.user')} />
        <SignOutRow />
      </ScreenScroll>
    </ScreenFrame>
  );
}
