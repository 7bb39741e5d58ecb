import { serveAccountOperations } from '../accounts/operator-routes';
import { serveAccounts } from '../accounts/routes';
import { serveCatalogue } from '../catalogue/routes';
import type { Context } from '../context';
import { serveDocumentOperations } from '../documents/operator-routes';
import { serveDocuments } from '../documents/routes';
import { serveFiles } from '../files/routes';
import { serveSearch } from '../search/routes';
import type { Handle } from './handle';

export const features: ((handle: Handle, context: Context) => void)[] = [
  serveAccounts,
  serveAccountOperations,
  serveDocuments,
  serveDocumentOperations,
  serveFiles,
  serveCatalogue,
  serveSearch,
];
