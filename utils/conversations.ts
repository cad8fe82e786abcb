import type { MessageHeader } from '@letterdone/core';
import { getListedFolder } from './messageFilter';

/**
 * The row that stands for the conversation in the folder of `opened`. An action on it leaves the
 * messages in other folders, such as the user's own replies, where they are.
 *
 * @param messages Oldest first.
 */
export function createConversationRow(
  opened: MessageHeader,
  messages: MessageHeader[],
): MessageHeader {
  const listed = messages.filter((message) => getListedFolder(message) === getListedFolder(opened));
  return {
    ...(listed.at(-1) ?? opened),
    thread: {
      messageCount: messages.length,
      messageIds: listed.map(({ id }) => id),
      unreadMessageIds: listed.filter(({ unread }) => unread).map(({ id }) => id),
    },
  };
}

export function isOutgoing({ folder }: MessageHeader): boolean {
  return folder === 'sent' || folder === 'drafts';
}
