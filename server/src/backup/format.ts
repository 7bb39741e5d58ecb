import { z } from 'zod';

// A backup is a tar file. Its entries, in order:
//   manifest.json
//   tables/NAME/N.json.gz  batches of rows, each an array of values in Postgres's text form
//   jobs/N.json.gz         batches of the jobs that had not ended
//   files/HASH
//   summary.json
//   checksum               the SHA-256 of every earlier entry's name and content

/** Raise it when an earlier release could misread the entries. Migrations do not raise it. */
export const FORMAT = 1;

export const MANIFEST = 'manifest.json';
export const SUMMARY = 'summary.json';

/** What every format's manifest holds. */
export const anyManifest = z.object({ product: z.literal('leads'), format: z.int() });

export const manifestSchema = anyManifest.extend({
  release: z.string(),
  takenAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  /** The columns of each table, in the order of a row's values. */
  tables: z.record(z.string(), z.array(z.string())),
  /** The last number that each has given. It can be above any row's, and others refer to it. */
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const pendingJobs = z.array(
  z.object({ name: z.string(), payload: z.looseObject({}), dueAt: z.string() }),
);

export const summarySchema = z.object({
  rows: z.record(z.string(), z.int()),
  jobs: z.int(),
  files: z.int(),
  /** Documents whose file the store no longer had intact. */
  documentsWithoutFile: z.array(z.string()),
});
export type Summary = z.infer<typeof summarySchema>;
