import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, mergeClasses } from '../ui';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './dateTimeInputProps';

interface DateTimeFieldProps extends DateTimeInputProps {
  className?: string;
}

/** A labelled field that opens the platform's date or time picker. */
export function DateTimeField({ className, ...inputProps }: DateTimeFieldProps) {
  const { t } = useTranslation('todos');
  const { label, value, onClear } = inputProps;
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <AppText aria-hidden className="px-1 font-semibold text-sm text-secondary">
        {label}
      </AppText>
      <View className="flex-row items-center rounded-xl border border-border bg-surface/70 web:focus-within:border-accent">
        <DateTimeInput {...inputProps} />
        {value && onClear && (
          <IconButton
            icon="close-circle"
            label={t('picker.clear', { label })}
            className="-ml-2.5"
            onPress={onClear}
          />
        )}
      </View>
    </View>
  );
}
