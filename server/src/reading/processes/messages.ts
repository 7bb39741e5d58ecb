import type { PdfError } from '@leads/spec-reader/pages/pdf-error';

export type Tasks = Record<string, (input: never) => unknown>;

export interface Call {
  name: string;
  input: unknown;
}

/** An error loses its class on the way out of a process, so a bad file is reported as data. */
export type Outcome = { result: unknown } | { refusal: PdfError['code'] } | { fault: unknown };
