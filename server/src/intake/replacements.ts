import { PdfError } from '@leads/spec-reader/pages/pdf-error';
import type { Context } from '../context';
import { spreadOverReaders } from '../reading/spread';
import type { Batch } from './batches';
import { byId, isAmong } from './writing/bulk';
import type { Run } from './writing/turn';

async function faultOf(
  { files }: Context,
  hash: string,
  stopping: AbortSignal,
): Promise<string | undefined> {
  try {
    await files.withLocalPath(hash, (path) =>
      spreadOverReaders({
        path,
        stopping,
        read: (run, range) => run('readText', range),
        take: () => undefined,
      }),
    );
    return undefined;
  } catch (error) {
    if (error instanceof PdfError) return error.message;
    throw error;
  }
}

/** Rejects the rows that would put an unreadable file in the place of one that reps can open. */
export async function withoutBadReplacements(
  context: Context,
  { files }: Run,
  batch: Batch,
  stopping: AbortSignal,
): Promise<Batch> {
  if (batch.table !== 'documents') return batch;
  const { items, rejected } = batch as Batch<'documents'>;
  const ids = items.flatMap(({ draft }) => draft.id ?? []);
  const served = byId(
    await context.db
      .selectFrom('documents')
      .select(['id', 'hash'])
      .where(isAmong('id', ids))
      .where('state', '<>', 'failed')
      .execute(),
  );
  const kept = [];
  for (const item of items) {
    const { id = '', fileUrl } = item.draft;
    const [known, file] = [served.get(id), files.get(fileUrl)];
    const replaces = known && file && 'hash' in file && file.hash !== known.hash;
    const fault = replaces && (await faultOf(context, file.hash, stopping));
    const message = `${fileUrl}: ${fault}. The document keeps its earlier file`;
    if (fault) rejected.push({ table: 'documents', row: item.row, column: 'fileUrl', message });
    else kept.push(item);
  }
  return { ...batch, items: kept };
}
