import { View, type ViewProps } from 'react-native';
import { mergeClasses } from './mergeClasses';

export const PANEL_CLASSES = 'rounded-xl border border-border bg-surface/70 p-3';

/** A translucent card. */
export function Panel({ className, ...viewProps }: ViewProps) {
  return <View className={mergeClasses(PANEL_CLASSES, className)} {...viewProps} />;
}
