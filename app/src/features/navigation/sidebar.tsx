import { usePathname } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../../api/session';
import { Icon, type Glyph } from '../../ui/icon';
import { insteadOfLink } from '../../ui/instead-of-link';
import { Text } from '../../ui/text';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/touchable';
import { useSearchShortcut } from './search-shortcut';
import { TabBadge } from './tab-badge';
import { useOpenTab, useTabLinks } from './tab-links';

const pages = [
  { label: 'Spec share', icon: ChartBar, href: '/spec-share' },
  { label: 'Our products', icon: Package, href: '/products' },
];

export function Sidebar(): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const user = useUser();
  const openTab = useOpenTab();
  const path = usePathname();
  useSearchShortcut(() => openTab('search'));
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Text variant="name" style={styles.brand}>
        Project Leads
      </Text>
      {useTabLinks().map(({ name, label, icon, href, isCurrent, useBadge }) => (
        <SidebarLink
          key={name}
          label={label}
          icon={icon}
          href={href}
          onPress={insteadOfLink(() => openTab(name))}
          isCurrent={isCurrent && pages.every((page) => page.href !== path)}
        >
          {useBadge && <TabBadge useCount={useBadge} style={styles.badge} />}
        </SidebarLink>
      ))}
      <View style={styles.rule} />
      {pages.map((page) => (
        <SidebarLink key={page.href} {...page} isCurrent={page.href === path} />
      ))}
      <View style={styles.user}>
        <Text variant="detail" bold numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="detail" color="quietInk" numberOfLines={1}>
          {user.teamName}
        </Text>
      </View>
    </View>
  );
}

interface LinkProps extends Pick<TouchableProps, 'href' | 'onPress' | 'children'> {
  label: string;
  icon: Glyph;
  isCurrent: boolean;
}

function SidebarLink({ label, icon, isCurrent, children, ...link }: LinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...link}
      aria-current={isCurrent ? 'page' : undefined}
      style={[styles.tab, isCurrent && styles.current]}
      activeStyle={styles.current}
    >
      <Icon glyph={icon} size={18} color={isCurrent ? 'accent' : 'quietInk'} />
      <Text variant="label" color={isCurrent ? 'accent' : 'ink'}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  sidebar: {
    width: size.sidebar,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.wash,
  },
  brand: { marginHorizontal: space.md, marginVertical: space.xl },
  tab: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: 2,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  rule: { margin: space.md, borderTopWidth: 1, borderColor: colors.rule },
  badge: { marginLeft: 'auto' },
  current: { backgroundColor: colors.ground },
  user: { marginTop: 'auto', paddingHorizontal: space.md, paddingVertical: space.lg },
}));
