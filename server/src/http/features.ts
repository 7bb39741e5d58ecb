import { serveAccountOperations } from '../accounts/operator-routes';
import { serveAccounts } from '../accounts/routes';
import type { Context } from '../context';
import { serveFiles } from '../files/routes';
import type { Handle } from './handle';

export const features: ((handle: Handle, context: Context) => void)[] = [
  serveAccounts,
  serveAccountOperations,
  serveFiles,
];
