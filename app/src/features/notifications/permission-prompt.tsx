import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../api/notifications';
import { deviceStore } from '../../platform/device-store';
import { Button, IconButton } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { space } from '../../ui/theme';

const DECLINED_KEY = 'notifications/declined';

/** A phone shows its own question only once, so this asks first, when there is a reason to. */
export function PermissionPrompt(): ReactElement | null {
  const { permission, ask } = usePermission();
  const declined = useQuery({
    queryKey: ['device', 'declined'],
    queryFn: async () => !!(await deviceStore.getItem(DECLINED_KEY)),
  });
  if (permission !== 'unasked' || declined.data !== false) return null;

  const decline = (): void =>
    void deviceStore.setItem(DECLINED_KEY, 'yes').then(() => declined.refetch());
  return (
    <View style={styles.prompt}>
      <Notice
        message="Get a notification when something you follow changes."
        action={
          <View style={styles.actions}>
            <Button label="Turn on" variant="plain" onPress={ask} />
            <IconButton label="Not now" icon={X} onPress={decline} />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: space.sm },
  actions: { flexDirection: 'row', marginRight: -space.md },
});
