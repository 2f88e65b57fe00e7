import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import { fontFamilies } from './tokens';

/** Returns true once loading has finished. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.medium]: Manrope_500Medium,
    [fontFamilies.bold]: Manrope_700Bold,
    [fontFamilies.extraBold]: Manrope_800ExtraBold,
  });
  return isLoaded || error !== null;
}
