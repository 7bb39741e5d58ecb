import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { LookProvider } from '../ui/look-provider';

export default function RootLayout(): ReactElement {
  return (
    <LookProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </LookProvider>
  );
}
