import { z } from 'zod';
import { instant, text } from '../api/fields';
import { route } from '../api/route';
import { account, email, newPassword } from './account';

/** Left out when the token is in the cookie. */
const refreshToken = text(200).optional();

/** Part of every request that signs in. */
export const signingInDevice = z.object({
  /** Browsers ask for `cookie`, so that no script can read the refresh token. */
  refreshTokenIn: z.enum(['body', 'cookie']).default('body'),
  /** The one that the device holds now, if any. Its sign-in ends as the new one begins. */
  refreshToken,
});
export type SigningInDevice = z.infer<typeof signingInDevice>;

const password = text(200).min(1, 'Enter your password');

/** The use of a reset link that was shown to an admin. */
export const adminReset = z.object({ adminName: z.string(), at: instant });
export type AdminReset = z.infer<typeof adminReset>;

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
    body: signingInDevice.extend({ email, password }),
    reply: grant,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for its successor and a new access token',
    access: 'public',
    body: z.object({
      refreshToken,
      /** Random, and kept until a reply arrives. It tells a late repeat from a stolen token. */
      attemptId: text(200).min(16).optional(),
    }),
    reply: grant,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: "End this device's sign-in",
    access: 'public',
    body: z.object({ refreshToken }),
  }),
  forgotPassword: route({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a reset link. The answer is the same whether or not there is such an account.',
    access: 'public',
    body: z.object({ email }),
    reply: z.object({ sendsMail: z.boolean() }),
  }),
  choosePassword: route({
    method: 'POST',
    path: '/auth/choose-password',
    summary: 'Use an invitation or reset link: set a password, end other sign-ins, and sign in',
    access: 'public',
    body: signingInDevice.extend({ token: text(200), password: newPassword }),
    reply: grant,
  }),
  changePassword: route({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the password, and end the sign-ins on other devices',
    body: z.object({ password, newPassword }),
  }),
  adminResets: route({
    method: 'GET',
    path: '/me/admin-resets',
    summary: "Recent resets of the user's password through a link that an admin saw",
    reply: z.object({ items: z.array(adminReset) }),
  }),
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user, with the subscription as it stands now',
    access: 'user',
    reply: account,
  }),
};
