import type { AiAnswer, ChatThread } from '@letterdone/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { queryClient } from '../services/api/queryClient';
import { getTimeZone } from '../utils/dateParts';
import { useAiTool } from './useAi';
import { useServices } from './useServices';

const THREAD_LISTS_QUERY_KEY = ['ai', 'threads'] as const;
const getThreadQueryKey = (threadId: string | undefined) => ['ai', 'thread', threadId] as const;

export function useChatThreads(messageId?: string) {
  const { backend } = useServices();
  return useQuery({
    queryKey: [...THREAD_LISTS_QUERY_KEY, messageId],
    queryFn: async ({ signal }) =>
      (await backend.listChatThreads({ query: { messageId }, signal })).threads,
    staleTime: 0,
  });
}

function refreshThreadLists(): void {
  void queryClient.invalidateQueries({ queryKey: THREAD_LISTS_QUERY_KEY });
}

export function useDeleteChatThread() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (id: string) => backend.deleteChatThread({ params: { id } }),
    onSuccess: refreshThreadLists,
  });
}

type ThreadContent = Pick<ChatThread, 'messageRefs' | 'turns'>;

function appendExchange(thread: ThreadContent, question: string, answer: AiAnswer): ThreadContent {
  const { text, usage, truncated, outputTruncated } = answer;
  return {
    ...thread,
    turns: [
      ...thread.turns,
      { role: 'user', text: question, credits: 0 },
      { role: 'assistant', text, credits: usage.credits, truncated, outputTruncated },
    ],
  };
}

interface ChatOptions {
  /** Undefined until the first answer has created the thread. */
  threadId: string | undefined;
  /** The messages of a new thread. */
  messageIds: string[];
  onThreadCreated: (threadId: string) => void;
}

export function useChat({ threadId, messageIds, onThreadCreated }: ChatOptions) {
  const { backend } = useServices();
  const [lastQuestion, setLastQuestion] = useState('');
  const { runTool, isRunning, streamedText } = useAiTool(refreshThreadLists);
  const {
    data: storedThread,
    error,
    refetch,
  } = useQuery<ThreadContent>({
    queryKey: getThreadQueryKey(threadId),
    queryFn: threadId
      ? ({ signal }) => backend.getChatThread({ params: { id: threadId }, signal })
      : skipToken,
    refetchOnMount: 'always',
  });
  const thread = threadId ? storedThread : { messageRefs: messageIds, turns: [] };

  function askQuestion(question: string, onError: () => void) {
    if (!thread) return;
    setLastQuestion(question);
    const scope = threadId ? { threadId } : { messageIds };
    runTool(
      { tool: 'askQuestion', body: { ...scope, question, timeZone: getTimeZone() } },
      {
        onSuccess(answer) {
          queryClient.setQueryData(
            getThreadQueryKey(answer.threadId),
            appendExchange(thread, question, answer),
          );
          if (!threadId && answer.threadId) onThreadCreated(answer.threadId);
        },
        onError,
      },
    );
  }

  return {
    thread,
    error,
    refetch,
    askQuestion,
    pendingQuestion: isRunning ? lastQuestion : null,
    streamedText,
  };
}
