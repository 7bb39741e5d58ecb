import { pino, type DestinationStream, type Logger } from 'pino';

/** Database errors carry the values of their query, so only these fields are logged. */
function describeError({ name, message, stack, code }: NodeJS.ErrnoException): object {
  return { name, message, stack, code };
}

export function createLog(level: string, destination: DestinationStream = process.stderr): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
