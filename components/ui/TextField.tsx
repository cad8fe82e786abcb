import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from './AppText';
import { mergeClasses } from './mergeClasses';
import { colours } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the field, instead of `hint`. */
  error?: string;
  hint?: string;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
  /** Classes for the input. `className` styles the whole field. */
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const descriptionId = useId();
  const description = error || hint;
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <AppText aria-hidden className="px-1 font-semibold text-sm text-secondary">
        {label}
      </AppText>
      <View
        className={mergeClasses(
          'flex-row items-center rounded-xl border border-border bg-surface/70',
          isFocused && 'border-accent',
          Boolean(error) && 'border-danger',
        )}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={description ? descriptionId : undefined}
          accessibilityHint={description}
          // No line height, which misaligns an iOS input. Below 16 px, Safari zooms in on focus.
          className={mergeClasses(
            'min-h-12 min-w-0 flex-1 px-4 py-3 font-normal text-[16px] text-primary web:outline-none',
            inputProps.multiline && 'min-h-28',
            inputClassName,
          )}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          placeholderTextColor={colours.muted}
          selectionColor={colours.accent}
          keyboardAppearance="dark"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {description ? (
        <AppText
          id={descriptionId}
          role={error ? 'alert' : undefined}
          className={mergeClasses('px-1 text-sm', error ? 'text-danger' : 'text-muted')}
        >
          {description}
        </AppText>
      ) : null}
    </View>
  );
}
