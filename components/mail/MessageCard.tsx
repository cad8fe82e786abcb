import { truncateText, type MessageHeader } from '@letterdone/core';
import { Pressable, View, type PressableProps } from 'react-native';
import { isOutgoing } from '../../utils/conversations';
import { formatListDate } from '../../utils/dates';
import { getRowUnreadIds } from '../../utils/messageFilter';
import { getInitials, getSenderName } from '../../utils/people';
import { TodoBadge } from '../todos/TodoBadge';
import { AppText, colours, Icon, mergeClasses, PANEL_CLASSES, Tile } from '../ui';
import { AccountTag } from './AccountTag';
import { MessageTags } from './MessageTags';
import type { RowContext } from './useRowContext';

interface MessageCardProps extends Omit<PressableProps, 'children'> {
  message: MessageHeader;
  context: RowContext;
  /** Undefined while the list has no selection. */
  isSelected?: boolean;
  isCurrent: boolean;
}

/** The three lines of a list row. The user's own mail shows its recipients instead of its sender. */
export function MessageCard({
  message,
  context: { t, accounts, labels, snippetLength, isNarrow },
  isSelected,
  isCurrent,
  className,
  ...pressableProps
}: MessageCardProps) {
  const unread = getRowUnreadIds(message).length > 0;
  const messageCount = message.thread?.messageCount ?? 1;
  const name = isOutgoing(message) ? message.to.join(', ') : getSenderName(message);

  function getTitle(): string {
    if (!isOutgoing(message)) return name || t('unknownSender');
    return name ? t('row.to', { recipients: name }) : t('row.noRecipients');
  }

  return (
    <Pressable
      // A change of role would replace the DOM element in the middle of the long press.
      role="button"
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      aria-current={isCurrent || undefined}
      className={mergeClasses(
        PANEL_CLASSES,
        'flex-row gap-3 py-2.5 web:select-none web:[contain:content]',
        isSelected && 'border-accent/60 bg-accent-strong/20',
        isCurrent && 'border-accent bg-surface',
        className,
      )}
      {...pressableProps}
    >
      {isSelected ? (
        <Tile icon="checkmark" iconColour={colours.white} className="bg-accent-strong" />
      ) : (
        <Tile initials={getInitials(name)} />
      )}
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          {unread && (
            <View
              role="img"
              aria-label={labels.unread}
              className="h-2 w-2 rounded-full bg-accent"
            />
          )}
          <AppText
            numberOfLines={1}
            className={mergeClasses(
              unread ? 'font-bold' : 'font-medium',
              messageCount > 1 ? 'shrink' : 'flex-1',
            )}
          >
            {getTitle()}
          </AppText>
          {messageCount > 1 && (
            <AppText
              role="img"
              aria-label={t('row.messageCount', { count: messageCount })}
              className="grow pt-0.5 text-xs text-muted"
            >
              {messageCount}
            </AppText>
          )}
          {!isNarrow && <TodoBadge message={message} label={labels.hasTodo} />}
          {message.hasAttachments && <Icon name="attach" size={16} label={labels.hasAttachments} />}
          <AppText className="text-xs text-muted">{formatListDate(message.receivedAt)}</AppText>
        </View>
        <AppText numberOfLines={1} className={unread ? 'text-md' : 'text-md text-secondary'}>
          {message.subject || t('noSubject')}
        </AppText>
        <View className="flex-row items-center gap-2">
          <AppText numberOfLines={1} className="flex-1 text-sm text-muted">
            {truncateText(message.snippet, snippetLength)}
          </AppText>
          {isNarrow && <TodoBadge iconOnly message={message} label={labels.hasTodo} />}
          <AccountTag accountId={message.accountId} accounts={accounts} />
        </View>
        <MessageTags message={message} />
      </View>
    </Pressable>
  );
}
