import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useCreditEstimate } from '../../../hooks/useAi';
import { useChat } from '../../../hooks/useChat';
import { useErrorText } from '../../../hooks/useErrorText';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import type { StackScreenProps } from '../../navigation/routes';
import { OfflineBanner } from '../../mail/OfflineBanner';
import { ErrorState, LoadingState, ScreenFrame } from '../../ui';
import { QuestionBubble, StreamingBubble, TurnBubble } from './ChatBubbles';
import { ChatIntro } from './ChatIntro';
import { ChatScope } from './ChatScope';
import { DeleteChatButton } from './DeleteChatButton';
import { QuestionInput } from './QuestionInput';

export function AiChatScreen({ navigation, route }: StackScreenProps<'AiChat'>) {
  const { t } = useTranslation(['ai', 'common']);
  const getErrorText = useErrorText();
  const scrollView = useRef<ScrollView>(null);
  const threadId = route.params?.threadId;
  const messageIds = route.params?.messageIds?.split(',') ?? [];
  const goBack = () => navigation.goBack();
  const showThread = (id: string) => navigation.setParams({ threadId: id, messageIds: undefined });

  const { thread, error, refetch, askQuestion, pendingQuestion, streamedText } = useChat({
    threadId,
    messageIds,
    onThreadCreated: showThread,
  });
  const [question, setQuestion] = useState('');
  // Once a turn and without the question, because each estimate fetches the mail from its provider.
  const estimate = useCreditEstimate(
    thread ? { feature: 'chat', threadId, messageIds } : null,
    thread?.turns.length,
  );

  function submitQuestion() {
    setQuestion('');
    // A failed question returns to the field, ahead of anything typed meanwhile.
    askQuestion(question.trim(), () =>
      setQuestion((typedText) => `${question} ${typedText}`.trim()),
    );
  }

  if (!thread) {
    return (
      <ScreenFrame title={t('chat.title')} onBack={goBack}>
        {error ? (
          <ErrorState {...getErrorText(error)} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        )}
      </ScreenFrame>
    );
  }
  const hasStarted = thread.turns.length > 0 || pendingQuestion !== null;
  return (
    <ScreenFrame
      title={t('chat.title')}
      subtitle={t('chat.scope', { count: thread.messageRefs.length })}
      onBack={goBack}
      actions={threadId ? <DeleteChatButton threadId={threadId} onDeleted={goBack} /> : null}
      belowHeader={<ChatScope messageIds={thread.messageRefs} />}
    >
      <DiscardGuard hasUnsavedChanges={question.trim() !== ''} />
      <OfflineBanner message={t('chat.offlineMessage')} />
      <ScrollView
        ref={scrollView}
        role="log"
        tabIndex={0}
        contentContainerClassName="gap-2 px-4 py-2"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => {
          if (hasStarted) scrollView.current?.scrollToEnd({ animated: false });
        }}
      >
        {!hasStarted && (
          <ChatIntro messageIds={messageIds} onSuggest={setQuestion} onResume={showThread} />
        )}
        {thread.turns.map((turn, index) => (
          <TurnBubble key={index} turn={turn} />
        ))}
        {pendingQuestion !== null && (
          <>
            <QuestionBubble text={pendingQuestion} />
            <StreamingBubble text={streamedText} />
          </>
        )}
      </ScrollView>
      <QuestionInput
        value={question}
        estimate={estimate}
        isAnswering={pendingQuestion !== null}
        onChangeText={setQuestion}
        onSubmit={submitQuestion}
      />
    </ScreenFrame>
  );
}
