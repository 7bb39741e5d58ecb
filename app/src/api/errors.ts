import type { ErrorCode } from '@leads/contract/api/errors';

const localMessages = {
  timeout: 'The server is taking too long to answer.',
  unreachable: "Can't reach the server. Check your connection and try again.",
  unexpected: 'Something went wrong. Please try again.',
  vault_locked: "Couldn't read your sign-in from this device. Please try again.",
  storage_full: 'This device has no room left. Free some space and try again.',
  cancelled: 'The request was cancelled.',
};

type LocalCode = keyof typeof localMessages;

/** Every failure of a request. Its message is fit to show, and never holds an address. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode | LocalCode,
    message: string,
  ) {
    super(message);
  }
}

/** A failure for which the server gave no reason of its own. */
export function localError(code: LocalCode): ApiError {
  return new ApiError(code, localMessages[code]);
}

export function hasCode(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : localMessages.unexpected;
}
