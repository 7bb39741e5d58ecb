import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface Props {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'This did not load', message, onRetry }: Props): ReactElement {
  return (
    <View role="alert">
      <EmptyState
        icon={CircleAlert}
        title={title}
        message={message}
        action={<Button label="Retry" onPress={onRetry} />}
      />
    </View>
  );
}
