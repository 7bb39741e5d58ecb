import * as Sentry from '@sentry/react-native';
import { allowedParts } from './sentry-event';

/** None of the SDK's default collectors run: they gather addresses, console output and labels. */
export function startSentry(dsn: string, { catchesErrors }: { catchesErrors: boolean }): void {
  // A native crash never passes `beforeSend`, so the native SDKs must not gather anything either.
  const nativeOptions = {
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableNetworkTracking: false,
  };
  Sentry.init({
    ...nativeOptions,
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    defaultIntegrations: [
      Sentry.dedupeIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      ...(catchesErrors
        ? [Sentry.reactNativeErrorHandlersIntegration(), Sentry.nativeReleaseIntegration()]
        : []),
    ],
    beforeSend: allowedParts,
  });
}

export function tagScreen(screen: string): void {
  Sentry.setTag('screen', screen);
}

export function capture(error: unknown, screen: string): void {
  Sentry.captureException(error, { tags: { screen } });
}
