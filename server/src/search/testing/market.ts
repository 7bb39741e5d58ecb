import { daysAfter } from '@leads/contract/dates/calendar';
import { specifiedStandings, standingOrder } from '@leads/contract/standing/standing';
import fc from 'fast-check';
import { passagesOf } from '../../documents/passages';
import { insertAll } from '../../intake/writing/bulk';
import { insertProjects } from '../../testing/rows';

export const SECTIONS = ['075500', '075419', '079513.13', '08710'];
export const TEXTS = ['Glazed curtain walls', 'A shower curtain on the wall', 'Door hardware'];

const best = (standings) => standingOrder.find((one) => standings.includes(one));
const dayNear = (today) =>
  fc.option(
    fc.integer({ min: -4, max: 12 }).map((days) => daysAfter(today, days)),
    { freq: 4 },
  );

function projectsAround(today) {
  const standing = fc.constantFrom(...standingOrder, 'not_named', 'not_named', 'not_named');
  const verdict = fc.record({
    ours: standing,
    rival: standing,
    isReadable: fc.constantFrom(true, true, true, false),
    namesOthers: fc.boolean(),
    isClosed: fc.constantFrom(true, false, false, false),
    closesOn: dayNear(today),
  });
  return fc.record({
    title: fc.constantFrom('School', 'Clinic'),
    stage: fc.constantFrom('bidding', 'bidding', 'design', 'awarded'),
    bidDate: dayNear(today),
    lat: fc.integer({ min: 30, max: 45 }),
    lon: fc.constant(-100),
    pages: fc.array(fc.constantFrom(...TEXTS), { maxLength: 3 }),
    /** Each has a verdict for each of two teams. */
    sections: fc.uniqueArray(
      fc.record({ number: fc.constantFrom(...SECTIONS), verdicts: fc.tuple(verdict, verdict) }),
      { selector: ({ number }) => number, maxLength: 3 },
    ),
  });
}

function teamRows({ id: projectId, sections }, { teamId, ours, rival }, index) {
  return sections.map(({ number: section, verdicts }) => {
    const { namesOthers, ours: our, rival: their, ...verdict } = verdicts[index];
    const key = { teamId, projectId, section };
    const isRival = specifiedStandings.includes(their);
    return {
      section: {
        ...key,
        ...verdict,
        title: '',
        ourStanding: our,
        ourBrand: ours.name,
        competitorStanding: isRival ? their : null,
        competitorBrand: isRival ? rival.name : null,
        namesAnyone: namesOthers || !['unknown', 'not_named'].includes(best([our, their])),
      },
      standings: [
        { ...key, brandId: ours.id, standing: our },
        { ...key, brandId: rival.id, standing: their },
      ],
    };
  });
}

/** Projects with pages, sections and two teams' standings, written straight into the tables. */
export async function generateMarket(server, teams, count) {
  const { db, clock } = server;
  const projects = fc
    .sample(projectsAround(clock.now().toISOString().slice(0, 10)), { numRuns: count, seed: 6 })
    .map((project, index) => ({
      ...project,
      id: `p${index}`,
      sections: project.pages.length > 0 ? project.sections : [],
    }));
  const read = projects.filter(({ pages }) => pages.length > 0);
  const keyOf = ({ id }) => ({ projectId: id, documentId: id });
  const pages = read.flatMap((project) =>
    project.pages.map((text, index) => ({ ...keyOf(project), page: index + 1, text })),
  );
  const rows = read.flatMap((project) => teams.flatMap((team, n) => teamRows(project, team, n)));
  const file = { type: 'specification', title: 'Manual', hash: '', sizeBytes: 1, state: 'ready' };
  const dates = { issuedAt: '2027-01-01', createdAt: clock.now() };
  const sheet = { width: 1, height: 1, boxes: Buffer.alloc(0), readable: true, source: 'text' };
  const extent = { firstPage: 1, lastPage: 1, firstLine: 0, lastLine: 0, whole: true };

  await insertProjects(
    server,
    ...projects.map(({ pages, sections, ...row }) => ({
      ...row,
      documentCount: Math.min(pages.length, 1),
    })),
  );
  await insertAll(
    db,
    'brands',
    teams.flatMap(({ ours, rival }) => [ours, rival]),
  );
  await insertAll(
    db,
    'documents',
    read.map(({ id }) => ({ id, projectId: id, ...file, ...dates })),
  );
  await db
    .insertInto('documentPages')
    .values(pages.map(({ projectId, ...page }) => ({ ...page, ...sheet, awaitsOcr: false })))
    .execute();
  await db
    .insertInto('documentPassages')
    .values(pages.map(({ text, ...page }) => ({ ...page, part: 0, ...passagesOf(text)[0] })))
    .execute();
  await insertAll(
    db,
    'documentSections',
    read.flatMap((project) =>
      project.sections.map(({ number }, position) => ({
        ...keyOf(project),
        ...extent,
        position,
        number,
        title: '',
        substitutions: 'unstated',
      })),
    ),
  );
  await insertAll(
    db,
    'teamSections',
    rows.map(({ section }) => section),
  );
  await insertAll(
    db,
    'teamStandings',
    rows.flatMap(({ standings }) => standings),
  );
  return projects;
}
