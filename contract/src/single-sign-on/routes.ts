import { z } from 'zod';
import { email } from '../accounts/account';
import { grant, signingInDevice } from '../accounts/routes';
import { idParams, text } from '../api/fields';
import { route } from '../api/route';

/** The screen that a sign-on returns to, with either `code` or `failure` in its query. */
export const RETURN_PATH = '/single-sign-on';
export const PHONE_RETURN_ADDRESS = `leads:/${RETURN_PATH}`;

/** A name and never an address, so that a code cannot be sent anywhere else. */
const returnTo = z.enum(['web', 'phone']);
export type ReturnTo = z.infer<typeof returnTo>;

export const failureMessages = {
  expired: 'This sign-in has expired, or began on another device. Start again.',
  denied: 'Your company did not allow this sign-in.',
  provider: "Your company's sign-in service did not answer as expected. Try again.",
  unverified: 'Your company has not verified your e-mail address. Ask its IT department.',
  no_member: "That company account is not a member of the team. Ask your team's admin.",
};
export type Failure = keyof typeof failureMessages;

export const singleSignOnRoutes = {
  start: route({
    method: 'POST',
    path: '/auth/sso/start',
    summary: "Begin at the provider for the e-mail's domain: open `url`, and keep `verifier`",
    access: 'public',
    body: z.object({ email, returnTo }),
    reply: z.object({ url: z.string(), verifier: z.string() }),
  }),
  callback: route({
    method: 'GET',
    path: '/auth/sso/{id}/callback',
    summary: "Where a team's provider sends the browser. It redirects to the app.",
    access: 'public',
    params: idParams,
    query: z.object({ state: text(200).optional() }),
    download: 'text/plain',
  }),
  finish: route({
    method: 'POST',
    path: '/auth/sso/finish',
    summary: 'Sign in with the one-time code from the return address',
    access: 'public',
    body: signingInDevice.extend({ code: text(200), verifier: text(200) }),
    reply: grant,
  }),
};
