import type { TodoLink } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAccounts } from '../../../hooks/useAccounts';
import { AppText, Icon } from '../../ui';

/** The negative margin lets the 44 px target share the padding of the content above it. */
const LINE_CLASSES = '-mt-4 min-h-11 max-w-full flex-row items-center gap-1.5 self-start pl-1 pr-3';

interface TodoSourceLineProps {
  link: TodoLink;
}

/** The sender and subject of a to-do's mail, as a link to that mail. */
export function TodoSourceLine({ link }: TodoSourceLineProps) {
  const { t } = useTranslation('todos');
  const navigation = useNavigation();
  const account = useAccounts().data?.find(({ id }) => id === link.accountId);
  const snapshot = {
    sender: link.fromName || link.from || t('unknownSender'),
    subject: link.subject || t('noSubject'),
  };

  if (!link.available) {
    return (
      <View className={LINE_CLASSES}>
        <Icon name="unlink-outline" size={14} />
        <AppText className="shrink text-xs text-muted">{t('emailUnavailable')}</AppText>
      </View>
    );
  }
  return (
    <Pressable
      role="link"
      aria-label={t('openEmail', snapshot)}
      className={`${LINE_CLASSES} active:opacity-60`}
      onPress={() => navigation.navigate('Message', { messageId: link.messageId })}
    >
      <Icon name="mail-outline" size={14} colour={account?.colour} />
      <AppText numberOfLines={1} className="shrink text-xs text-muted">
        {t('source', snapshot)}
      </AppText>
    </Pressable>
  );
}
