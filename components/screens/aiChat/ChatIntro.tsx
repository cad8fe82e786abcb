import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChatThreads } from '../../../hooks/useChat';
import { AppText, FilterChip, SectionHeading } from '../../ui';
import { ChatThreadRow } from './ChatThreadRow';

const SUGGESTIONS = ['request', 'deadlines', 'explain'] as const;

interface ChatIntroProps {
  messageIds: string[];
  onSuggest: (question: string) => void;
  onResume: (threadId: string) => void;
}

/** What a new chat shows: questions to start with, and earlier chats about its first email. */
export function ChatIntro({ messageIds, onSuggest, onResume }: ChatIntroProps) {
  const { t } = useTranslation('ai');
  const { data: earlierThreads = [] } = useChatThreads(messageIds[0]);
  const questions = SUGGESTIONS.map((name) => t(`chat.suggestions.${name}`));
  return (
    <>
      <AppText className="px-1 text-secondary">
        {t('chat.intro', { count: messageIds.length })}
      </AppText>
      <View className="flex-row flex-wrap gap-x-1.5">
        {questions.map((question) => (
          <FilterChip
            key={question}
            icon="chatbubble-outline"
            label={question}
            onPress={() => onSuggest(question)}
          />
        ))}
      </View>
      {earlierThreads.length > 0 && <SectionHeading title={t('chat.earlier')} />}
      {earlierThreads.map((thread) => (
        <ChatThreadRow key={thread.id} thread={thread} onOpen={onResume} />
      ))}
    </>
  );
}
