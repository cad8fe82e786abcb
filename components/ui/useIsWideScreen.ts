import { useWindowDimensions } from 'react-native';

const MIN_WIDE_SCREEN_WIDTH = 900;

/** Whether the window has room for a list and a reading pane side by side. */
export function useIsWideScreen(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_SCREEN_WIDTH;
}
