import { randomUUID } from 'node:crypto';
import { companySearchVector, projectSearchVector } from '../catalogue/search-text';

function listed({ clock }, fields) {
  const now = clock.now();
  const precision = fields.lat === undefined ? null : 'exact';
  return { id: randomUUID(), address: '', precision, createdAt: now, updatedAt: now, ...fields };
}

async function insert({ db }, table, rows) {
  await db.insertInto(table).values(rows).execute();
  return rows;
}

export function insertProjects(server, ...projects) {
  const defaults = { title: 'A project', stage: 'bidding', currency: 'USD', description: '' };
  const rows = projects
    .map((fields) => listed(server, { ...defaults, ...fields }))
    .map((row) => ({ ...row, search: projectSearchVector(row) }));
  return insert(server, 'projects', rows);
}

export function insertCompanies(server, ...companies) {
  const rows = companies
    .map((fields) => listed(server, { name: 'A firm', type: 'architect', ...fields }))
    .map((row) => ({ ...row, matchKey: row.id, search: companySearchVector(row) }));
  return insert(server, 'companies', rows);
}

export const insertContacts = (server, ...rows) => insert(server, 'contacts', rows);
export const insertParticipations = (server, ...rows) => insert(server, 'participations', rows);
