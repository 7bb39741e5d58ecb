import { z } from 'zod';
import { id, text } from '../api/fields';
import { limits } from '../limits';

export const NO_SUBSCRIPTION_MESSAGE = 'Your account has no active subscription';

export const subscriptionStatus = z.enum(['active', 'lapsed']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatus>;

export const units = z.enum(['mi', 'km']);
export type Units = z.infer<typeof units>;

export const email = text(254).trim().toLowerCase().pipe(z.email('Enter an e-mail address'));

export const newPassword = text(200).min(
  limits.passwordMinCharacters,
  `A password needs at least ${limits.passwordMinCharacters} characters`,
);

export const account = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  teamId: id,
  teamName: z.string(),
  isAdmin: z.boolean(),
  /** False for someone who signs in through their company. */
  hasPassword: z.boolean(),
  /** Lapsed for a deactivated member too. */
  subscriptionStatus,
  units,
});
export type Account = z.infer<typeof account>;
