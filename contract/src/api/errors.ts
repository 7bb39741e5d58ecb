import { z } from 'zod';

export const errorStatuses = {
  invalid: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  subscription_lapsed: 403,
  not_found: 404,
  conflict: 409,
  limit_reached: 409,
  too_large: 413,
  too_many_attempts: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

/** Every failure's body. `message` is fit to show to a person. */
export const errorReply = z.object({
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  message: z.string(),
});
