import { crashReportRoutes } from '@leads/contract/crash-reports/routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';

export function serveCrashReports(handle: Handle, { settings }: Context): void {
  handle(crashReportRoutes.settings, async () => ({ dsn: settings.sentryDsn ?? null }));
}
