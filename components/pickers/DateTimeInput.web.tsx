import dayjs from 'dayjs';
import { useState, type CSSProperties } from 'react';
import { replaceDatePart, toBareDate } from '../../utils/dateParts';
import { colours, fontFamilies } from '../ui';
import type { DateTimeInputProps } from './dateTimeInputProps';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** While a year is typed, the input reports 0002, 0020 and 0202 before 2027. */
const MIN_COMPLETE_DATE = '1000-01-01';
const MAX_DATE = '9999-12-31';

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  width: 0,
  minHeight: 48,
  padding: '0 6px 0 16px',
  border: 0,
  outline: 0,
  background: 'transparent',
  colorScheme: 'dark',
  fontFamily: fontFamilies.normal,
  fontSize: 16,
};

export function DateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  onChange,
  onClear,
}: DateTimeInputProps) {
  /** The input's own text while it is not a complete value. */
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const range =
    mode === 'date' ? { min: minimumDate && toBareDate(minimumDate), max: MAX_DATE } : {};

  function changeText({ value: text, validity }: HTMLInputElement) {
    const isComplete = mode === 'date' ? text >= MIN_COMPLETE_DATE : text !== '';
    setIncompleteText(isComplete ? null : text);
    if (isComplete)
      onChange(replaceDatePart(value, mode, mode === 'date' ? text : `2000-01-01T${text}`));
    // `text` is also empty while one segment is being retyped, but then `badInput` is set.
    if (text === '' && !validity.badInput) onClear?.();
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={incompleteText ?? (value ? dayjs(value).format(VALUE_FORMATS[mode]) : '')}
      style={{ ...INPUT_STYLE, color: value ? colours.primary : colours.muted }}
      onChange={(event) => changeText(event.target)}
      onBlur={() => setIncompleteText(null)}
      {...range}
    />
  );
}
