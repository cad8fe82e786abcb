import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../../store/session';
import { AiSettings } from '../../ai/AiSettings';
import { KeyboardSetting } from '../../keyboard/KeyboardSetting';
import { ConversationSetting } from '../../mail/ConversationSetting';
import { SettingsRow } from '../../settings/SettingsRow';
import { ScreenFrame, ScreenScroll, SectionHeading } from '../../ui';
import { AccountList } from './AccountList';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';
import { DeleteUserRow, ExportDataRow } from './UserDataRows';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const email = useSessionStore((state) => state.session?.user.email);
  return (
    <ScreenFrame title={t('common:tabs.settings')} subtitle={email}>
      <ScreenScroll>
        <SectionHeading title={t('sections.accounts')} />
        <AccountList />
        <AiSettings />
        <SectionHeading title={t('sections.app')} />
        <SettingsRow
          icon="notifications-outline"
          title={t('notifications.title')}
          subtitle={t('notifications.summary')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <LanguageRow />
        <ConversationSetting />
        <KeyboardSetting />
        <SectionHeading title={t('sections.user')} />
        <ExportDataRow />
        <SignOutRow />
        <DeleteUserRow />
      </ScreenScroll>
    </ScreenFrame>
  );
}
