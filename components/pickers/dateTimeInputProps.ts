export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  value: Date | null;
  /** Limits the picker in `date` mode. A typed date can still be earlier, so validate it. */
  minimumDate?: Date;
  /** Receives `value`, or today's midnight without one, with its date or its time replaced. */
  onChange: (value: Date) => void;
  /** Makes the value optional, and adds a button that clears it. */
  onClear?: () => void;
}
