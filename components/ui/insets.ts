import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from './theme';

/** The distance from the bottom edge of the screen to a floating bar. */
export function useBottomBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, 18);
}

/** The `contentContainerStyle` that gives a list its margins and ends it above the floating bar. */
export function useContentInsets() {
  const paddingBottom = useBottomBarOffset() + sizes.pillHeight + 12;
  return useMemo(() => ({ paddingHorizontal: sizes.screenMargin, paddingBottom }), [paddingBottom]);
}
