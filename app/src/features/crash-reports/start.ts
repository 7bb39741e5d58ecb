import { fetchSentryDsn } from '../../api/crash-reports';
import { crashReporter } from '../../platform/crash-reporter';

void crashReporter.start(fetchSentryDsn);
