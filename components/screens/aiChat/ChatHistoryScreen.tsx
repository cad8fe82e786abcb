import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useChatThreads } from '../../../hooks/useChat';
import { useErrorText } from '../../../hooks/useErrorText';
import type { StackScreenProps } from '../../navigation/routes';
import { EmptyState, ErrorState, LoadingState, ScreenFrame, useContentInsets } from '../../ui';
import { ChatThreadRow } from './ChatThreadRow';

export function ChatHistoryScreen({ navigation }: StackScreenProps<'ChatHistory'>) {
  const { t } = useTranslation('ai');
  const getErrorText = useErrorText();
  const contentInsets = useContentInsets();
  const { data: threads, error, refetch } = useChatThreads();
  const openThread = (threadId: string) => navigation.navigate('AiChat', { threadId });

  function renderContent() {
    if (!threads)
      return error ? (
        <ErrorState {...getErrorText(error)} onRetry={() => void refetch()} />
      ) : (
        <LoadingState />
      );
    if (threads.length === 0)
      return (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
        />
      );
    return (
      <FlashList
        data={threads}
        keyExtractor={(thread) => thread.id}
        renderItem={({ item }) => (
          <ChatThreadRow thread={item} className="mb-2" onOpen={openThread} />
        )}
        contentContainerStyle={contentInsets}
      />
    );
  }

  return (
    <ScreenFrame title={t('chat.history')} onBack={() => navigation.goBack()}>
      {renderContent()}
    </ScreenFrame>
  );
}
