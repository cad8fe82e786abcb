import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatListDate } from '../../utils/dates';
import { getInitials, getSenderName } from '../../utils/people';
import { TodoBadge } from '../todos/TodoBadge';
import { AppText, Icon, ListRow, mergeClasses, Tile, type ListRowProps } from '../ui';
import { AccountTag } from './AccountTag';

interface MessageCardProps extends ListRowProps {
  message: MessageHeader;
}

/** The three lines of a list row. The user's own mail shows its recipients instead of its sender. */
export function MessageCard({ message, contentClassName, ...rowProps }: MessageCardProps) {
  const { t } = useTranslation('mail');
  const { unread } = message;
  const isOutgoing = message.folder === 'sent' || message.folder === 'drafts';
  const name = isOutgoing ? message.to.join(', ') : getSenderName(message);
  const recipientsTitle = name ? t('row.to', { recipients: name }) : t('row.noRecipients');

  return (
    <ListRow
      leading={<Tile initials={getInitials(name)} />}
      contentClassName={mergeClasses('items-start py-2.5', contentClassName)}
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
        <AppText numberOfLines={1} className={unread ? 'flex-1 font-bold' : 'flex-1 font-medium'}>
          {isOutgoing ? recipientsTitle : name || t('unknownSender')}
        </AppText>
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
    </ListRow>
  );
}
