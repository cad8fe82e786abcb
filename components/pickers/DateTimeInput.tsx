import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { replaceDatePart } from '../../utils/dateParts';
import { formatDate, formatTime } from '../../utils/dates';
import { AppText, BottomSheet, colours, Icon, mergeClasses, TextButton } from '../ui';
import type { DateTimeInputProps } from './dateTimeInputProps';

const MODES = {
  date: { icon: 'calendar-outline', formatValue: formatDate },
  time: { icon: 'time-outline', formatValue: formatTime },
} as const;

function getDefaultValue(mode: DateTimeInputProps['mode']): Date {
  return mode === 'date' ? new Date() : dayjs().add(1, 'hour').startOf('hour').toDate();
}

/** Opens the system's dialog on Android, and the system's picker in a sheet on iOS. */
export function DateTimeInput({ mode, label, value, minimumDate, onChange }: DateTimeInputProps) {
  const { t } = useTranslation(['todos', 'common']);
  /** The selection in the iOS sheet, or null while the sheet is closed. */
  const [sheetValue, setSheetValue] = useState<Date | null>(null);
  const { icon, formatValue } = MODES[mode];
  const text = value ? formatValue(value) : t('picker.none');
  const pickerProps = { mode, minimumDate: mode === 'date' ? minimumDate : undefined };

  function confirmValue(pickedValue: Date) {
    setSheetValue(null);
    onChange(replaceDatePart(value, mode, pickedValue));
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialValue = value ?? getDefaultValue(mode);
    if (Platform.OS === 'ios') {
      setSheetValue(initialValue);
      return;
    }
    DateTimePickerAndroid.open({
      ...pickerProps,
      value: initialValue,
      onValueChange: (_event, pickedValue) => confirmValue(pickedValue),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        className="min-h-12 flex-1 flex-row items-center gap-2 py-3 pl-4 pr-3 active:opacity-60"
        onPress={openPicker}
      >
        <AppText className={mergeClasses('flex-1 text-lg', !value && 'text-muted')}>{text}</AppText>
        <Icon name={icon} size={18} />
      </Pressable>
      {sheetValue && (
        <BottomSheet
          visible
          title={label}
          footer={<TextButton label={t('common:done')} onPress={() => confirmValue(sheetValue)} />}
          onClose={() => setSheetValue(null)}
        >
          <View className="items-center">
            <DateTimePicker
              {...pickerProps}
              value={sheetValue}
              display={mode === 'date' ? 'inline' : 'spinner'}
              themeVariant="dark"
              accentColor={colours.accent}
              onValueChange={(_event, pickedValue) => setSheetValue(pickedValue)}
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}
