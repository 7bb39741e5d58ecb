import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { space, themedStyles } from './theme';

interface Props {
  title: string;
  /** At the far end of the head, such as a count. */
  note?: string;
}

export function SectionHead({ title, note }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <Text variant="heading" level={2} style={styles.title}>
        {title}
      </Text>
      {!!note && (
        <Text variant="detail" color="quietInk">
          {note}
        </Text>
      )}
    </View>
  );
}

export function Section({ children, ...head }: PropsWithChildren<Props>): ReactElement {
  return (
    <View>
      <SectionHead {...head} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    marginTop: space.xl,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.ink,
  },
  title: { flex: 1 },
}));
