import { route } from '../api/route';

export const backupOperatorRoutes = {
  take: route({
    method: 'POST',
    path: '/operator/backups',
    summary: 'Stream a consistent copy of the database and the files, secrets included',
    access: 'operator',
    download: 'application/x-tar',
  }),
};
