import { z } from 'zod';
import { id, idParams, text } from '../api/fields';
import { route } from '../api/route';
import { email, newPassword, subscriptionStatus } from './account';

const name = text(200).trim().min(1, 'A name is needed');
const seats = z.int32().positive().optional();

export const accountOperatorRoutes = {
  addTeam: route({
    method: 'POST',
    path: '/operator/teams',
    summary: 'Add a team with an active subscription. Without `seats` it has no limit.',
    access: 'operator',
    body: z.object({ name, seats }),
    reply: z.object({ id }),
  }),
  listTeams: route({
    method: 'GET',
    path: '/operator/teams',
    summary: 'Every team',
    access: 'operator',
    reply: z.object({
      items: z.array(
        z.object({
          id,
          name: z.string(),
          subscriptionStatus,
          seats: z.number().nullable(),
          members: z.number(),
        }),
      ),
    }),
  }),
  setSubscription: route({
    method: 'PUT',
    path: '/operator/teams/{id}/subscription',
    summary: "Renew or lapse a team's subscription, with effect from the next request",
    access: 'operator',
    params: idParams,
    body: z.object({ status: subscriptionStatus }),
  }),
  setSeats: route({
    method: 'PUT',
    path: '/operator/teams/{id}/seats',
    summary: "Change a team's seats, to no fewer than are taken. Without `seats` it has no limit.",
    access: 'operator',
    params: idParams,
    body: z.object({ seats }),
  }),
  resetPassword: route({
    method: 'POST',
    path: '/operator/password-resets',
    summary: 'Make a link with which a user chooses a new password',
    access: 'operator',
    body: z.object({ email }),
    reply: z.object({ url: z.string() }),
  }),
  addUser: route({
    method: 'POST',
    path: '/operator/users',
    summary: 'Add a user. Without a password, the reply holds an invitation link.',
    access: 'operator',
    body: z.object({
      email,
      teamId: id,
      displayName: name.optional(),
      isAdmin: z.boolean().default(false),
      password: newPassword.optional(),
    }),
    reply: z.object({ id, invitationUrl: z.string().optional() }),
  }),
};
