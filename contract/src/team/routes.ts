import { z } from 'zod';
import { id } from '../api/fields';
import { route } from '../api/route';

export const teammate = z.object({ id, displayName: z.string() });
export type Teammate = z.infer<typeof teammate>;

export const member = teammate.extend({
  email: z.string(),
  isAdmin: z.boolean(),
  status: z.enum(['active', 'invited']),
});
export type Member = z.infer<typeof member>;

export const teamRoutes = {
  teammates: route({
    method: 'GET',
    path: '/team/teammates',
    summary: 'The names of those the user can share with',
    reply: z.object({ items: z.array(teammate) }),
  }),
  members: route({
    method: 'GET',
    path: '/team/members',
    summary: 'The member list with its details, for admins only',
    reply: z.object({ items: z.array(member) }),
  }),
};
