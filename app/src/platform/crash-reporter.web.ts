import type { CrashReporter } from './crash-reporter';

type Sentry = typeof import('./sentry');

let screen = 'launch';

async function connect(dsn: string | null): Promise<Sentry | undefined> {
  if (!dsn) return undefined;
  const sentry = await import('./sentry');
  sentry.startSentry(dsn, { catchesErrors: false });
  return sentry;
}

export const crashReporter: CrashReporter = {
  // One web build serves every installation, so the first error asks the server and loads the SDK.
  async start(askServerForDsn) {
    let connection: Promise<Sentry | undefined> | undefined;

    function send(error: unknown): void {
      const crashedScreen = screen;
      connection ??= askServerForDsn().then(connect);
      connection
        .then((sentry) => sentry?.capture(error, crashedScreen))
        .catch(() => (connection = undefined));
    }

    addEventListener('error', ({ error }) => error && send(error));
    addEventListener('unhandledrejection', ({ reason }) => send(reason));
  },
  setScreen: (template) => void (screen = template),
  report: (error) => reportError(error),
};
