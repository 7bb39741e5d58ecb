import { z } from 'zod';
import { cursor, id, idParams, instant, text } from '../api/fields';
import { route } from '../api/route';
import { target, targetSummary } from '../catalogue/target';
import { limits } from '../limits';
import { teammate } from '../team/routes';

export const shareMessage = text(limits.shareMessageCharacters);

export const share = target.extend({
  id,
  from: teammate,
  to: teammate,
  target: targetSummary,
  message: z.string(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Share = z.infer<typeof share>;

export const shareRoutes = {
  list: route({
    method: 'GET',
    path: '/shares',
    summary: 'What was shared with the user, or by them, newest first',
    query: z.object({ box: z.enum(['inbox', 'sent']).default('inbox'), cursor: cursor.optional() }),
    reply: z.object({
      items: z.array(share),
      nextCursor: z.string().nullable(),
      unreadCount: z.number(),
    }),
  }),
  send: route({
    method: 'PUT',
    path: '/shares/{id}',
    summary:
      'Share with one teammate, under an id the client makes. Sent again, it edits the message.',
    params: idParams,
    body: target.extend({ toUserId: id, message: shareMessage.default('') }),
  }),
  takeBack: route({
    method: 'DELETE',
    path: '/shares/{id}',
    summary: 'Take back a share that the user sent',
    params: idParams,
  }),
  markRead: route({
    method: 'PUT',
    path: '/shares/{id}/read',
    summary: 'Mark a received share as read',
    params: idParams,
  }),
};
