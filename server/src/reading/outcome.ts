import { PdfError } from '@leads/spec-reader/pages/pdf-error';

/** An error loses its class on the way out of a thread, so a bad file is reported as data. */
export type Outcome<T> = { result: T } | { refusal: PdfError['code'] };

/** A worker's entry point. */
export function serveTasks<Name extends string>(
  tasks: Record<Name, (input: never) => unknown>,
): (call: { name: Name; input: never }) => Promise<Outcome<unknown>> {
  return async ({ name, input }) => {
    try {
      return { result: await tasks[name](input) };
    } catch (error) {
      if (error instanceof PdfError) return { refusal: error.code };
      throw error;
    }
  };
}
