import type { Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useContentInsets } from './insets';
import { mergeClasses } from './mergeClasses';

export interface ScreenScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a ScreenFrame. `className` styles the column of children. */
export function ScreenScroll({ children, className, ...scrollProps }: ScreenScrollProps) {
  const contentInsets = useContentInsets();
  return (
    <ScrollView
      contentContainerStyle={contentInsets}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    >
      <View className={mergeClasses('gap-2 pt-1', className)}>{children}</View>
    </ScrollView>
  );
}
