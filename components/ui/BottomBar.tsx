import type { ReactNode } from 'react';
import { View } from 'react-native';
import { floatingStyles } from './floatingStyles';
import { useBottomBarOffset } from './insets';
import { mergeClasses } from './mergeClasses';

export interface BottomBarProps {
  children: ReactNode;
  className?: string;
}

/** Floats its children over the bottom of the screen, above the home indicator. */
export function BottomBar({ children, className }: BottomBarProps) {
  const bottom = useBottomBarOffset();
  return (
    <View
      className={mergeClasses('absolute w-full max-w-content self-center px-4', className)}
      style={[floatingStyles.touchTransparent, { bottom }]}
    >
      {children}
    </View>
  );
}
