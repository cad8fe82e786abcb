import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toBareDate } from '../../../utils/dateParts';
import type { SearchFilters } from '../../../utils/mailSearch';
import { DateTimeField } from '../../pickers/DateTimeField';
import { Banner, BottomSheet, FilterChip, TextButton } from '../../ui';

const PRESET_DAY_COUNTS = [7, 30];
const BOUNDS = ['startDate', 'endDate'] as const;

interface DateRangeSheetProps {
  filters: SearchFilters;
  onChange: (changes: SearchFilters) => void;
  onClose: () => void;
}

export function DateRangeSheet({ filters, onChange, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'search' });
  const [range, setRange] = useState({ startDate: filters.startDate, endDate: filters.endDate });
  const isReversed = Boolean(range.startDate && range.endDate && range.startDate > range.endDate);

  function applyRange(startDate?: string, endDate?: string) {
    onClose();
    onChange({ startDate, endDate });
  }

  return (
    <BottomSheet
      visible
      title={t('dates')}
      footer={
        <TextButton
          label={t('apply')}
          disabled={isReversed}
          onPress={() => applyRange(range.startDate, range.endDate)}
        />
      }
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-x-1.5">
        <FilterChip label={t('anyTime')} onPress={() => applyRange()} />
        {PRESET_DAY_COUNTS.map((count) => (
          <FilterChip
            key={count}
            label={t('pastDays', { count })}
            onPress={() =>
              applyRange(
                toBareDate(
                  dayjs()
                    .subtract(count - 1, 'day')
                    .toDate(),
                ),
              )
            }
          />
        ))}
      </View>
      {BOUNDS.map((bound) => (
        <DateTimeField
          key={bound}
          mode="date"
          label={t(bound)}
          value={range[bound] ? dayjs(range[bound]).toDate() : null}
          onChange={(date) => setRange({ ...range, [bound]: toBareDate(date) })}
          onClear={() => setRange({ ...range, [bound]: undefined })}
        />
      ))}
      {isReversed && <Banner tone="danger" title={t('reversedDates')} />}
    </BottomSheet>
  );
}
