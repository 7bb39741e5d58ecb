import { constants } from 'node:fs';
import { copyFile, mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import { connectDatabase, embeddedDirectory } from '../database/open';
import type { Db } from '../database/schema';
import { unlessMissing } from '../files/on-disk';
import { prepareForCopying } from './catalog';

/** Copies what has changed since a time, and removes what has gone. */
async function mirror(from: string, to: string, sinceMs: number): Promise<void> {
  await mkdir(to, { recursive: true });
  const entries = (await unlessMissing(readdir(from, { withFileTypes: true }))) ?? [];
  const wanted = new Set(entries.map(({ name }) => name));
  const held = new Set(await readdir(to));
  for (const name of held) if (!wanted.has(name)) await rm(join(to, name), { recursive: true });

  const isStale = await Promise.all(
    entries.map(
      async ({ name }) => !held.has(name) || (await stat(join(from, name))).ctimeMs >= sinceMs,
    ),
  );
  for (const [index, entry] of entries.entries()) {
    const [source, copy] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) await mirror(source, copy, sinceMs);
    else if (isStale[index])
      await unlessMissing(copyFile(source, copy, constants.COPYFILE_FICLONE));
  }
}

/** The time by the file system's own clock. */
async function timeIn(folder: string): Promise<number> {
  await writeFile(join(folder, 'now'), '.');
  return (await stat(join(folder, 'now'))).ctimeMs;
}

/**
 * The embedded database has one connection, which a long transaction would keep from users. So its
 * directory is copied while they work, and they wait only while the files that changed meanwhile
 * are copied again. The copy opens as after a power cut.
 */
async function withEmbeddedCopy<T>(context: Context, use: (db: Db) => Promise<T>): Promise<T> {
  const { db, settings, log } = context;
  const copySettings = { ...settings, dataDir: join(settings.dataDir, 'snapshot') };
  const [live, copy] = [embeddedDirectory(settings), embeddedDirectory(copySettings)];
  const clear = (): Promise<void> => rm(copySettings.dataDir, { recursive: true, force: true });
  await clear();
  try {
    await mkdir(copy, { recursive: true });
    const begunMs = await timeIn(copySettings.dataDir);
    await mirror(live, copy, 0);
    await db.connection().execute(async () => {
      const start = performance.now();
      await mirror(live, copy, begunMs);
      log.info({ pausedMs: Math.round(performance.now() - start) }, 'Copied the database');
    });
    const database = await connectDatabase(copySettings, log);
    return await use(database.db).finally(() => database.pool.end());
  } finally {
    await clear();
  }
}

/** Runs `read` on the database as it is at one moment, while users carry on. */
export function withSnapshot<T>(context: Context, read: (db: Db) => Promise<T>): Promise<T> {
  const inOneTransaction = (db: Db): Promise<T> =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((tx) => prepareForCopying(tx).then(() => read(tx)));
  return context.settings.databaseUrl
    ? inOneTransaction(context.db)
    : withEmbeddedCopy(context, inOneTransaction);
}
