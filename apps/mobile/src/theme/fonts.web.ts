import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { FontDisplay, useFonts } from 'expo-font';

// Only Latin letters are downloaded. The system's font draws other scripts.
export const FACE = {
  regular: 'InterRegular, system-ui',
  semibold: 'InterSemiBold, system-ui',
  bold: 'InterBold, system-ui',
};

/** A browser swaps the font in when it arrives, so nothing waits for it. */
export function useFontsReady(): boolean {
  useFonts({
    InterRegular: { uri: regular, display: FontDisplay.SWAP },
    InterSemiBold: { uri: semibold, display: FontDisplay.SWAP },
    InterBold: { uri: bold, display: FontDisplay.SWAP },
  });
  return true;
}
