import type { PdfError } from '@leads/spec-reader/pages/pdf-error';

export type Tasks = Record<string, (input: never) => unknown>;

export interface Call {
  name: string;
  input: unknown;
}

/** An error loses its class on the way out of a process, so a bad file is reported as data. */
export type Outcome = { result: unknown } | { refusal: PdfError['code'] } | { fault: unknown };

/** Sent to a whole group by a terminal or a service manager, and so no fault of a file. */
export const STOP_SIGNALS: NodeJS.Signals[] = ['SIGINT', 'SIGTERM', 'SIGHUP'];
