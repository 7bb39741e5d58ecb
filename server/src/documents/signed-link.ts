import { routePath, type ParsedInput, type RouteReply } from '@leads/contract/api/route';
import type { ProjectDocument } from '@leads/contract/documents/document';
import { documentRoutes } from '@leads/contract/documents/routes';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { isSameSecret, sign } from '../secrets';
import { findDocuments } from './queries';

const LIFETIME_SECONDS = 60 * 60;

/** It covers the hash, so that a reader never gets ranges of two files from one address. */
function signatureOf({ secrets }: Context, { id, hash }: ProjectDocument, expires: number): string {
  return sign(secrets.signedUrls, JSON.stringify([id, hash, expires]));
}

export function signLink(
  context: Context,
  document: ProjectDocument,
): RouteReply<typeof documentRoutes.link> {
  const expires = Math.floor(context.clock.now().getTime() / 1000) + LIFETIME_SECONDS;
  const path = routePath(documentRoutes.file, { id: document.id });
  return {
    url: `${path}?expires=${expires}&signature=${signatureOf(context, document, expires)}`,
    expiresAt: new Date(expires * 1000).toISOString(),
  };
}

export async function followLink(
  context: Context,
  { params, query: { expires, signature } }: ParsedInput<typeof documentRoutes.file>,
): Promise<{ document: ProjectDocument; secondsLeft: number }> {
  const [document] = await findDocuments(context.db, [params.id]);
  if (!document || !isSameSecret(signature, signatureOf(context, document, expires))) {
    throw new Refusal('forbidden', 'This link is not valid');
  }
  const secondsLeft = Math.floor(expires - context.clock.now().getTime() / 1000);
  if (secondsLeft <= 0) throw new Refusal('forbidden', 'This link has expired');
  return { document, secondsLeft };
}
