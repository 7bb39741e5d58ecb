import { Link, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { handOffTo } from '../platform/hand-off';
import { useColors } from './theme';
import { showToast } from './toast';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Makes it a link, which on the web can be copied or opened in a new tab. */
  href?: Href;
  /** Makes it a link out of the app: a `tel:`, `mailto:` or web address. */
  url?: string;
  style?: StyleProp<ViewStyle>;
  /** While pressed or under the pointer. A wash by default. */
  activeStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

type SurfaceProps = Omit<TouchableProps, 'href' | 'url'> & { restingStyle: StyleProp<ViewStyle> };

// Link can merge only a plain `style` into its child, so ours travels under another name.
function Surface({ restingStyle, activeStyle, ...props }: SurfaceProps): ReactElement {
  const wash = { backgroundColor: useColors().wash };
  return (
    <Pressable
      {...props}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        restingStyle,
        (pressed || hovered) && (activeStyle ?? wash),
      ]}
    />
  );
}

/** The base of everything that can be pressed. */
export function Touchable({ href, url, style, ...props }: TouchableProps): ReactElement {
  if (url) {
    const link = handOffTo(url, () => showToast('No app on this device can open that.'));
    return <Surface restingStyle={style} {...props} {...link} />;
  }
  if (!href) return <Surface role="button" restingStyle={style} {...props} />;
  return (
    <Link href={href} asChild>
      <Surface restingStyle={style} {...props} />
    </Link>
  );
}
