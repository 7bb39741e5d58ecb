import { randomUUID } from 'node:crypto';
import { calendarDateOf } from '@leads/contract/dates/calendar';
import type { DocumentType } from '@leads/contract/documents/document';
import type { Attachment } from '@leads/contract/documents/operator-routes';
import type { StoredFile } from '@leads/contract/files/operator-routes';
import type { Transaction } from '../context';
import { refuseWithdrawnDocument } from '../curation/retirements';
import { storeReading } from '../reading/store-reading';
import { found } from '../refusal';
import { markProjectsStale } from '../standing/stale';
import { detachUpdates, recordUpdates } from '../updates/record';
import { recountDocuments } from './count';
import { indexDocumentJob } from './index-job';
import { refuseOversizedPdf } from './size-limit';
import { deletePages } from './store-pages';
import { lockProject, type DocumentRow } from './turn';

export interface NewDocument extends StoredFile {
  /** A document that has this id already is brought up to date. */
  id?: string;
  projectId: string;
  type: DocumentType;
  title: string;
  /** When left out, the day on which the file is first attached. */
  issuedAt?: string;
}

interface AttachOptions {
  now: Date;
  importId?: string;
  /** Records no Update, and tells nobody what the document says. */
  silent?: boolean;
}

const unread = {
  state: 'queued' as const,
  pageCount: null,
  failure: null,
  unreadablePages: [],
  awaitsOcr: false,
  reindexing: false,
};

async function findKnown(
  { db }: Transaction,
  { id, projectId, hash }: NewDocument,
): Promise<DocumentRow | undefined> {
  const documents = db.selectFrom('documents').selectAll().forNoKeyUpdate();
  const named =
    id === undefined ? undefined : await documents.where('id', '=', id).executeTakeFirst();
  return named ?? documents.where((eb) => eb.and({ projectId, hash })).executeTakeFirst();
}

async function touchProject({ db }: Transaction, id: string, now: Date): Promise<void> {
  await db.updateTable('projects').set({ updatedAt: now }).where('id', '=', id).execute();
  await recountDocuments(db, id);
}

async function announce(
  tx: Transaction,
  { id, projectId, title }: Pick<DocumentRow, 'id' | 'projectId' | 'title'>,
  news: 'New' | 'Revised',
  { now, importId, silent }: AttachOptions,
): Promise<void> {
  if (silent) return;
  await recordUpdates(tx, [
    {
      targetType: 'project',
      targetId: projectId,
      projectId,
      kind: 'new_document',
      summary: `${news} document: ${title}`,
      documentId: id,
      importId,
      createdAt: now,
    },
  ]);
}

/** A queued document gets another job too, since a command works only the jobs that it enqueues. */
export async function resumeIndexing(
  tx: Transaction,
  { id, projectId, title, revision, state }: DocumentRow,
  options: AttachOptions,
): Promise<void> {
  if (state === 'failed') {
    revision += 1;
    await tx.db
      .updateTable('documents')
      .set({ ...unread, revision })
      .where('id', '=', id)
      .execute();
    await recountDocuments(tx.db, projectId);
    // Its first announcement was withdrawn when it failed.
    await announce(tx, { id, projectId, title }, 'New', options);
  }
  if (state === 'failed' || state === 'queued')
    await tx.enqueue(indexDocumentJob, { id, revision, silent: options.silent });
}

async function keepFile(
  tx: Transaction,
  known: DocumentRow,
  document: NewDocument,
  options: AttachOptions,
): Promise<Attachment> {
  const { id, projectId } = known;
  const { type, title, issuedAt = known.issuedAt } = document;
  await resumeIndexing(tx, { ...known, title }, options);
  const isSame = type === known.type && title === known.title && issuedAt === known.issuedAt;
  if (isSame || document.id !== id) return { id, outcome: 'unchanged' };
  await tx.db
    .updateTable('documents')
    .set({ type, title, issuedAt })
    .where('id', '=', id)
    .execute();
  await touchProject(tx, projectId, options.now);
  await markProjectsStale(tx, [projectId], { silent: true });
  return { id, outcome: 'updated' };
}

/**
 * Adds a stored PDF to a project and queues its indexing. A file that the project has already is
 * not added twice, though its indexing is tried again if it never succeeded.
 * @throws Refusal before writing anything, so the transaction can go on.
 */
export async function attachDocument(
  tx: Transaction,
  document: NewDocument,
  options: AttachOptions,
): Promise<Attachment> {
  const { now, silent = false } = options;
  const { projectId, type, title, hash, sizeBytes, issuedAt = calendarDateOf(now) } = document;
  refuseOversizedPdf(sizeBytes);
  // The lock makes two attachments of one file take turns.
  found(await lockProject(tx.db, projectId), 'project');
  await refuseWithdrawnDocument(tx.db, document);

  const known = await findKnown(tx, document);
  if (known?.hash === hash && known.projectId === projectId)
    return keepFile(tx, known, document, options);

  const id = document.id ?? randomUUID();
  const revision = (known?.revision ?? 0) + 1;
  const row = { ...unread, projectId, type, title, issuedAt, hash, sizeBytes, revision };
  if (known) {
    await tx.db.updateTable('documents').set(row).where('id', '=', id).execute();
    await deletePages(tx.db, id);
    await detachUpdates(tx.db, known);
    await touchProject(tx, known.projectId, now);
    await storeReading(tx, {
      projectId: known.projectId,
      documentId: id,
      reading: null,
      silent: true,
    });
  } else {
    await tx.db
      .insertInto('documents')
      .values({ ...row, id, createdAt: now })
      .execute();
  }
  await touchProject(tx, projectId, now);
  await tx.enqueue(indexDocumentJob, { id, revision, silent });
  const isRevision = known?.projectId === projectId && known.state !== 'failed';
  await announce(tx, { id, projectId, title }, isRevision ? 'Revised' : 'New', options);
  return { id, outcome: known ? 'updated' : 'created' };
}
