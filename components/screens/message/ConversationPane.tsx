import type { MessageHeader } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConversation } from '../../../hooks/useConversation';
import { useMarkReadOnOpen } from '../../../hooks/useMessage';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { runUndoableAction } from '../../../services/mail/mailActionQueue';
import type { MailOperation } from '../../../utils/mailActions';
import { ReplyButtons } from '../../compose/ReplyButtons';
import { useOpenCompose } from '../../compose/useOpenCompose';
import { MessageTags } from '../../mail/MessageTags';
import { MailActionButtons } from '../../mail/organize/MailActionButtons';
import { MakeTodoButton } from '../../todos/MakeTodoButton';
import { MakeTodoSheet } from '../../todos/MakeTodoSheet';
import { AppText, ScreenFrame, ScreenScroll } from '../../ui';
import { ConversationMessages } from './ConversationMessages';

interface ConversationPaneProps {
  /** The message that the user opened. */
  header: MessageHeader;
  onClose: () => void;
  onMoved: () => void;
}

export function ConversationPane({ header, onClose, onMoved }: ConversationPaneProps) {
  const { t } = useTranslation('mail');
  const conversation = useConversation(header);
  const openCompose = useOpenCompose();
  const [todoMessage, setTodoMessage] = useState<MessageHeader | null>(null);
  useMarkReadOnOpen(conversation.messages);

  function handleAction({ action }: MailOperation) {
    if (action === 'read' || action === 'unread') onClose();
    else if (action !== 'label' && action !== 'unlabel') onMoved();
  }

  useShortcuts('screen', {
    close: onClose,
    makeTodo: () => setTodoMessage(conversation.row),
    reply: () => openCompose({ mode: 'reply', messageId: conversation.replyTarget.id }),
    archive() {
      onMoved();
      runUndoableAction({ action: 'archive' }, [conversation.row]);
    },
  });

  return (
    <ScreenFrame
      onBack={onClose}
      actions={<MailActionButtons isOpen rows={[conversation.row]} onAction={handleAction} />}
      footerActions={<ReplyButtons message={conversation.replyTarget} />}
      mainAction={<MakeTodoButton message={header} />}
    >
      <ScreenScroll className="gap-2.5">
        <View>
          <AppText role="heading" selectable className="font-bold text-2xl">
            {header.subject || t('noSubject')}
          </AppText>
          <MessageTags message={conversation.row} />
        </View>
        <ConversationMessages conversation={conversation} />
      </ScreenScroll>
      <MakeTodoSheet message={todoMessage} onClose={() => setTodoMessage(null)} />
    </ScreenFrame>
  );
}
