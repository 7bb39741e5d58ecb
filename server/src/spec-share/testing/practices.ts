import fc from 'fast-check';
import { insertAll } from '../../intake/writing/bulk';
import { insertCompanies, insertParticipations, insertProjects } from '../../testing/rows';

export const MAKERS = ['Norhaven', 'Quillon', 'Tarvex', 'Oakridge', 'Belmarsh'];
export const ROOFING = ['075500', '075419'];
const SECTIONS = [...ROOFING, '099000'];

export const firms = Array.from({ length: 40 }, (_, index) => ({
  id: `f${index}`,
  type: ['architect', 'engineer', 'general_contractor'][index < 34 ? 0 : (index % 2) + 1],
  region: [null, 'AK', 'WA'][index % 3],
}));

const naming = fc.record({
  manufacturer: fc.constantFrom(...MAKERS),
  standing: fc.constantFrom('listed', 'listed', 'basis_of_design', 'rejected'),
});
const section = fc.record({
  number: fc.constantFrom(...SECTIONS),
  whole: fc.constantFrom(true, true, true, false),
  namings: fc.uniqueArray(naming, { selector: (one) => one.manufacturer, maxLength: 4 }),
});
const participation = fc.record({
  // The first firm has enough projects to need several pages.
  companyId: fc.oneof(fc.constant('f0'), fc.constantFrom(...firms.map(({ id }) => id))),
  role: fc.constantFrom('architect', 'architect', 'engineer', 'bidder'),
});
const project = fc.record({
  bidDate: fc.constantFrom(null, '2025-12-31', '2026-01-01', '2027-06-15'),
  issuedAt: fc.constantFrom('2024-05-01', '2026-11-30'),
  sections: fc.uniqueArray(section, { selector: ({ number }) => number, maxLength: 3 }),
  participations: fc.uniqueArray(participation, {
    selector: (one) => one.companyId + one.role,
    minLength: 2,
    maxLength: 5,
  }),
});

/** Firms, their projects, and manuals as the reader stores them, with a page for each section. */
export async function generatePractices(server, count) {
  const projects = fc
    .sample(project, { numRuns: count, seed: 6, unbiased: true })
    .map((one, index) => ({ ...one, id: `p${index}` }));
  await insertCompanies(server, ...firms);
  await insertProjects(server, ...projects.map(({ id, bidDate }) => ({ id, bidDate })));
  await insertParticipations(
    server,
    ...projects.flatMap(({ id, participations }) =>
      participations.map((one) => ({ ...one, projectId: id })),
    ),
  );

  const read = projects.filter(({ sections }) => sections.length > 0);
  const pages = read.flatMap(({ id, sections }) =>
    sections.map((one, index) => ({ ...one, projectId: id, documentId: id, page: index + 1 })),
  );
  const file = { type: 'specification', title: 'Manual', hash: '', sizeBytes: 1, state: 'ready' };
  const tables = {
    documents: read.map(({ id, issuedAt, sections }) => ({
      ...file,
      id,
      issuedAt,
      projectId: id,
      pageCount: sections.length,
      createdAt: server.clock.now(),
    })),
    documentSections: pages.map(({ namings, page, ...one }) => ({
      ...one,
      ...{ position: page, firstPage: page, lastPage: page, firstLine: 0, lastLine: 0 },
      title: '',
      substitutions: 'unstated',
    })),
    documentMentions: pages.flatMap(({ namings, number, whole, ...place }) =>
      namings.map((one, index) => ({
        ...one,
        ...place,
        section: number,
        position: place.page * 10 + index,
        quote: one.manufacturer,
      })),
    ),
  };
  for (const [table, rows] of Object.entries(tables)) await insertAll(server.db, table, rows);
  return projects;
}
