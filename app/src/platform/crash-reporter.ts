export interface CrashReporter {
  /** Reports uncaught errors from now on, if there is anywhere to report them. */
  start(askServerForDsn: () => Promise<string | null>): Promise<void>;
  /** `template` is the route's, such as `/projects/[id]`. */
  setScreen(template: string): void;
  /** Passes on an error that was caught, as if it had not been, but without ending the app. */
  report(error: Error): void;
}

declare const ErrorUtils: { reportError(error: Error): void };

let screen = 'launch';
let sentry: typeof import('./sentry') | undefined;

export const crashReporter: CrashReporter = {
  // The DSN is built in, so that a launch with no network is watched too.
  async start() {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    if (!dsn) return;
    sentry = await import('./sentry');
    sentry.startSentry(dsn, { catchesErrors: true });
    sentry.tagScreen(screen);
  },
  setScreen(template) {
    screen = template;
    sentry?.tagScreen(screen);
  },
  report: (error) => ErrorUtils.reportError(error),
};
