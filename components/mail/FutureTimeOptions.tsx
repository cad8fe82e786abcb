import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { formatDateTime, formatTime, getDayOffset } from '../../utils/dates';
import { listTimePresets } from '../../utils/timePresets';
import { DateTimeField } from '../pickers/DateTimeField';
import { Banner, OptionRow, TextButton } from '../ui';

const PRESET_ICONS = {
  laterToday: 'moon-outline',
  tomorrow: 'sunny-outline',
  weekend: 'cafe-outline',
  nextWeek: 'briefcase-outline',
} as const;

interface FutureTimeOptionsProps {
  /** The label of the button below the custom date and time. */
  confirmLabel: string;
  /** `until` is an ISO timestamp. */
  onSelect: (until: string) => void;
}

/** The content of a sheet that asks for a time in the future. */
export function FutureTimeOptions({ confirmLabel, onSelect }: FutureTimeOptionsProps) {
  const { t } = useTranslation('mail');
  const now = useCurrentMinute();
  const [customTime, setCustomTime] = useState<Date | null>(null);

  if (customTime) {
    const isPast = customTime.getTime() <= now;
    return (
      <>
        <View className="flex-row flex-wrap gap-2">
          <DateTimeField
            mode="date"
            label={t('snooze.date')}
            className="min-w-40 flex-1"
            value={customTime}
            minimumDate={new Date(now)}
            onChange={setCustomTime}
          />
          <DateTimeField
            mode="time"
            label={t('snooze.time')}
            className="min-w-32 flex-1"
            value={customTime}
            onChange={setCustomTime}
          />
        </View>
        {isPast && <Banner tone="danger" title={t('snooze.past')} />}
        <TextButton
          label={confirmLabel}
          className="mt-2"
          disabled={isPast}
          onPress={() => onSelect(customTime.toISOString())}
        />
      </>
    );
  }
  return (
    <>
      {listTimePresets(now).map(({ name, until }) => (
        <OptionRow
          key={name}
          icon={PRESET_ICONS[name]}
          label={t(`snooze.${name}`)}
          detail={getDayOffset(until, now) > 1 ? formatDateTime(until, now) : formatTime(until)}
          onPress={() => onSelect(until)}
        />
      ))}
      <OptionRow
        icon="calendar-outline"
        label={t('snooze.custom')}
        onPress={() => setCustomTime(dayjs(now).add(1, 'day').startOf('hour').toDate())}
      />
    </>
  );
}
