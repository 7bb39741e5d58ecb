import { useSegments } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { Glyph } from '../../ui/icon';

export interface Tab {
  href: string;
  label: string;
  icon: Glyph;
}

/** The tab bar and the sidebar, in order. Each has a route file in `app/(signed-in)/(tabs)`. */
export const tabs: Tab[] = [
  { href: '/search', label: 'Search', icon: Search },
  { href: '/settings', label: 'Settings', icon: Settings },
];

/** Undefined while a detail screen covers the tabs. */
export function useCurrentTab(): Tab | undefined {
  const [, group, name = '']: string[] = useSegments();
  return group === '(tabs)' ? tabs.find(({ href }) => href === `/${name}`) : undefined;
}
