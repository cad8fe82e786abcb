import type { MessageHeader } from '@letterdone/core';
import { memo } from 'react';
import { View } from 'react-native';
import { AiBar } from '../../ai/AiBar';
import { ReplyButtons } from '../../compose/ReplyButtons';
import { MessageContent } from './MessageContent';
import { SenderDetails } from './SenderDetails';

interface ExpandedMessageProps {
  header: MessageHeader;
  /** False for the message that the screen's own reply buttons answer. */
  hasReplyButtons: boolean;
}

export const ExpandedMessage = memo(function ExpandedMessage({
  header,
  hasReplyButtons,
}: ExpandedMessageProps) {
  return (
    <>
      <SenderDetails header={header} />
      <AiBar message={header} />
      <MessageContent header={header} />
      {hasReplyButtons && (
        <View className="-mt-2 flex-row justify-end">
          <ReplyButtons message={header} />
        </View>
      )}
    </>
  );
});
