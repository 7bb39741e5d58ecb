import { serveAccountOperations } from '../accounts/operator-routes';
import { serveAccounts } from '../accounts/routes';
import { serveBackups } from '../backup/routes';
import { serveBrands } from '../brands/routes';
import { serveCatalogue } from '../catalogue/routes';
import type { Context } from '../context';
import { serveCrashReports } from '../crash-reports/routes';
import { serveCuration } from '../curation/operator-routes';
import { serveDocumentOperations } from '../documents/operator-routes';
import { serveDocuments } from '../documents/routes';
import { serveExports } from '../exports/routes';
import { serveFiles } from '../files/routes';
import { serveFollows } from '../follows/routes';
import { serveIntake } from '../intake/routes';
import { serveMap } from '../map/routes';
import { serveNotes } from '../notes/routes';
import { serveNotifications } from '../notifications/routes';
import { serveOffline } from '../offline/routes';
import { serveOperations } from '../operations/operator-routes';
import { serveSavedSearches } from '../saved-searches/routes';
import { serveSearch } from '../search/routes';
import { serveUserSettings } from '../settings/routes';
import { serveShares } from '../shares/routes';
import { serveSingleSignOnOperations } from '../single-sign-on/operator-routes';
import { serveSingleSignOn } from '../single-sign-on/routes';
import { serveSpecShare } from '../spec-share/routes';
import { serveStanding } from '../standing/routes';
import { serveTeam } from '../team/routes';
import { serveUpdates } from '../updates/routes';
import type { Handle } from './handle';

export const features: ((handle: Handle, context: Context) => void)[] = [
  serveAccounts,
  serveAccountOperations,
  serveSingleSignOn,
  serveSingleSignOnOperations,
  serveDocuments,
  serveDocumentOperations,
  serveFiles,
  serveBackups,
  serveIntake,
  serveCatalogue,
  serveCuration,
  serveSearch,
  serveExports,
  serveCrashReports,
  serveMap,
  serveFollows,
  serveUpdates,
  serveOffline,
  serveNotes,
  serveShares,
  serveTeam,
  serveBrands,
  serveStanding,
  serveSpecShare,
  serveSavedSearches,
  serveNotifications,
  serveUserSettings,
  serveOperations,
];
