import { stat } from 'node:fs/promises';
import { withReader } from './readers';
import { spreadOverReaders } from './spread';

const PART_BYTES = 16 * 1024 ** 2;

async function mayBeDamaged(path: string, stopping?: AbortSignal): Promise<boolean> {
  const { size } = await stat(path);
  for (let start = 0; start < size; start += PART_BYTES) {
    const part = { path, start, end: start + PART_BYTES };
    if (await withReader((run) => run('hasDamage', part), stopping)) return true;
  }
  return false;
}

/** The pages that open although some of their text is lost. OCR would not bring it back. */
export async function damagedPagesOf(path: string, stopping?: AbortSignal): Promise<number[]> {
  const damaged: number[] = [];
  if (await mayBeDamaged(path, stopping)) {
    await spreadOverReaders({
      path,
      stopping,
      read: (run, range) => run('findDamage', range),
      take: (pages) =>
        damaged.push(...pages.flatMap((page) => (page.isDamaged ? page.number : []))),
    });
  }
  return damaged;
}
