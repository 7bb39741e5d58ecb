import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';

const HIGHEST = 99;

interface Props {
  useCount: () => number;
  style: StyleProp<ViewStyle>;
}

export function TabBadge({ useCount, style }: Props): ReactElement | null {
  const styles = useStyles();
  const count = useCount();
  if (count === 0) return null;
  return (
    <View role="img" aria-label={`${count} unread`} style={[styles.badge, style]}>
      <Text variant="heading" color="onAccent" maxFontSizeMultiplier={1.4} style={styles.count}>
        {count > HIGHEST ? `${HIGHEST}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: space.xs,
    borderRadius: 9,
    backgroundColor: colors.accent,
  },
  count: { textAlign: 'center', letterSpacing: 0 },
}));
