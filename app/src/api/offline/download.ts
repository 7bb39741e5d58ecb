import type { ProjectDocument } from '@leads/contract/documents/document';
import { documentRoutes, PAGES_PER_BATCH } from '@leads/contract/documents/routes';
import { fetchRange, LinkRefused } from '../../../viewer/fetch-range';
import { serverAddress } from '../../platform/server-address';
import type { Api } from '../client';
import { localError } from '../errors';
import { batchesOf, editionOf, type CachedDocument, type Entry, type Shelf } from './shelf';

/** The most that an interruption costs. */
const PIECE_BYTES = 1024 * 1024;

export interface Download {
  api: Api;
  shelf: Shelf;
  signal: AbortSignal;
}

export class FileReplaced extends Error {}

/** The fault may be the network's, or this file's alone. */
export class PieceFailed extends Error {}

async function confirmHash(
  { api, signal }: Download,
  { id, hash }: ProjectDocument,
): Promise<void> {
  const current = await api.background(documentRoutes.get, { params: { id }, signal });
  if (current.hash !== hash) throw new FileReplaced();
}

/** A link serves only the file of its moment, so the hash is confirmed after signing. */
async function signLink(download: Download, document: ProjectDocument): Promise<string> {
  const { api, signal } = download;
  const { url } = await api.background(documentRoutes.link, {
    params: { id: document.id },
    signal,
  });
  await confirmHash(download, document);
  return serverAddress() + url;
}

/** Goes on from what has been received, in pieces by range. */
export async function downloadFile(
  download: Download,
  { document, receivedBytes }: CachedDocument,
  onProgress: (receivedBytes: number) => void,
): Promise<void> {
  const { shelf, signal } = download;
  let url = await signLink(download, document);

  async function fetchPiece(begin: number): Promise<Uint8Array<ArrayBuffer>> {
    const end = Math.min(begin + PIECE_BYTES, document.sizeBytes);
    const read = (): Promise<Uint8Array<ArrayBuffer>> => fetchRange(url, [begin, end], signal);
    return read().catch(async (error: unknown) => {
      if (!(error instanceof LinkRefused)) throw new PieceFailed();
      url = await signLink(download, document);
      return read();
    });
  }

  for (let offset = receivedBytes; offset < document.sizeBytes;) {
    const piece = await fetchPiece(offset);
    // Another tab may have cleared the cache.
    if (!(await shelf.read(document, 'entry')) || signal.aborted) throw localError('cancelled');
    await shelf.append(document, offset, piece);
    offset += piece.length;
    onProgress(offset);
  }
  await shelf.finish(document);
}

/** Stores what search, the outline and highlights need. */
export async function downloadText(
  download: Download,
  document: ProjectDocument,
): Promise<Entry['text']> {
  const { api, shelf, signal } = download;
  const { id } = document;
  const { sections } = await api.background(documentRoutes.outline, { params: { id }, signal });
  let bytes = await shelf.write(document, 'outline', sections);
  for (const batch of batchesOf(document)) {
    const query = { from: batch * PAGES_PER_BATCH + 1 };
    const { pages } = await api.background(documentRoutes.pages, { params: { id }, query, signal });
    const texts = Object.fromEntries(pages.map(({ page, text }) => [page, text]));
    const boxes = Object.fromEntries(pages.map(({ page, boxes }) => [page, boxes]));
    bytes += await shelf.write(document, `text-${batch}`, texts);
    bytes += await shelf.write(document, `boxes-${batch}`, boxes);
  }
  await confirmHash(download, document);
  return { edition: editionOf(document), bytes };
}
