import Ionicons from '@expo/vector-icons/Ionicons';
// The package root would bundle all 14 font files.
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';

import { fontFamilies } from './tokens';

export const fontAssets = {
  ...Ionicons.font,
  [fontFamilies.regular]: IBMPlexSans_400Regular,
  [fontFamilies.semibold]: IBMPlexSans_600SemiBold,
  [fontFamilies.bold]: IBMPlexSans_700Bold,
};
