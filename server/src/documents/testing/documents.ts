import { Readable } from 'node:stream';
import { documentRoutes } from '@leads/contract/documents/routes';
import { makePdf } from '@leads/spec-reader/testing/pdfs';
import { expect, vi } from 'vitest';
import { insertProjects } from '../../testing/rows';
import { attachDocument } from '../attach';
import { getDocument } from '../queries';

export async function addProject(server, fields = {}) {
  const [{ id }] = await insertProjects(server, fields);
  return id;
}

/** `content` is a file's bytes, or the pages to make a PDF of. */
export async function storeFile({ context }, content) {
  return context.files.put(
    Readable.from(Array.isArray(content) ? await makePdf(content) : content),
  );
}

export async function whenIndexed({ db }, id) {
  const hasEnded = async () => expect((await getDocument(db, id)).state).not.toBe('queued');
  await vi.waitFor(hasEnded, { timeout: 300_000 });
  return getDocument(db, id);
}

export async function whenRecognised({ db }, id) {
  const hasEnded = async () => expect((await getDocument(db, id)).awaitsOcr).toBe(false);
  await vi.waitFor(hasEnded, { timeout: 300_000 });
  return getDocument(db, id);
}

/** Attaches a document, and waits for its indexing to end. */
export async function addDocument(server, projectId, content, { silent = false, ...fields } = {}) {
  const file = await storeFile(server, content);
  const document = { projectId, type: 'specification', title: 'Manual', ...file, ...fields };
  const { id, outcome } = await server.context.transaction((tx) =>
    attachDocument(tx, document, { now: server.clock.now(), silent }),
  );
  return { ...(await whenIndexed(server, id)), outcome };
}

export function search(user, id, query, options = {}) {
  return user.call(documentRoutes.search, { params: { id }, body: { query, ...options } });
}

export async function pagesWith(user, projectId, query) {
  return (await search(user, projectId, query, { limit: 1000 })).hits.map(({ page }) => page);
}
