import { getReplyStatus, type TodoLink } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLinkDescription } from '../../../hooks/useLinkDescription';
import { useTodoNavigation } from '../../../hooks/useTodoNavigation';
import type { DeviceTodo } from '../../../store/todos';
import { formatDateTime } from '../../../utils/dates';
import { REPLY_STATUS_STYLES } from '../../todos/tagStyles';
import { AppText, colours, Icon, ListRow, Tag, TextButton } from '../../ui';

interface SourceEmailProps {
  todo: DeviceTodo;
  link: TodoLink;
}

/** The snapshot of a to-do's mail, and the newest reply to it. */
export function SourceEmail({ todo, link }: SourceEmailProps) {
  const { t } = useTranslation('todos');
  const { openMessage, openFollowUp } = useTodoNavigation();
  const { accountColour, sender, replySender, subject, unavailableText } = useLinkDescription(
    todo,
    link,
  );
  const { reply } = link;
  const replyStatus = getReplyStatus(todo);
  const chevron = <Icon name="chevron-forward" size={18} />;
  const statusTag = replyStatus && (
    <Tag
      {...REPLY_STATUS_STYLES[replyStatus]}
      label={t(`replyStatus.${replyStatus}`)}
      className="mt-1.5 self-start"
    />
  );

  return (
    <View className="gap-1.5">
      <AppText className="px-1 font-semibold text-sm text-secondary">
        {t('edit.sourceEmail')}
      </AppText>
      <ListRow
        title={sender}
        leading={<Icon name="mail-outline" colour={accountColour} />}
        trailing={link.available && chevron}
        onPress={link.available ? () => openMessage(link.messageId) : undefined}
      >
        <AppText numberOfLines={3} className="text-md text-secondary">
          {subject}
        </AppText>
        <AppText className="text-xs text-muted">{formatDateTime(link.date)}</AppText>
        {unavailableText && (
          <Tag
            icon="unlink-outline"
            label={unavailableText}
            colour={colours.warning}
            className="mt-1.5 self-start"
          />
        )}
        {!reply && statusTag}
      </ListRow>
      {reply && replyStatus && (
        <ListRow
          title={replySender}
          leading={<Icon name="return-down-forward-outline" />}
          trailing={chevron}
          onPress={() => openMessage(reply.messageId)}
        >
          <AppText className="text-xs text-muted">{formatDateTime(reply.receivedAt)}</AppText>
          {statusTag}
        </ListRow>
      )}
      {link.available && replyStatus === 'waiting' && (
        <TextButton
          variant="secondary"
          icon="paper-plane-outline"
          label={t('waiting.followUp')}
          onPress={() => openFollowUp(link.messageId)}
        />
      )}
    </View>
  );
}
