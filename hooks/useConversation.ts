import type { MessageHeader } from '@letterdone/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { listCachedHeaders } from '../services/mail/messageLists';
import { createThreadQuery } from '../services/mail/messageHeaders';
import { useMailPreferences } from '../store/mailPreferences';
import { createConversationRow, isOutgoing } from '../utils/conversations';
import { applyActionToHeaders } from '../utils/mailActions';
import { compareNewestFirst, isDiscarded, removeDuplicateHeaders } from '../utils/messageFilter';
import { useHiddenDraftIds } from './useDrafts';
import { useHasPainted } from './useHasPainted';
import { usePendingMailActions } from './usePendingMailActions';
import { useServices } from './useServices';

export type Conversation = ReturnType<typeof useConversation>;

/** The conversation of `opened`. With grouping off, it consists of that message alone. */
export function useConversation(opened: MessageHeader) {
  const { backend } = useServices();
  const isGrouped = useMailPreferences((state) => state.groupsConversations);
  const pendingActions = usePendingMailActions();
  const hiddenDraftIds = useHiddenDraftIds();
  const hasPainted = useHasPainted();
  const query = useQuery({
    ...createThreadQuery(backend, opened.threadId),
    enabled: isGrouped && hasPainted,
  });
  const threadHeaders = isGrouped ? query.data : undefined;
  // The list's summary describes the conversation until its headers have loaded.
  const [listSummary] = useState(
    () => listCachedHeaders().find((row) => row.id === opened.id && row.thread)?.thread,
  );
  const summary = isGrouped && !threadHeaders ? listSummary : undefined;

  const messages = useMemo(() => {
    const headers = pendingActions.reduce(applyActionToHeaders, threadHeaders ?? []);
    const visibleHeaders = headers.filter(
      (header) =>
        !hiddenDraftIds.has(header.id) && (!isDiscarded(header) || header.folder === opened.folder),
    );
    return removeDuplicateHeaders([opened, ...visibleHeaders])
      .sort(compareNewestFirst)
      .reverse();
  }, [opened, threadHeaders, pendingActions, hiddenDraftIds]);

  function getRow(): MessageHeader {
    if (threadHeaders) return createConversationRow(opened, messages);
    if (!summary) return opened;
    const unreadMessageIds = summary.unreadMessageIds.filter((id) => id !== opened.id);
    return { ...opened, thread: { ...summary, unreadMessageIds } };
  }

  return {
    opened,
    /** Oldest first. */
    messages,
    /** What an action on the conversation applies to. */
    row: getRow(),
    /** The message that Reply answers. */
    replyTarget: messages.findLast((message) => !isOutgoing(message)) ?? opened,
    unloadedMessageCount: summary ? summary.messageCount - 1 : 0,
    error: query.error,
    retry: () => void query.refetch(),
  };
}
