import type { ErrorCode } from '@leads/contract/api/errors';

/** An expected failure, whose message is written for the caller. Any other error is a fault. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function found<T>(row: T | undefined, what: string): T {
  if (row === undefined) throw new Refusal('not_found', `No such ${what}`);
  return row;
}
