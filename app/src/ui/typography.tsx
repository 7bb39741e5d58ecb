import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { useLoadedFaces } from './faces';
import { typeScale, type Face, type TypeStyle } from './theme';

const systemFaces: Record<Face, TextStyle> = {
  sans: {},
  sansBold: { fontWeight: '600' },
  serif: { fontWeight: '600' },
};

const Faces = createContext(systemFaces);

export function TypographyProvider({ children }: PropsWithChildren): ReactElement {
  return <Faces value={useLoadedFaces() ?? systemFaces}>{children}</Faces>;
}

export function useTypeStyle(variant: TypeStyle, isBold = false): TextStyle {
  const { face, ...metrics } = typeScale[variant];
  return { ...use(Faces)[isBold && face === 'sans' ? 'sansBold' : face], ...metrics };
}
