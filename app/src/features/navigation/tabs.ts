import Newspaper from 'lucide-react-native/icons/newspaper';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useUnreadShareCount } from '../../api/shares';
import type { Glyph } from '../../ui/icon';

export interface Tab {
  /** Its route file in `app/(signed-in)/(tabs)`. */
  name: string;
  label: string;
  icon: Glyph;
  /** A hook that counts what is unread there. */
  useBadge?: () => number;
}

/** The tab bar and the sidebar, in order. */
export const tabs: Tab[] = [
  { name: 'index', label: 'Today', icon: Newspaper },
  { name: 'search', label: 'Search', icon: Search },
  { name: 'nearby', label: 'Nearby', icon: MapPin },
  { name: 'team', label: 'Team', icon: Users, useBadge: useUnreadShareCount },
  { name: 'settings', label: 'Settings', icon: Settings },
];
