import { WithdrawnDocument } from '../../curation/retirements';
import { attachDocument } from '../../documents/attach';
import { Refusal } from '../../refusal';
import type { Item } from '../batches';
import { keepResolved } from './keys';
import type { Turn } from './turn';

export async function writeDocuments(turn: Turn, items: Item<'documents'>[]): Promise<void> {
  const { tx, now, importId, isDryRun, isSilent, files, tally } = turn;
  for (const { row, draft } of await keepResolved(turn, items, 'projectId', 'projects')) {
    const { id, projectId, type, title, issuedAt, fileUrl } = draft;
    const file = files.get(fileUrl);
    try {
      if (file && 'failure' in file) throw new Refusal('invalid', file.failure);
      if (isDryRun) continue;
      if (!file) throw new Refusal('invalid', 'It was not uploaded');
      const document = { id, projectId, type, title, issuedAt, ...file };
      const attached = await attachDocument(tx, document, { now, importId, silent: isSilent });
      tally.documents.push({ id: attached.id, row });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const message = `${fileUrl}: ${error.message}`;
      if (error instanceof WithdrawnDocument) turn.warn(row, message);
      else turn.reject(row, message, 'fileUrl');
    }
  }
}
