import { StyleSheet } from 'react-native';
import { applyOpacity, colours } from './theme';

/** Styles of floating parts that Tailwind classes do not express on every platform. */
export const floatingStyles = StyleSheet.create({
  shadow: { boxShadow: `0 4px 18px ${applyOpacity(colours.scrim, 0.65)}` },
  touchTransparent: { pointerEvents: 'box-none' },
});
