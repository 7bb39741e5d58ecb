import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../api/notifications';
import { notifier } from '../../platform/notifier';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { space } from '../../ui/theme';

const messages = {
  unasked: 'Notifications are off on this device.',
  denied: notifier.openSettings
    ? "Notifications are blocked in this phone's settings."
    : "Notifications are blocked here. Allow them in your browser's settings for this site.",
  unsupported: 'This browser cannot show notifications here. Your other devices still can.',
};

/** Says why this device shows no notifications, and what to do about it. */
export function PermissionNotice(): ReactElement | null {
  const { permission, ask } = usePermission();
  if (!permission || permission === 'granted') return null;
  const remedy = { unasked: ask, denied: notifier.openSettings, unsupported: undefined }[
    permission
  ];
  return (
    <View style={styles.notice}>
      <Notice
        message={messages[permission]}
        action={remedy && <Button label="Turn on" variant="plain" onPress={remedy} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: space.md } });
