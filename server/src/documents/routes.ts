import { documentRoutes as routes, PAGES_PER_BATCH } from '@leads/contract/documents/routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { found } from '../refusal';
import { unpackBoxes } from './boxes';
import { downloadDocument } from './download';
import { outlineOf } from './outline';
import { getDocument, listDocuments } from './queries';
import { findMatchingPages, searchDocuments } from './search';
import { signLink } from './signed-link';

export function serveDocuments(handle: Handle, context: Context): void {
  const { db } = context;

  handle(routes.list, async ({ params }) => ({ items: await listDocuments(db, params.id) }));

  handle(routes.search, ({ params, body }) => searchDocuments(context, params.id, body));

  handle(routes.get, ({ params }) => getDocument(db, params.id));

  handle(routes.outline, async ({ params }) => {
    const { id } = await getDocument(db, params.id);
    return { sections: await outlineOf(db, id) };
  });

  handle(routes.link, async ({ params }) => signLink(context, await getDocument(db, params.id)));

  handle(routes.file, (input) => downloadDocument(context, input));

  handle(routes.matchingPages, ({ params, body }) => findMatchingPages(db, params.id, body.query));

  handle(routes.words, async ({ params }) => {
    const row = await db
      .selectFrom('documentPages')
      .select(['text', 'boxes'])
      .where((eb) => eb.and({ documentId: params.id, page: params.page }))
      .executeTakeFirst();
    const { text, boxes } = found(row, 'indexed page');
    return { text, boxes: unpackBoxes(boxes) };
  });

  handle(routes.pages, async ({ params, query: { from } }) => {
    const { id } = await getDocument(db, params.id);
    const rows = await db
      .selectFrom('documentPages')
      .select(['page', 'text', 'boxes'])
      .where('documentId', '=', id)
      .where((eb) => eb.between('page', from, from + PAGES_PER_BATCH - 1))
      .orderBy('page')
      .execute();
    return { pages: rows.map((row) => ({ ...row, boxes: unpackBoxes(row.boxes) })) };
  });
}
