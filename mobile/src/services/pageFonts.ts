import { Calistoga_400Regular } from '@expo-google-fonts/calistoga/400Regular';
import { DancingScript_700Bold } from '@expo-google-fonts/dancing-script/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Grandstander_700Bold } from '@expo-google-fonts/grandstander/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import { useFonts } from 'expo-font';

import type { FontName } from '../pages/page';

/** The bundled asset of each page font. */
export const PAGE_FONTS: Record<FontName, number> = {
  Calistoga_400Regular,
  DancingScript_700Bold,
  Fraunces_600SemiBold,
  Grandstander_700Bold,
  Inter_400Regular,
  Inter_700Bold,
  Lora_400Regular,
  Nunito_400Regular,
  Nunito_700Bold,
  PatrickHand_400Regular,
  Quicksand_700Bold,
};

/** Loads the fonts on first use. True once text can be drawn, in the system's font if loading failed. */
export function usePageFonts(): boolean {
  const [loaded, error] = useFonts(PAGE_FONTS);
  return loaded || error !== null;
}
