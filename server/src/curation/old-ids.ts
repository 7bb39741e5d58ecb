import { API_PREFIX } from '@leads/contract/api/route';
import { target } from '@leads/contract/catalogue/target';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Db } from '../database/schema';
import { findFates, type Reference } from './retirements';

const kinds = { projects: 'project', companies: 'company', documents: 'document' } as const;
const BY_ID = new RegExp(`^${API_PREFIX}(?:/operator)?/(${Object.keys(kinds).join('|')})/:id`);

/** A place in a request that holds an id. */
interface Slot extends Reference {
  replace(id: string): void;
}

function slotsOf({ routeOptions, params, query, body }: FastifyRequest): Slot[] {
  // A route that declares no body has not checked the one that it was sent.
  const checked = (routeOptions.schema?.body && body) as { targets?: unknown[] } | undefined;
  const slots = [params, query, checked, ...(checked?.targets ?? [])].flatMap((part): Slot | [] => {
    const { data } = target.safeParse(part);
    const replace = (targetId: string): void => void Object.assign(part as object, { targetId });
    return data ? { kind: data.targetType, id: data.targetId, replace } : [];
  });
  const collection = BY_ID.exec(routeOptions.url ?? '')?.[1] as keyof typeof kinds | undefined;
  if (!collection) return slots;
  const named = params as { id: string };
  return [...slots, { kind: kinds[collection], id: named.id, replace: (id) => (named.id = id) }];
}

/** Every handler sees the survivor's id in place of one that was merged away. */
export function resolveOldIds(app: FastifyInstance, db: Db): void {
  app.addHook('preHandler', async (request) => {
    const slots = slotsOf(request);
    if (slots.length === 0) return;
    const fateOf = await findFates(db, slots);
    for (const slot of slots) slot.replace(fateOf(slot)?.currentId ?? slot.id);
  });
}
