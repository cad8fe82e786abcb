import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rescheduleTodo } from '../../../services/todos/todoCommands';
import type { DeviceTodo } from '../../../store/todos';
import { DueDateField } from '../../todos/DueDateField';
import { BottomSheet, TextButton } from '../../ui';

interface RescheduleSheetProps {
  todo: DeviceTodo;
  onClose: () => void;
}

/** A preset applies with one tap. A picked date or time applies with Save. */
export function RescheduleSheet({ todo, onClose }: RescheduleSheetProps) {
  const { t } = useTranslation(['todos', 'common']);
  const [pickedDueAt, setPickedDueAt] = useState(todo.dueAt);

  function saveDueDate(dueAt: string | null) {
    if (dueAt !== todo.dueAt) rescheduleTodo(todo, dueAt);
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('reschedule')}
      subtitle={todo.title}
      footer={<TextButton label={t('common:save')} onPress={() => saveDueDate(pickedDueAt)} />}
      onClose={onClose}
    >
      <DueDateField value={pickedDueAt} onChange={setPickedDueAt} onPresetChange={saveDueDate} />
    </BottomSheet>
  );
}
