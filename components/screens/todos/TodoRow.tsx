import { memo } from 'react';
import { View } from 'react-native';
import { updateTodo } from '../../../services/todos';
import type { DeviceTodo } from '../../../store/todos';
import { AppText, Checkbox, mergeClasses, Panel } from '../../ui';
import { TodoSourceLine } from './TodoSourceLine';
import { TodoTags } from './TodoTags';

interface TodoRowProps {
  todo: DeviceTodo;
}

export const TodoRow = memo(function TodoRow({ todo }: TodoRowProps) {
  return (
    <Panel className="mb-2 flex-row items-center p-0 pl-1">
      <Checkbox
        shape="circle"
        label={todo.title}
        checked={todo.done}
        onChange={(done) => updateTodo(todo, { done })}
      />
      <View className="flex-1">
        <View className={mergeClasses('py-3 pl-1 pr-3', todo.link && 'pb-1.5')}>
          <AppText
            numberOfLines={3}
            className={mergeClasses('font-medium', todo.done && 'text-muted line-through')}
          >
            {todo.title}
          </AppText>
          <TodoTags todo={todo} />
        </View>
        {todo.link && <TodoSourceLine link={todo.link} />}
      </View>
    </Panel>
  );
});
