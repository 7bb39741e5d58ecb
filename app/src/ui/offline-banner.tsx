import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useIsOnline } from '../api/online';
import { Notice } from './notice';

/** Draws nothing while there is a connection. */
export function OfflineBanner({ style }: { style?: ViewStyle }): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View style={style}>
      <Notice tone="warning" message="Offline — showing saved data" />
    </View>
  );
}
