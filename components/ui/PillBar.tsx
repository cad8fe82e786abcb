import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { floatingStyles } from './floatingStyles';
import { mergeClasses } from './mergeClasses';

/** Text in the floating bars scales only this far, as in the system's own bars. */
export const PILL_MAX_FONT_SCALE = 1.4;

/** A floating capsule around a row of 44 px controls. */
export function Pill({ className, ...viewProps }: ViewProps) {
  return (
    <View
      className={mergeClasses(
        'min-h-pill flex-row items-center rounded-pill border border-outline/50 bg-surface p-1',
        className,
      )}
      style={floatingStyles.shadow}
      {...viewProps}
    />
  );
}

export interface PillBarProps {
  /** The content of the left pill. */
  left?: ReactNode;
  /** The content of the right pill. */
  right?: ReactNode;
  leftClassName?: string;
  rightClassName?: string;
}

/** Up to two pills at opposite ends of a row. Touches between them reach the content below. */
export function PillBar({ left, right, leftClassName, rightClassName }: PillBarProps) {
  return (
    <View className="flex-row items-center gap-2" style={floatingStyles.touchTransparent}>
      {left ? <Pill className={leftClassName}>{left}</Pill> : null}
      {right ? <Pill className={mergeClasses('ml-auto', rightClassName)}>{right}</Pill> : null}
    </View>
  );
}
