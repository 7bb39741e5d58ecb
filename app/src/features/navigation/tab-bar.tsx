import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { TabBadge } from './tab-badge';
import { useTabLinks } from './tab-links';

export function TabBar(): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View role="navigation" aria-label="Main" style={[styles.bar, { paddingBottom }]}>
      {useTabLinks().map(({ name, label, icon, href, isCurrent, useBadge }) => {
        const color = isCurrent ? 'accent' : 'quietInk';
        return (
          <Touchable
            key={name}
            href={href}
            aria-current={isCurrent ? 'page' : undefined}
            accessibilityState={{ selected: isCurrent }}
            style={styles.tab}
          >
            <Icon glyph={icon} size={22} color={color} />
            <Text variant="detail" bold={isCurrent} color={color} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
            {useBadge && <TabBadge useCount={useBadge} style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.ground,
  },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: space.xs },
  tab: { flex: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
}));
