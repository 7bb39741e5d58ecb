import { z } from 'zod';
import { route } from '../api/route';

export const crashReportRoutes = {
  settings: route({
    method: 'GET',
    path: '/crash-reports/settings',
    summary: 'Where the web app reports a crash, if anywhere',
    access: 'public',
    reply: z.object({ dsn: z.string().nullable() }),
  }),
};
