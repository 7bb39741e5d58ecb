import { setTimeout } from 'node:timers/promises';
import type { ProjectDocument } from '@leads/contract/documents/document';
import {
  documentOperatorRoutes,
  MAX_DOCUMENTS_PER_STATUS,
} from '@leads/contract/documents/operator-routes';
import { SingleBar } from 'cli-progress';
import type { Operator } from '../cli/operator';

const POLL_MILLISECONDS = 150;

/** The documents once none is queued, in the order of `ids`. Progress goes to standard error. */
export async function waitForIndexing(
  operator: Operator,
  ids: string[],
): Promise<ProjectDocument[]> {
  const waiting = new Set(ids);
  const total = waiting.size;
  if (total === 0) return [];
  const settled = new Map<string, ProjectDocument>();
  const bar = new SingleBar({
    format: 'Indexing {bar} {value} of {total} documents',
    clearOnComplete: true,
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  bar.start(total, 0);
  try {
    while (waiting.size > 0) {
      const asked = [...waiting].slice(0, MAX_DOCUMENTS_PER_STATUS);
      const { items } = await operator.call(documentOperatorRoutes.status, {
        body: { ids: asked },
      });
      const busy = items.filter(({ state, reindexing }) => state === 'queued' || reindexing);
      const queued = new Set(busy.map(({ id }) => id));
      for (const document of items) settled.set(document.id, document);
      for (const id of asked) if (!queued.has(id)) waiting.delete(id);
      bar.update(total - waiting.size);
      if (queued.size > 0) await setTimeout(POLL_MILLISECONDS);
    }
  } finally {
    bar.stop();
  }
  return [...new Set(ids)].flatMap((id) => settled.get(id) ?? []);
}
