import { json } from 'node:stream/consumers';
import type { z } from 'zod';
import { newerRelease } from '../database/migrate';
import { Refusal } from '../refusal';
import { damaged, readArchive, type Entry } from './archive';
import {
  anyManifest,
  FORMAT,
  MANIFEST,
  manifestSchema,
  SUMMARY,
  summarySchema,
  type Manifest,
  type Summary,
} from './format';

export type Contents = Pick<Manifest, 'release' | 'takenAt'> & Summary;

async function parse<T>({ name, content }: Entry, schema: z.ZodType<T>): Promise<T> {
  const { data, error } = schema.safeParse(await json(content).catch(() => undefined));
  if (error) throw damaged(`${name} cannot be read`);
  return data;
}

/** Resolves to nothing if the file does not begin as a backup does. */
export async function peekManifest(path: string): Promise<z.infer<typeof anyManifest> | undefined> {
  try {
    for await (const entry of readArchive(path))
      return entry.name === MANIFEST ? await parse(entry, anyManifest.loose()) : undefined;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  return undefined;
}

/** Reads the whole backup, and refuses one that is cut short or changed. */
export async function verifyBackup(
  path: string,
): Promise<{ manifest: Manifest; contents: Contents }> {
  const head = await peekManifest(path);
  if (!head) throw new Refusal('invalid', `${path} is not a backup, or its beginning is damaged`);
  if (head.format > FORMAT) throw newerRelease('This backup');

  let summary: Summary | undefined;
  for await (const entry of readArchive(path))
    if (entry.name === SUMMARY) summary = await parse(entry, summarySchema);
  const { data: manifest } = manifestSchema.safeParse(head);
  if (!manifest || !summary) throw damaged('its manifest or its summary is incomplete');
  const { release, takenAt } = manifest;
  return { manifest, contents: { release, takenAt, ...summary } };
}
