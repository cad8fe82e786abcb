import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

/** `content-visibility` keeps the content's styles, whereas `visibility` recomputes all of them. */
const COVERED_CLASSES =
  'flex-1 web:[content-visibility:hidden] web:supports-[not_(content-visibility:hidden)]:invisible';

interface ScreenLayerProps {
  children: ReactNode;
}

/**
 * Confines a render error to its screen, and hides a covered screen from the browser's keyboard
 * focus and screen readers. The hidden screen keeps its size, because a FlashList under
 * `display: none` measures rows as empty and mounts all of them.
 */
function ScreenLayer({ children }: ScreenLayerProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <View className={isFocused ? 'flex-1' : COVERED_CLASSES}>
      <ErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
        {children}
      </ErrorBoundary>
    </View>
  );
}

export function renderScreenLayer({ children }: ScreenLayerProps) {
  return <ScreenLayer>{children}</ScreenLayer>;
}
