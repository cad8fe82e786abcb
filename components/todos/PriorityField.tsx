import { todoPrioritySchema, type TodoPriority } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../ui';
import { ChipGroup } from './ChipGroup';
import { PRIORITY_STYLES } from './tagStyles';

interface PriorityFieldProps {
  value: TodoPriority;
  onChange: (priority: TodoPriority) => void;
}

export function PriorityField({ value, onChange }: PriorityFieldProps) {
  const { t } = useTranslation('todos');
  return (
    <ChipGroup role="radiogroup" label={t('priorityLabel')}>
      {todoPrioritySchema.options.map((priority) => (
        <FilterChip
          key={priority}
          icon={priority === 'none' ? undefined : PRIORITY_STYLES[priority].icon}
          label={t(`priority.${priority}`)}
          selected={priority === value}
          onPress={() => onChange(priority)}
        />
      ))}
    </ChipGroup>
  );
}
