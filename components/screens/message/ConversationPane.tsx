import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConversation } from '../../../hooks/useConversation';
import { useMarkReadOnOpen } from '../../../hooks/useMessage';
import type { MailOperation } from '../../../utils/mailActions';
import { ReplyButtons } from '../../compose/ReplyButtons';
import { MessageTags } from '../../mail/MessageTags';
import { MailActionButtons } from '../../mail/organize/MailActionButtons';
import { MakeTodoButton } from '../../todos/MakeTodoButton';
import { AppText, ScreenFrame, ScreenScroll } from '../../ui';
import { ConversationMessages } from './ConversationMessages';

interface ConversationPaneProps {
  /** The message that the user opened. */
  header: MessageHeader;
  onClose: () => void;
}

export function ConversationPane({ header, onClose }: ConversationPaneProps) {
  const { t } = useTranslation('mail');
  const conversation = useConversation(header);
  useMarkReadOnOpen(conversation.messages);

  function handleAction({ action }: MailOperation) {
    if (action !== 'label' && action !== 'unlabel') onClose();
  }

  return (
    <ScreenFrame
      onBack={onClose}
      actions={<MailActionButtons rows={[conversation.row]} onAction={handleAction} />}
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
    </ScreenFrame>
  );
}
