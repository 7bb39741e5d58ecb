import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '../../ui/layout';
import { TabBar } from './tab-bar';
import { useTabLinks } from './tab-links';

export function TabsLayout(): ReactElement {
  const isDesktop = useIsDesktop();
  return (
    <Tabs
      backBehavior="fullHistory"
      tabBar={() => !isDesktop && <TabBar />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <Scene name={route.name}>{children}</Scene>}
    />
  );
}

/** On the web the other tabs are only covered, which would leave them in the keyboard's way. */
function Scene({ name, children }: { name: string; children: ReactElement }): ReactElement {
  const isCovered = useTabLinks().some((link) => link.isCurrent && link.name !== name);
  return <View style={isCovered ? styles.hidden : styles.shown}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
