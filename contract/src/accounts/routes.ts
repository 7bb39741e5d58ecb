import { z } from 'zod';
import { text } from '../api/fields';
import { route } from '../api/route';
import { account, email, newPassword } from './account';

/** Browsers ask for `cookie`, so that no script can read the refresh token. */
const refreshTokenIn = z.enum(['body', 'cookie']).default('body');

/** Left out when the token is in the cookie. */
const refreshToken = text(200).optional();

export const grant = z.object({
  accessToken: z.string(),
  expiresInSeconds: z.number(),
  refreshToken: z.string().optional(),
  user: account,
});
export type Grant = z.infer<typeof grant>;

export const accountRoutes = {
  signIn: route({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with a password. A lapsed user signs in too, but can read nothing.',
    access: 'public',
    body: z.object({ email, password: text(200).min(1, 'Enter your password'), refreshTokenIn }),
    reply: grant,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for its successor and a new access token',
    access: 'public',
    body: z.object({ refreshToken }),
    reply: grant,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: "End this device's sign-in",
    access: 'public',
    body: z.object({ refreshToken }),
  }),
  acceptInvitation: route({
    method: 'POST',
    path: '/auth/accept-invitation',
    summary: 'Choose a first password with the token from an invitation link, and sign in',
    access: 'public',
    body: z.object({ token: text(200), password: newPassword, refreshTokenIn }),
    reply: grant,
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user, with the subscription as it stands now',
    access: 'user',
    reply: account,
  }),
};
