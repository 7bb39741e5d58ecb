import { z } from 'zod';
import { id, text } from '../api/fields';
import { route } from '../api/route';
import { fileHash } from '../files/operator-routes';

/** `row` counts from 1 within `table`, the array that holds the record. */
const problem = z.object({
  table: z.string(),
  row: z.number(),
  column: z.string().optional(),
  message: z.string(),
});
export type Problem = z.infer<typeof problem>;

export const importReport = z.object({
  projects: z.object({ created: z.number(), updated: z.number(), unchanged: z.number() }),
  documents: z.array(z.object({ id, row: z.number() })),
  rejected: z.array(problem),
  warnings: z.array(problem),
});
export type ImportReport = z.infer<typeof importReport>;

/** For each document's `fileUrl`: the file that was uploaded for it, or why none was. */
const uploads = z.record(
  text(2000),
  z.union([z.object({ hash: fileHash }), z.object({ failure: text(500) })]),
);
export type Uploads = z.infer<typeof uploads>;

export const intakeOperatorRoutes = {
  import: route({
    method: 'POST',
    path: '/operator/imports',
    summary: 'Load the records of a stored JSON file. Bad ones are reported, and the rest load.',
    access: 'operator',
    body: z.object({ hash: fileHash, uploads: uploads.default({}) }),
    reply: importReport,
  }),
};
