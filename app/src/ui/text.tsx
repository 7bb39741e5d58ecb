import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useColors, type Color, type TypeStyle } from './theme';
import { useTypeStyle } from './typography';

interface Props extends TextProps {
  variant?: TypeStyle;
  color?: Color;
  bold?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'ink',
  bold,
  level,
  style,
  ...props
}: Props): ReactElement {
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  const look = [useTypeStyle(variant, bold), { color: useColors()[color] }, style];
  return <NativeText {...heading} {...props} style={look} />;
}
