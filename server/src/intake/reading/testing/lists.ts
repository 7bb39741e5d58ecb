import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { readBatches } from '../../batches';

const folder = mkdtempSync(join(tmpdir(), 'leads-lists-'));
afterAll(() => rmSync(folder, { recursive: true }));

export async function read(contents, request = {}) {
  const path = join(folder, randomUUID());
  writeFileSync(path, contents);
  const result = { projects: [], firms: [], rejected: [], warnings: [] };
  for await (const batch of readBatches({
    path,
    request: { format: 'csv', ...request },
    cursor: 0,
  })) {
    result.projects.push(...batch.items.map(({ draft }) => draft.fresh));
    result.firms.push(...batch.items.flatMap(({ draft }) => draft.firms));
    result.rejected.push(...batch.rejected);
    result.warnings.push(...batch.warnings);
  }
  return result;
}
