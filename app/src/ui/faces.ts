import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Face } from './theme';

const faces = {
  sans: { fontFamily: 'SourceSans3_400Regular' },
  sansBold: { fontFamily: 'SourceSans3_600SemiBold' },
  serif: { fontFamily: 'SourceSerif4_600SemiBold' },
};

/** Starts loading the faces, and gives them once they can be used. */
export function useLoadedFaces(): Record<Face, TextStyle> | undefined {
  const [isLoaded] = useFonts({
    SourceSans3_400Regular,
    SourceSans3_600SemiBold,
    SourceSerif4_600SemiBold,
  });
  return isLoaded ? faces : undefined;
}
