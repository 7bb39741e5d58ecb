import type { Route } from '@leads/contract/api/route';
import { exportRoutes as routes } from '@leads/contract/exports/routes';
import { limits } from '@leads/contract/limits';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { findContact } from '../catalogue/contacts';
import { selectProjects } from '../catalogue/summaries';
import type { Context } from '../context';
import { listFollows } from '../follows/routes';
import type { Handle } from '../http/handle';
import { publicAddress } from '../http/public-address';
import { found, Refusal } from '../refusal';
import { search } from '../search/search';
import { bidEvent } from './bid-event';
import { columnsOf } from './columns';
import { toCsv } from './csv';
import { toExportRows } from './rows';
import { vcard } from './vcard';

const TOO_MANY = `An export holds at most ${limits.exportRows.toLocaleString('en-US')} rows. Narrow the search first.`;
const INCOMPLETE = 'Full search is unavailable just now, so the export would be incomplete.';

function attach(reply: FastifyReply, { download }: Route, name: string, content: string): string {
  reply.type(`${download}; charset=utf-8`).header('content-disposition', contentDisposition(name));
  return content;
}

export function serveExports(handle: Handle, context: Context): void {
  const { db } = context;

  handle(routes.search, async ({ user, body, request, reply }) => {
    const results = await search(context, user.teamId, {
      ...body,
      limit: limits.exportRows,
      withTotal: false,
    });
    if (results.nextCursor) throw new Refusal('too_large', TOO_MANY);
    if (results.titleOnly) throw new Refusal('internal', INCOMPLETE);
    const rows = await toExportRows(db, publicAddress(context, request), results.items);
    return attach(reply, routes.search, 'results.csv', toCsv(columnsOf(body.kind), rows));
  });

  handle(routes.follows, async ({ user, request, reply }) => {
    const targets = (await listFollows(context, user)).map(({ target }) => target);
    const rows = await toExportRows(db, publicAddress(context, request), targets);
    return attach(reply, routes.follows, 'following.csv', toCsv(columnsOf(), rows));
  });

  handle(routes.bidDate, async ({ params, request, reply }) => {
    const project = await selectProjects(db).where('id', '=', params.id).executeTakeFirst();
    const event = bidEvent(found(project, 'project'), publicAddress(context, request));
    return attach(reply, routes.bidDate, 'bid-date.ics', event);
  });

  handle(routes.contact, async ({ params, reply }) =>
    attach(reply, routes.contact, 'contact.vcf', vcard(await findContact(db, params.id))),
  );
}
