import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colours, mergeClasses } from '../../ui';

export interface DraftInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An input without a frame. A multiline one grows with its text, so that only the screen scrolls. */
export function DraftInput({ className, ...inputProps }: DraftInputProps) {
  return (
    <TextInput
      className={mergeClasses(
        'min-h-11 min-w-0 p-0 font-normal text-[16px] text-primary web:text-ellipsis web:outline-none',
        inputProps.multiline && 'leading-[23px] web:[field-sizing:content]',
        className,
      )}
      scrollEnabled={!inputProps.multiline}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      placeholderTextColor={colours.muted}
      selectionColor={colours.accent}
      keyboardAppearance="dark"
      {...inputProps}
    />
  );
}
