import { getReplyStatus, type TodoLink } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLinkDescription } from '../../../hooks/useLinkDescription';
import { useTodoNavigation } from '../../../hooks/useTodoNavigation';
import type { DeviceTodo } from '../../../store/todos';
import { AppText, Icon } from '../../ui';

/** The negative margin lets the 44 px target share the padding of the content above it. */
const LINE_CLASSES = '-mt-4 min-h-11 max-w-full flex-row items-center gap-1.5 self-start pl-1 pr-3';

interface TodoSourceLineProps {
  todo: DeviceTodo;
  link: TodoLink;
}

/** Opens the mail of a to-do, or the reply that its row announces. */
export function TodoSourceLine({ todo, link }: TodoSourceLineProps) {
  const { t } = useTranslation('todos');
  const { openMessage } = useTodoNavigation();
  const { accountColour, sender, replySender, subject, unavailableText } = useLinkDescription(
    todo,
    link,
  );
  const reply = getReplyStatus(todo) ? link.reply : null;
  const source = { sender: reply ? replySender : sender, subject };

  if (unavailableText) {
    return (
      <View className={`${LINE_CLASSES} pointer-events-none`}>
        <Icon name="unlink-outline" size={14} />
        <AppText className="shrink text-xs text-muted">{unavailableText}</AppText>
      </View>
    );
  }
  return (
    <Pressable
      role="link"
      aria-label={reply ? t('openReply', source) : t('openEmail', source)}
      className={`${LINE_CLASSES} active:opacity-60`}
      onPress={() => openMessage((reply ?? link).messageId)}
    >
      <Icon name="mail-outline" size={14} colour={accountColour} />
      <AppText numberOfLines={1} className="shrink text-xs text-muted">
        {t('source', source)}
      </AppText>
    </Pressable>
  );
}
