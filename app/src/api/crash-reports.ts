import { crashReportRoutes } from '@leads/contract/crash-reports/routes';
import { send } from './transport';

export async function fetchSentryDsn(): Promise<string | null> {
  return (await send(crashReportRoutes.settings, {})).dsn;
}
