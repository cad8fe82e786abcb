import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOutgoing } from '../../utils/conversations';
import { formatListDate } from '../../utils/dates';
import { getRowUnreadIds } from '../../utils/messageFilter';
import { getInitials, getSenderName } from '../../utils/people';
import { TodoBadge } from '../todos/TodoBadge';
import { AppText, colours, Icon, ListRow, mergeClasses, Tile, type ListRowProps } from '../ui';
import { AccountTag } from './AccountTag';
import { MessageTags } from './MessageTags';

interface MessageCardProps extends ListRowProps {
  message: MessageHeader;
  /** Undefined while the list has no selection. */
  isSelected?: boolean;
  isCurrent: boolean;
}

/** The three lines of a list row. The user's own mail shows its recipients instead of its sender. */
export function MessageCard({
  message,
  isSelected,
  isCurrent,
  contentClassName,
  ...rowProps
}: MessageCardProps) {
  const { t } = useTranslation('mail');
  const unread = getRowUnreadIds(message).length > 0;
  const messageCount = message.thread?.messageCount ?? 1;
  const name = isOutgoing(message) ? message.to.join(', ') : getSenderName(message);
  const recipientsTitle = name ? t('row.to', { recipients: name }) : t('row.noRecipients');

  return (
    <ListRow
      // A change of role would replace the DOM element in the middle of the long press.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      aria-current={isCurrent || undefined}
      className={mergeClasses(
        isSelected && 'border-accent/60 bg-accent-strong/20',
        isCurrent && 'border-accent bg-surface',
      )}
      leading={
        isSelected ? (
          <Tile icon="checkmark" iconColour={colours.white} className="bg-accent-strong" />
        ) : (
          <Tile initials={getInitials(name)} />
        )
      }
      contentClassName={mergeClasses('items-start py-2.5 web:select-none', contentClassName)}
      {...rowProps}
    >
      <View className="flex-row items-center gap-1.5">
        {unread && (
          <View
            role="img"
            aria-label={t('row.unread')}
            className="h-2 w-2 rounded-full bg-accent"
          />
        )}
        <View className="flex-1 flex-row items-baseline gap-1.5">
          <AppText numberOfLines={1} className={unread ? 'shrink font-bold' : 'shrink font-medium'}>
            {isOutgoing(message) ? recipientsTitle : name || t('unknownSender')}
          </AppText>
          {messageCount > 1 && (
            <AppText
              role="img"
              aria-label={t('row.messageCount', { count: messageCount })}
              className="text-xs text-muted"
            >
              {messageCount}
            </AppText>
          )}
        </View>
        <TodoBadge message={message} />
        {message.hasAttachments && <Icon name="attach" size={16} label={t('row.hasAttachments')} />}
        <AppText className="text-xs text-muted">{formatListDate(message.receivedAt)}</AppText>
      </View>
      <AppText numberOfLines={1} className={unread ? 'text-md' : 'text-md text-secondary'}>
        {message.subject || t('noSubject')}
      </AppText>
      <View className="flex-row items-center gap-2">
        <AppText numberOfLines={1} className="flex-1 text-sm text-muted">
          {message.snippet}
        </AppText>
        <AccountTag accountId={message.accountId} />
      </View>
      <MessageTags message={message} />
    </ListRow>
  );
}
