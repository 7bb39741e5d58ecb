import { pino, type DestinationStream, type Logger } from 'pino';

/** Messages quote the input that they could not take, and that may be somebody's own. */
function withoutValues(message: string): string {
  return message
    .slice(0, 1000)
    .replace(/"(.*"|.*)|(?<!\w)'.*'/gs, '"…"')
    .replace(/\S+@\S+|\?\S+/g, '…');
}

/** Database errors carry the values of their query, so only these fields are kept. */
export function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { name: typeof error };
  const { name, message, stack, code, constraint, cause } = error as Error &
    Record<'code' | 'constraint', string | undefined>;
  return {
    name,
    code,
    constraint,
    message: withoutValues(message),
    stack: stack
      ?.replace(message, '')
      .match(/^ +at .*$/gm)
      ?.join('\n'),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

export function createLog(level: string, destination: DestinationStream = process.stderr): Logger {
  return pino(
    {
      level,
      serializers: { err: describeError, req: ({ method }: { method: string }) => ({ method }) },
      hooks: {
        // Pino and Fastify both make an error's own message the message of its entry.
        logMethod([first, ...rest]: unknown[], method) {
          const entry = first instanceof Error ? { err: first } : first;
          const { err } = Object(entry) as { err?: Error };
          const parts = [entry, ...(rest.length === 0 && err ? [err.message] : rest)];
          const safe = parts.map((part) => (typeof part === 'string' ? withoutValues(part) : part));
          method.apply(this, safe as Parameters<typeof method>);
        },
      },
    },
    destination,
  );
}
