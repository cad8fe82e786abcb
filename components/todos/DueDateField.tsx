import { isBareDate } from '@letterdone/core';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { toBareDate } from '../../utils/dateParts';
import { DUE_PRESETS, getPresetDate, replaceDueDay } from '../../utils/dueDates';
import { DateTimeField } from '../pickers/DateTimeField';
import { FilterChip } from '../ui';
import { ChipGroup } from './ChipGroup';

interface DueDateFieldProps {
  /** A bare date, a timestamp, or null for no date. */
  value: string | null;
  /** Keeps the pickers behind a chip until they are needed. */
  isCompact?: boolean;
  onChange: (dueAt: string | null) => void;
  /** Called instead of `onChange` for Today, Tomorrow and Next week. */
  onPresetChange?: (dueAt: string | null) => void;
}

export function DueDateField({
  value,
  isCompact = false,
  onChange,
  onPresetChange = onChange,
}: DueDateFieldProps) {
  const { t } = useTranslation('todos');
  const now = useCurrentMinute();
  const [isExpanded, setIsExpanded] = useState(!isCompact);
  const presets = DUE_PRESETS.map((name) => ({ name, date: getPresetDate(name, now) }));
  const isCustomValue = value !== null && !presets.some(({ date }) => date === value);
  if (isCustomValue && !isExpanded) setIsExpanded(true);

  return (
    <View className="gap-1.5">
      <ChipGroup role="group" label={t('due.label')}>
        {presets.map(({ name, date }) => {
          const isSelected = value !== null && toBareDate(value) === date;
          return (
            <FilterChip
              key={name}
              role="checkbox"
              label={t(`due.${name}`)}
              selected={isSelected}
              onPress={() => onPresetChange(isSelected ? null : replaceDueDay(value, date))}
            />
          );
        })}
        {!isExpanded && (
          <FilterChip
            icon="calendar-outline"
            label={t('due.pick')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
      {isExpanded && <DuePickers value={value} onChange={onChange} />}
    </View>
  );
}

function DuePickers({ value, onChange }: DueDateFieldProps) {
  const { t } = useTranslation('todos');
  return (
    <View className="flex-row flex-wrap gap-2">
      <DateTimeField
        mode="date"
        label={t('due.date')}
        value={value ? dayjs(value).toDate() : null}
        className="min-w-[184px] flex-1"
        onChange={(date) => onChange(replaceDueDay(value, date))}
        onClear={() => onChange(null)}
      />
      {value !== null && (
        <DateTimeField
          mode="time"
          label={t('due.time')}
          value={isBareDate(value) ? null : new Date(value)}
          className="min-w-[164px] flex-1"
          onChange={(time) => onChange(replaceDueDay(time.toISOString(), value))}
          onClear={() => onChange(toBareDate(value))}
        />
      )}
    </View>
  );
}
