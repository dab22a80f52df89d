import { FrankRuhlLibre_700Bold } from '@expo-google-fonts/frank-ruhl-libre/700Bold';
import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_500Medium } from '@expo-google-fonts/heebo/500Medium';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';

export const FONT_FILES = {
  FrankRuhlLibre_700Bold,
  Heebo_400Regular,
  Heebo_500Medium,
  Heebo_700Bold,
};

/** Both families cover Hebrew. */
export const fonts = {
  serif: 'FrankRuhlLibre_700Bold',
  regular: 'Heebo_400Regular',
  medium: 'Heebo_500Medium',
  bold: 'Heebo_700Bold',
} satisfies Record<string, keyof typeof FONT_FILES>;
