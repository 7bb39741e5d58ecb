import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../../api/session';
import { Icon } from '../../ui/icon';
import { insteadOfLink } from '../../ui/instead-of-link';
import { Text } from '../../ui/text';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useSearchShortcut } from './search-shortcut';
import { TabBadge } from './tab-badge';
import { useOpenTab, useTabLinks } from './tab-links';

export function Sidebar(): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const user = useUser();
  const openTab = useOpenTab();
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
        <Touchable
          key={name}
          href={href}
          onPress={insteadOfLink(() => openTab(name))}
          aria-current={isCurrent ? 'page' : undefined}
          style={[styles.tab, isCurrent && styles.current]}
          activeStyle={styles.current}
        >
          <Icon glyph={icon} size={18} color={isCurrent ? 'accent' : 'quietInk'} />
          <Text variant="label" color={isCurrent ? 'accent' : 'ink'}>
            {label}
          </Text>
          {useBadge && <TabBadge useCount={useBadge} style={styles.badge} />}
        </Touchable>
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
  badge: { marginLeft: 'auto' },
  current: { backgroundColor: colors.ground },
  user: { marginTop: 'auto', paddingHorizontal: space.md, paddingVertical: space.lg },
}));
