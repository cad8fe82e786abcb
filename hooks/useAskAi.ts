import { MAX_CHAT_MESSAGE_COUNT, type MessageHeader } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/toast';
import { useIsAiAvailable } from './useAi';

/** The menu entry that opens a chat about `rows`, or null where AI is not available. */
export function useAskAi(rows: MessageHeader[]) {
  const { t } = useTranslation('ai');
  const navigation = useNavigation();
  const isAvailable = useIsAiAvailable(rows.map((row) => row.accountId));

  function openChat() {
    if (rows.length > MAX_CHAT_MESSAGE_COUNT) {
      showToast({
        tone: 'info',
        title: t('chat.tooManyMessages', { limit: MAX_CHAT_MESSAGE_COUNT }),
      });
      return;
    }
    navigation.navigate('AiChat', { messageIds: rows.map((row) => row.id).join(',') });
  }

  return isAvailable ? { label: t('tools.chat'), onPress: openChat } : null;
}
