import { StyleSheet } from 'react-native';
import { useIsDark } from './color-scheme';

const light = {
  ground: '#FFFFFF',
  wash: '#F4F4F3',
  rule: '#DEDDDA',
  edge: '#85837E',
  ink: '#17161A',
  quietInk: '#5B5955',
  accent: '#8A1C2B',
  onAccent: '#FFFFFF',
  highlight: '#FFE566',
  good: '#1B6B3A',
  warning: '#8F5200',
  danger: '#B3261E',
  info: '#22579E',
  active: '#63409C',
  land: '#FBFBFA',
  water: '#DDE5EB',
  shore: '#A9B8C4',
  scrim: 'rgba(23, 22, 26, 0.45)',
};

export type Color = keyof typeof light;
export type Colors = Record<Color, string>;

/** What is printed is light, whatever the screen is. */
export const paperColors: Colors = light;

const dark: Colors = {
  ground: '#141416',
  wash: '#1E1E21',
  rule: '#333338',
  edge: '#77767D',
  ink: '#F1F0ED',
  quietInk: '#ABA9A4',
  accent: '#F0929C',
  onAccent: '#26090D',
  highlight: '#5E4F00',
  good: '#72CF94',
  warning: '#EDB45C',
  danger: '#FF9C90',
  info: '#8DB8F2',
  active: '#C2A8F0',
  land: '#1E1E21',
  water: '#0E141B',
  shore: '#36444F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = { control: 3, sheet: 8 } as const;
export const size = { target: 44, sidebar: 216, desktop: 900, page: 880, widePage: 1280 } as const;
export const floatingShadow = '0 8px 32px rgba(0, 0, 0, 0.24)';

export type Face = 'sans' | 'sansBold' | 'serif';

export const typeScale = {
  display: { face: 'serif', fontSize: 28, lineHeight: 34 },
  title: { face: 'serif', fontSize: 20, lineHeight: 26 },
  name: { face: 'serif', fontSize: 17, lineHeight: 22 },
  body: { face: 'sans', fontSize: 16, lineHeight: 22 },
  label: { face: 'sansBold', fontSize: 15, lineHeight: 20 },
  detail: { face: 'sans', fontSize: 14, lineHeight: 19 },
  heading: {
    face: 'sansBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;
export type TypeStyle = keyof typeof typeScale;

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}

/** Makes a hook that gives these styles in the current colours. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (colors: Colors) => T,
): () => T {
  const inLight = StyleSheet.create(define(light));
  const inDark = StyleSheet.create(define(dark));
  return function useStyles() {
    return useColors() === dark ? inDark : inLight;
  };
}
