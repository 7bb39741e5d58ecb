import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettingsUpkeep } from '../../api/settings';
import { useSync } from '../../api/sync';
import { useIsDesktop } from '../../ui/layout';
import { hideToast } from '../../ui/toast';
import { useNotifications } from '../notifications/use-notifications';
import { OfflineUpkeep } from '../offline/upkeep';
import { Sidebar } from './sidebar';
import { TabLinksProvider } from './tab-links';

/** Detail screens are pushed over the tabs: over the tab bar too, but beside the sidebar. */
export function SignedInLayout(): ReactElement {
  useSync();
  useSettingsUpkeep();
  useNotifications();
  // A toast can name what its user follows, which is not for whoever signs in next.
  useEffect(() => hideToast, []);
  return (
    <TabLinksProvider>
      <OfflineUpkeep />
      <View style={styles.layout}>
        {useIsDesktop() && <Sidebar />}
        <View style={styles.screens}>
          <Stack screenOptions={{ headerShown: false }} />
        </View>
      </View>
    </TabLinksProvider>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
