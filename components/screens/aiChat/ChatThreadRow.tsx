import type { ChatThreadSummary } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { formatListDate } from '../../../utils/dates';
import { AppText, ListRow, Tile } from '../../ui';

interface ChatThreadRowProps {
  thread: ChatThreadSummary;
  className?: string;
  onOpen: (threadId: string) => void;
}

export function ChatThreadRow({ thread, className, onOpen }: ChatThreadRowProps) {
  const { t } = useTranslation('ai');
  return (
    <ListRow
      title={thread.title}
      subtitle={t('chat.scope', { count: thread.messageRefs.length })}
      leading={<Tile icon="chatbubble-ellipses-outline" />}
      trailing={
        <AppText className="text-xs text-muted">{formatListDate(thread.updatedAt)}</AppText>
      }
      className={className}
      onPress={() => onOpen(thread.id)}
    />
  );
}
