import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../ui/skeleton';
import { space, themedStyles } from '../../ui/theme';

export function PageSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.desk}>
      <View style={styles.page}>
        <Skeleton />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: { flex: 1, padding: space.sm, overflow: 'hidden', backgroundColor: colors.wash },
  page: { aspectRatio: 8.5 / 11, padding: space.xxl, backgroundColor: colors.ground },
}));
