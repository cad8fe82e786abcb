import { Text, type TextProps } from 'react-native';
import { mergeClasses } from './mergeClasses';

/** Body text in Inter. Classes change it: `text-sm font-semibold text-muted`. */
export function AppText({ className, ...textProps }: TextProps) {
  return (
    <Text
      className={mergeClasses('font-normal text-base text-primary', className)}
      {...textProps}
    />
  );
}
