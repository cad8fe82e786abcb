import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMessageHeader } from '../../../hooks/useMessage';
import { ChipRow, FilterChip } from '../../ui';

interface ChatScopeProps {
  messageIds: string[];
}

/** The emails that a chat is about, each as a link. One that no longer exists is left out. */
export function ChatScope({ messageIds }: ChatScopeProps) {
  return (
    <ChipRow>
      {messageIds.map((messageId) => (
        <MessageChip key={messageId} messageId={messageId} />
      ))}
    </ChipRow>
  );
}

function MessageChip({ messageId }: { messageId: string }) {
  const { t } = useTranslation('mail');
  const navigation = useNavigation();
  const { header } = useMessageHeader(messageId);
  if (!header) return null;
  return (
    <FilterChip
      icon="mail-outline"
      label={header.subject || t('noSubject')}
      className="max-w-[280px]"
      onPress={() => navigation.navigate('Message', { messageId })}
    />
  );
}
