import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import interBold from '../assets/fonts/Inter-Bold.ttf';
import interMedium from '../assets/fonts/Inter-Medium.ttf';
import interRegular from '../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../assets/fonts/Inter-SemiBold.ttf';
import { fontFamilies } from '../components/ui';

const FONT_SOURCES = {
  ...Ionicons.font,
  [fontFamilies.normal]: { uri: interRegular, display: FontDisplay.SWAP },
  [fontFamilies.medium]: { uri: interMedium, display: FontDisplay.SWAP },
  [fontFamilies.semibold]: { uri: interSemiBold, display: FontDisplay.SWAP },
  [fontFamilies.bold]: { uri: interBold, display: FontDisplay.SWAP },
};

/** Loads the bundled fonts, and returns whether text can be drawn. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts(FONT_SOURCES);
  // A browser redraws text when its font arrives, whereas a phone keeps the fallback font.
  return Platform.OS === 'web' || areLoaded || error !== null;
}
