import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

export function TabsLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} />;
}
