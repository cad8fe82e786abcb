import { useTranslation } from 'react-i18next';
import { useMailPreferences } from '../../store/mailPreferences';
import { SwitchRow, Tile } from '../ui';

export function ConversationSetting() {
  const { t } = useTranslation('mail');
  const groupsConversations = useMailPreferences((state) => state.groupsConversations);
  return (
    <SwitchRow
      className="bg-surface"
      leading={<Tile round icon="chatbubbles-outline" />}
      title={t('conversation.setting')}
      subtitle={t('conversation.settingHint')}
      value={groupsConversations}
      onChange={(value) => useMailPreferences.setState({ groupsConversations: value })}
    />
  );
}
