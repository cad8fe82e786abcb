import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TodoListItem } from '../../../hooks/useTodos';
import type { DeviceTodo } from '../../../store/todos';
import { SectionHeading, useContentInsets } from '../../ui';
import { AllDoneCard } from './AllDoneCard';
import { CompletedToggle } from './CompletedToggle';
import { RescheduleSheet } from './RescheduleSheet';
import { TodoRow } from './TodoRow';

/** By default FlashList scrolls along with its first visible row, even when a tick moves that row. */
const FIXED_SCROLL_OFFSET = { disabled: true };
/** FlashList's default on phones. A tick moves each mounted row, and a browser's default is 500. */
const DRAW_DISTANCE = 250;

const getItemKey = (item: TodoListItem) => item.key;
const getItemType = (item: TodoListItem) => item.type;

interface TodoListProps {
  items: TodoListItem[];
  /** The minute for which `items` were grouped. */
  now: number;
  isAllDone: boolean;
  onToggleCompleted: (isExpanded: boolean) => void;
}

export function TodoList({ items, now, isAllDone, onToggleCompleted }: TodoListProps) {
  const { t } = useTranslation('todos');
  const contentInsets = useContentInsets();
  const [reschedulingTodo, setReschedulingTodo] = useState<DeviceTodo | null>(null);

  const renderItem = useCallback<ListRenderItem<TodoListItem>>(
    ({ item }) => {
      switch (item.type) {
        case 'todo':
          return <TodoRow todo={item.todo} now={now} onReschedule={setReschedulingTodo} />;
        case 'section':
          return <SectionHeading title={t(`sections.${item.key}`)} className="pb-1.5 pt-1" />;
        case 'completedToggle':
          return (
            <CompletedToggle
              count={item.count}
              isExpanded={item.isExpanded}
              onChange={onToggleCompleted}
            />
          );
      }
    },
    [t, now, onToggleCompleted],
  );

  return (
    <>
      <FlashList
        data={items}
        drawDistance={DRAW_DISTANCE}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={isAllDone ? AllDoneCard : null}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        contentContainerStyle={contentInsets}
        keyboardShouldPersistTaps="handled"
      />
      {reschedulingTodo && (
        <RescheduleSheet todo={reschedulingTodo} onClose={() => setReschedulingTodo(null)} />
      )}
    </>
  );
}
