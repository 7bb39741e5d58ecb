import { isDeepStrictEqual } from 'node:util';

export function check(passed: boolean, finding: string): void {
  console.log(`${passed ? 'ok' : 'FAILED'}: ${finding}`);
  if (!passed) process.exitCode = 1;
}

export function checkEqual(actual: unknown, expected: unknown, finding: string): void {
  const passed = isDeepStrictEqual(actual, expected);
  check(passed, passed ? finding : `${finding}, but found ${JSON.stringify(actual)}`);
}
