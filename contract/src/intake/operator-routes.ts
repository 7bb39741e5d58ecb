import { z } from 'zod';
import { id, idParams, text } from '../api/fields';
import { route } from '../api/route';
import { fileHash } from '../files/operator-routes';

export const listFormat = z.enum(['csv', 'xlsx', 'json', 'jsonl']);
export type ListFormat = z.infer<typeof listFormat>;

/** What a file cannot say about itself. These win over a mapping's own. */
export const conventions = z.object({
  encoding: text(50).optional(),
  dateOrder: z.enum(['mdy', 'dmy', 'ymd']).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
});
export type Conventions = z.infer<typeof conventions>;

/** For each document's `fileUrl`: the file that was uploaded for it, or why none was. */
export const uploads = z.record(
  z.string(),
  z.union([z.object({ hash: fileHash }), z.object({ failure: text(500) })]),
);
export type Uploads = z.infer<typeof uploads>;

const importRequest = z.object({
  hash: fileHash,
  format: listFormat,
  /** `name` is the source, unless the YAML names another. */
  mapping: z.object({ name: text(100).min(1), yaml: text(500_000) }).optional(),
  ...conventions.shape,
  dryRun: z.boolean().default(false),
  /** Records no Updates and sets off no alerts, like a source's first import. */
  silent: z.boolean().optional(),
  /** A stored JSON file of `uploads`, since thousands of them outgrow a request. */
  uploadsHash: fileHash.optional(),
});
export type ImportRequest = z.infer<typeof importRequest>;

/** `row` is a table's row as a spreadsheet numbers it, or a place in a JSON array, from 1. */
const problem = z.object({
  table: z.string(),
  row: z.number(),
  column: z.string().optional(),
  message: z.string(),
});
export type Problem = z.infer<typeof problem>;

const importReport = z.object({
  projects: z.object({ created: z.number(), updated: z.number(), unchanged: z.number() }),
  documents: z.array(z.object({ id, row: z.number() })),
  rejected: z.array(problem),
  warnings: z.array(problem),
  /** The two lists end at a limit, and these counts do not. */
  rejectedCount: z.number(),
  warningCount: z.number(),
  /** Why the import stopped before the end of its file. */
  failure: z.string().optional(),
});
export type ImportReport = z.infer<typeof importReport>;

const importStatus = z.object({
  records: z.number(),
  /** From 0 to 1. */
  progress: z.number(),
  /** Null until the import has ended. */
  report: importReport.nullable(),
});
export type ImportStatus = z.infer<typeof importStatus>;

export const intakeOperatorRoutes = {
  start: route({
    method: 'POST',
    path: '/operator/imports',
    summary: 'Start to load a stored list, or resume the same import if it was interrupted',
    access: 'operator',
    body: importRequest,
    reply: z.object({ id }),
  }),
  status: route({
    method: 'GET',
    path: '/operator/imports/{id}',
    summary: 'How far an import is, and its report once it has ended',
    access: 'operator',
    params: idParams,
    reply: importStatus,
  }),
};
