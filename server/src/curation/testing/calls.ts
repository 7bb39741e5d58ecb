import { randomUUID } from 'node:crypto';
import { noteRoutes } from '@leads/contract/notes/routes';
import { searchRoutes } from '@leads/contract/search/routes';

export const project = (targetId) => ({ targetType: 'project', targetId });
export const company = (targetId) => ({ targetType: 'company', targetId });

export function writeNote(user, target, body) {
  const edit = { ...target, body, updatedAt: '2027-03-01T12:00:00Z' };
  return user.call(noteRoutes.save, { params: { id: randomUUID() }, body: edit });
}

export async function notesOn(user, query) {
  return (await user.call(noteRoutes.list, { query })).items.map(({ body }) => body).sort();
}

export async function idsFound(user, body) {
  return (await user.call(searchRoutes.search, { body })).items.map(({ id }) => id).sort();
}

export const read = (user, route, id) => user.call(route, { params: { id } });
