import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './empty-state';

/** Stands in for what cannot be shown offline. */
export function NotSaved(): ReactElement {
  return (
    <View role="status">
      <EmptyState
        icon={CloudOff}
        title="Not saved on this device"
        message="You are offline. This will load when you are connected again."
      />
    </View>
  );
}
