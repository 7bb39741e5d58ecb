import { useWindowDimensions, type ViewStyle } from 'react-native';
import { size, space } from './theme';

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= size.desktop;
}

/** The margin at each side of a screen's content. */
export function useGutter(): number {
  return useIsDesktop() ? space.xl : space.lg;
}

/** For the rows of a list, which has no `Page` around it. */
export function useMargins(): ViewStyle {
  return { paddingHorizontal: useGutter() };
}
