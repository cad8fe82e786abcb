import { getDueSection, needsFollowUp } from '@letterdone/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useTodoNavigation } from '../../../hooks/useTodoNavigation';
import { completeTodo } from '../../../services/todos/todoCommands';
import { updateTodo } from '../../../services/todos/todos';
import type { DeviceTodo } from '../../../store/todos';
import { AppText, Checkbox, IconButton, mergeClasses, Panel, TextButton } from '../../ui';
import { TodoSourceLine } from './TodoSourceLine';
import { TodoTags } from './TodoTags';

interface TodoRowProps {
  todo: DeviceTodo;
  /** The current minute in epoch milliseconds. */
  now: number;
  onReschedule: (todo: DeviceTodo) => void;
}

export const TodoRow = memo(function TodoRow({ todo, now, onReschedule }: TodoRowProps) {
  const { t } = useTranslation('todos');
  const { openTodo, openReply, openFollowUp } = useTodoNavigation();
  const { link } = todo;
  const isOverdue = !todo.done && getDueSection(todo.dueAt, now) === 'overdue';

  function setDone(done: boolean) {
    if (done) completeTodo(todo, openReply);
    else updateTodo(todo, { done });
  }

  return (
    <Panel testID="todo-row" className="mb-2 p-0">
      <View className="flex-row items-center pl-1">
        <Checkbox shape="circle" label={todo.title} checked={todo.done} onChange={setDone} />
        <View className="flex-1">
          <Pressable
            role="button"
            className={mergeClasses(
              'min-h-12 justify-center py-3 pl-1 pr-3 active:opacity-60',
              link && 'pb-1.5',
            )}
            onPress={() => openTodo(todo.id)}
            onLongPress={() => onReschedule(todo)}
          >
            <AppText
              numberOfLines={3}
              className={mergeClasses('font-medium', todo.done && 'text-muted line-through')}
            >
              {todo.title}
            </AppText>
            <TodoTags todo={todo} now={now} />
          </Pressable>
          {link && <TodoSourceLine todo={todo} link={link} />}
        </View>
        {isOverdue && (
          <IconButton
            icon="calendar-outline"
            label={t('reschedule')}
            accessibilityHint={todo.title}
            className="mr-1"
            onPress={() => onReschedule(todo)}
          />
        )}
      </View>
      {link && needsFollowUp(todo, now) && (
        <View className="flex-row items-center justify-between border-t border-border pl-[52px]">
          <AppText className="shrink text-sm text-secondary">{t('waiting.noReply')}</AppText>
          <TextButton
            pill
            variant="plain"
            icon="paper-plane-outline"
            label={t('waiting.followUp')}
            onPress={() => openFollowUp(link.messageId)}
          />
        </View>
      )}
    </Panel>
  );
});
