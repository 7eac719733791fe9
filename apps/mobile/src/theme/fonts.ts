import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

export const FACE = { regular: 'InterRegular', semibold: 'InterSemiBold', bold: 'InterBold' };

export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    [FACE.regular]: Inter_400Regular,
    [FACE.semibold]: Inter_600SemiBold,
    [FACE.bold]: Inter_700Bold,
  });
  return loaded || error !== null;
}
