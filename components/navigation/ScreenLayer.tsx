import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ScreenLayerProps {
  children: ReactNode;
}

/**
 * Hides a covered screen from the browser's keyboard focus and screen readers. It keeps its size,
 * because a FlashList under `display: none` measures rows as empty and mounts all of them.
 */
function ScreenLayer({ children }: ScreenLayerProps) {
  const isFocused = useIsFocused();
  return <View className={isFocused ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export function renderScreenLayer({ children }: ScreenLayerProps) {
  return <ScreenLayer>{children}</ScreenLayer>;
}
