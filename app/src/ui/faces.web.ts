import sans from '@fontsource/source-sans-3/files/source-sans-3-latin-400-normal.woff2';
import sansBold from '@fontsource/source-sans-3/files/source-sans-3-latin-600-normal.woff2';
import serif from '@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2';
import { FontDisplay, useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Face } from './theme';

const faces = {
  sans: { fontFamily: 'SourceSans, system-ui, sans-serif' },
  sansBold: { fontFamily: 'SourceSansSemiBold, system-ui, sans-serif' },
  serif: { fontFamily: 'SourceSerifSemiBold, Georgia, serif' },
};

/** A browser can be given the faces at once: it shows the fallbacks until the files arrive. */
export function useLoadedFaces(): Record<Face, TextStyle> {
  useFonts({
    SourceSans: { uri: sans, display: FontDisplay.SWAP },
    SourceSansSemiBold: { uri: sansBold, display: FontDisplay.SWAP },
    SourceSerifSemiBold: { uri: serif, display: FontDisplay.SWAP },
  });
  return faces;
}
