import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NotebookProvider } from '../api/notes/notebook';
import { SessionProvider } from '../api/session';
import { LookProvider } from '../ui/look-provider';
import { showToast } from '../ui/toast';

export default function RootLayout(): ReactElement {
  return (
    <LookProvider>
      <SessionProvider notify={showToast}>
        <NotebookProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </NotebookProvider>
      </SessionProvider>
    </LookProvider>
  );
}
