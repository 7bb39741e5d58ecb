import { z } from 'zod';
import { id, text } from '../api/fields';
import { route } from '../api/route';
import { targetType } from '../catalogue/vocabulary';
import { limits } from '../limits';

export const FOUND_AT_MOST = 50;

export const findable = z.enum(['project', 'company', 'document', 'contact', 'user', 'withdrawn']);
export type Findable = z.infer<typeof findable>;

export const withdrawable = z.enum(['project', 'document']);
export type Withdrawable = z.infer<typeof withdrawable>;

export const erasable = z.enum(['contact', 'user']);
export type Erasable = z.infer<typeof erasable>;

/** `detail` tells namesakes apart. */
const finding = z.object({ id, name: z.string(), detail: z.string() });
export type Finding = z.infer<typeof finding>;

const named = z.object({ name: z.string() });

export const curationOperatorRoutes = {
  find: route({
    method: 'POST',
    path: '/operator/find',
    summary: 'Look up ids by name',
    access: 'operator',
    body: z.object({ kind: findable, query: text(limits.queryCharacters).default('') }),
    reply: z.object({ items: z.array(finding), hasMore: z.boolean() }),
  }),
  merge: route({
    method: 'POST',
    path: '/operator/merges',
    summary: 'Merge a duplicate project or company into the survivor. Its id goes on resolving.',
    access: 'operator',
    body: z.object({ kind: targetType, duplicateId: id, survivorId: id }),
    reply: z.object({ duplicate: named, survivor: named }),
  }),
  withdraw: route({
    method: 'PUT',
    path: '/operator/withdrawals/{kind}/{id}',
    summary: 'Remove a project or a document, and keep imports from bringing it back',
    access: 'operator',
    params: z.object({ kind: withdrawable, id }),
    reply: named,
  }),
  reinstate: route({
    method: 'DELETE',
    path: '/operator/withdrawals/{kind}/{id}',
    summary: 'Let a withdrawn project or document be loaded again',
    access: 'operator',
    params: z.object({ kind: withdrawable, id }),
    reply: named,
  }),
  erase: route({
    method: 'PUT',
    path: '/operator/erasures/{kind}/{id}',
    summary: 'Erase a contact or a user for good',
    access: 'operator',
    params: z.object({ kind: erasable, id }),
    reply: named,
  }),
};
