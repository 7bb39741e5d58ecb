import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors, type Color } from './theme';

/** Import each by its own path, `lucide-react-native/icons/search`, or all of them are bundled. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: Color;
  filled?: boolean;
}

export function Icon({ glyph: Drawing, size = 20, color = 'ink', filled }: Props): ReactElement {
  const ink = useColors()[color];
  return (
    <View aria-hidden>
      <Drawing size={size} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.75} />
    </View>
  );
}
