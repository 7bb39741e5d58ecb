import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useIsDark } from './color-scheme';
import { useColors } from './theme';
import { ToastHost } from './toast';
import { TypographyProvider } from './typography';

/** Gives the whole app its faces, the colour behind its screens, and its toasts. */
export function LookProvider({ children }: PropsWithChildren): ReactElement {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColors().ground } };
  return (
    <ThemeProvider value={theme}>
      <TypographyProvider>
        <StatusBar style="auto" />
        {children}
        <ToastHost />
      </TypographyProvider>
    </ThemeProvider>
  );
}
