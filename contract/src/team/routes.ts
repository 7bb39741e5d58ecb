import { z } from 'zod';
import { email, subscriptionStatus } from '../accounts/account';
import { adminReset } from '../accounts/routes';
import { id, idParams, text } from '../api/fields';
import { route } from '../api/route';

export const teammate = z.object({ id, displayName: z.string() });
export type Teammate = z.infer<typeof teammate>;

export const member = teammate.extend({
  email: z.string(),
  isAdmin: z.boolean(),
  status: z.enum(['active', 'invited', 'deactivated']),
  usesSingleSignOn: z.boolean(),
  lastAdminReset: adminReset.optional(),
});
export type Member = z.infer<typeof member>;

const subscription = z.object({
  status: subscriptionStatus,
  /** Null when there is no limit. */
  seats: z.number().nullable(),
  seatsTaken: z.number(),
});
export type Subscription = z.infer<typeof subscription>;

const memberChange = z.object({ isAdmin: z.boolean(), isDeactivated: z.boolean() }).partial();
export type MemberChange = z.infer<typeof memberChange>;

/** `url` is left out when the link went to the member by mail. */
const passwordLink = z.object({ url: z.string().optional() });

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
    summary: 'The member list with its details, and the subscription, for admins only',
    reply: z.object({ items: z.array(member), subscription }),
  }),
  invite: route({
    method: 'POST',
    path: '/team/members',
    summary: 'Invite someone to a free seat, or renew their invitation. For admins only.',
    body: z.object({ email, displayName: text(200).trim().optional(), isAdmin: z.boolean() }),
    reply: passwordLink,
  }),
  changeMember: route({
    method: 'PATCH',
    path: '/team/members/{id}',
    summary: 'Deactivate or reactivate a member, or change their role. For admins only.',
    params: idParams,
    body: memberChange,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/team/members/{id}/password-reset',
    summary: 'Make a link with which a member chooses a new password. For admins only.',
    params: idParams,
    reply: passwordLink,
  }),
};
