import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** Icons are for controls. */
export type IconName = keyof typeof Ionicons.glyphMap;
/** Glyphs are for facility categories and smell types. */
export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

/** The icon fonts load before the first render too: a marker rasterized earlier stays blank. */
export const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
