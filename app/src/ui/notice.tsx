import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

const glyphs = { info: Info, warning: TriangleAlert, danger: CircleAlert };

interface Props {
  message: string;
  tone?: keyof typeof glyphs;
  action?: ReactNode;
}

/** A line that qualifies what is below it. */
export function Notice({ message, tone = 'info', action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.notice}>
      <Icon glyph={glyphs[tone]} size={18} color={tone} />
      <Text variant="detail" style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.wash,
  },
  message: { flex: 1, paddingVertical: space.md },
}));
