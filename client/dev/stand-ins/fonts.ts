import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

const FONTS_BY_WEIGHT = { 400: Inter_400Regular, 600: Inter_600SemiBold, 700: Inter_700Bold };

/** On a phone, the expo-font config plugin embeds these files in the binary. */
export function registerFonts(): void {
  for (const [weight, font] of Object.entries(FONTS_BY_WEIGHT)) {
    document.fonts.add(new FontFace('Inter', `url("${Asset.fromModule(font).uri}")`, { weight }));
  }
}
