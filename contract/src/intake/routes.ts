import { z } from 'zod';
import { text } from '../api/fields';
import { route } from '../api/route';

export const intakeRoutes = {
  streets: route({
    // The town says where the user is, so it stays out of the URL.
    method: 'POST',
    path: '/streets',
    summary: "A town's streets, as learned from records whose publisher gave coordinates",
    body: z.object({ town: text(200), region: text(2) }),
    reply: z.object({
      items: z.array(z.object({ key: z.string(), lat: z.number(), lon: z.number() })),
    }),
  }),
};
