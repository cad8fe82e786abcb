import { getDueSection, getReplyStatus, isBareDate } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DeviceTodo } from '../../../store/todos';
import { formatDateTime, formatRelativeDay, formatTime } from '../../../utils/dates';
import { PRIORITY_STYLES, REPLY_STATUS_STYLES } from '../../todos/tagStyles';
import { colours, Tag, type TagProps } from '../../ui';

const DUE_COLOURS = {
  overdue: colours.danger,
  today: colours.accent,
  upcoming: colours.secondary,
  noDate: colours.secondary,
};

function getDueTag(dueAt: string, isDone: boolean, now: number): TagProps {
  const section = getDueSection(dueAt, now);
  const colour = isDone ? colours.secondary : DUE_COLOURS[section];
  if (isBareDate(dueAt))
    return { icon: 'calendar-outline', label: formatRelativeDay(dueAt, now), colour };
  const label = section === 'today' ? formatTime(dueAt) : formatDateTime(dueAt, now);
  return { icon: 'alarm-outline', label, colour };
}

interface TodoTagsProps {
  todo: DeviceTodo;
  now: number;
}

export function TodoTags({ todo, now }: TodoTagsProps) {
  const { t } = useTranslation('todos');
  const replyStatus = getReplyStatus(todo);

  const tags: TagProps[] = [];
  if (todo.dueAt) tags.push(getDueTag(todo.dueAt, todo.done, now));
  if (todo.priority !== 'none')
    tags.push({ ...PRIORITY_STYLES[todo.priority], label: t(`priority.${todo.priority}`) });
  if (replyStatus)
    tags.push({ ...REPLY_STATUS_STYLES[replyStatus], label: t(`replyStatus.${replyStatus}`) });
  if (todo.refusalCode)
    tags.push({ icon: 'cloud-offline-outline', label: t('notSynced'), colour: colours.danger });
  if (tags.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {tags.map((tag) => (
        <Tag key={tag.icon} {...tag} />
      ))}
    </View>
  );
}
