import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NotebookProvider } from '../api/notes/notebook';
import { SessionProvider } from '../api/session';
import { Crash, ScreenCrash } from '../features/crash-reports/crash-screen';
import { ScreenTag } from '../features/crash-reports/screen-tag';
import { LookProvider } from '../ui/look-provider';
import { showToast } from '../ui/toast';

export const ErrorBoundary = Crash;
export const unstable_settings = { screenErrorBoundary: ScreenCrash };

export default function RootLayout(): ReactElement {
  return (
    <LookProvider>
      <ScreenTag />
      <SessionProvider notify={showToast}>
        <NotebookProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </NotebookProvider>
      </SessionProvider>
    </LookProvider>
  );
}
