import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from './theme';

const titleWidths = ['72%', '54%', '83%', '61%'] as const;

/** The outline of rows that are on their way. */
export function Skeleton({ rows = 6 }: { rows?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading">
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.title, { width: titleWidths[index % titleWidths.length] }]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.md, paddingVertical: space.lg, borderBottomWidth: 1, borderColor: colors.rule },
  title: { height: 14, borderRadius: radius.control, backgroundColor: colors.rule },
  line: { height: 12, width: '40%', borderRadius: radius.control, backgroundColor: colors.wash },
}));
