import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { backgroundGradient } from './theme';

const gradientStyle = Platform.select({
  web: { backgroundImage: backgroundGradient },
  default: { experimental_backgroundImage: backgroundGradient },
});

export interface BackdropProps {
  children?: ReactNode;
}

/** Fills its parent with the app's gradient. */
export function Backdrop({ children }: BackdropProps) {
  return (
    <View className="flex-1 bg-background" style={gradientStyle}>
      {children}
    </View>
  );
}
