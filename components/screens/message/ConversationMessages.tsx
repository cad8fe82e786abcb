import type { MessageHeader } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../../hooks/useConversation';
import { useOpenCompose } from '../../compose/useOpenCompose';
import { Banner, TextButton } from '../../ui';
import { ExpandedMessage } from './ExpandedMessage';
import { FoldedMessage } from './FoldedMessage';

/** More folded messages than this would push the first expanded one out of view. */
const MAX_LEADING_FOLDED_COUNT = 2;
/** Each expanded message costs a request and a WebView. */
const MAX_EXPANDED_UNREAD_COUNT = 8;

interface ConversationMessagesProps {
  conversation: Conversation;
}

/** Oldest first. The opened message and the unread ones are expanded, and the others folded. */
export function ConversationMessages({ conversation }: ConversationMessagesProps) {
  const { opened, messages, replyTarget, unloadedMessageCount, error, retry } = conversation;
  const { t } = useTranslation(['mail', 'common']);
  const openCompose = useOpenCompose();
  const [expandedIds, setExpandedIds] = useState([opened.id]);
  const [showsEarlierMessages, setShowsEarlierMessages] = useState(false);

  // Kept in state, because a message has to stay expanded after it has been marked read.
  const unreadIds = messages
    .filter(({ unread }) => unread)
    .slice(-MAX_EXPANDED_UNREAD_COUNT)
    .map(({ id }) => id)
    .filter((id) => !expandedIds.includes(id));
  if (unreadIds.length > 0) setExpandedIds([...expandedIds, ...unreadIds]);

  const leadingCount = messages.findIndex(({ id }) => expandedIds.includes(id));
  const hiddenCount =
    showsEarlierMessages || leadingCount <= MAX_LEADING_FOLDED_COUNT ? 0 : leadingCount - 1;
  const earlierCount = hiddenCount + unloadedMessageCount;
  const hasFailed = unloadedMessageCount > 0 && error !== null;

  function openMessage({ id, folder }: MessageHeader) {
    if (folder === 'drafts') openCompose({ mode: 'draft', messageId: id });
    else setExpandedIds([...expandedIds, id]);
  }

  return (
    <>
      {hasFailed && (
        <Banner
          tone="neutral"
          title={t('conversation.incomplete')}
          action={{ label: t('common:tryAgain'), onPress: retry }}
        />
      )}
      {earlierCount > 0 && !hasFailed && (
        <TextButton
          variant="secondary"
          icon="chevron-expand"
          label={t('conversation.earlier', { count: earlierCount })}
          busy={unloadedMessageCount > 0}
          onPress={() => setShowsEarlierMessages(true)}
        />
      )}
      {messages
        .slice(hiddenCount)
        .map((message) =>
          expandedIds.includes(message.id) && message.folder !== 'drafts' ? (
            <ExpandedMessage
              key={message.id}
              header={message}
              hasReplyButtons={message.id !== replyTarget.id}
            />
          ) : (
            <FoldedMessage key={message.id} header={message} onPress={() => openMessage(message)} />
          ),
        )}
    </>
  );
}
