import { brandRoutes } from '@leads/contract/brands/routes';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { offlineRoutes } from '@leads/contract/offline/routes';
import { specShareRoutes } from '@leads/contract/spec-share/routes';
import { standingRoutes } from '@leads/contract/standing/routes';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { addDocument, addProject } from '../documents/testing/documents';
import { painting, roofing } from '../reading/testing/manual';
import { applyChanges } from '../standing/apply-job';
import { follow } from '../testing/activity';
import { insertCompanies, insertParticipations } from '../testing/rows';
import { useServer } from '../testing/server';
import { firms, generatePractices, ROOFING } from './testing/practices';

const server = useServer();
const shareOf = (user, id) => user.call(specShareRoutes.ofFirm, { params: { id } });

async function addTeam(relations, sections = ['07 5']) {
  const user = await server.signUp();
  const brands = [];
  for (const [name, relation] of Object.entries(relations)) {
    const { id } = await user.call(brandRoutes.add, { body: { name, relation, sections } });
    brands.push({ brandId: id, brand: name, relation });
  }
  await applyChanges(server.context);
  const hasApplied = async () => expect((await user.call(brandRoutes.list)).isApplying).toBe(false);
  await vi.waitFor(hasApplied, { timeout: 60_000 });
  return { ...user, brands };
}

async function everyItem(user, route, { query, ...input }) {
  const items = [];
  let cursor;
  do {
    const page = await user.call(route, { ...input, query: { ...query, ...cursor } });
    items.push(...page.items);
    cursor = page.nextCursor && { cursor: page.nextCursor };
  } while (cursor);
  return items;
}

describe('on generated manuals', () => {
  let projects, team, rivals;
  beforeAll(async () => {
    projects = await generatePractices(server, 150);
    [team, rivals] = await Promise.all([
      addTeam({ Norhaven: 'ours', Quillon: 'ours', Tarvex: 'competitor', Oakridge: 'competitor' }),
      addTeam({ Tarvex: 'ours', Belmarsh: 'competitor' }),
    ]);
  }, 120_000);

  // The count below reads only what the generator put in the manuals.
  const roofsOf = ({ sections }) => sections.filter(({ number }) => ROOFING.includes(number));
  const yearOf = ({ bidDate, issuedAt }) => Number((bidDate ?? issuedAt).slice(0, 4));
  const standingsFor = { named: ['listed', 'basis_of_design'], basisOfDesign: ['basis_of_design'] };
  const oursOf = ({ brands }) => brands.filter(({ relation }) => relation === 'ours');
  const projectsOf = ({ id, type }) =>
    projects.filter(({ participations }) =>
      participations.some(
        ({ companyId, role }) =>
          companyId === id && (role !== 'bidder' || type === 'general_contractor'),
      ),
    );
  const readableOf = (firm) => projectsOf(firm).filter((one) => roofsOf(one).some((s) => s.whole));
  const naming = (list, brands, count) =>
    list.filter((project) =>
      roofsOf(project)
        .flatMap(({ namings }) => namings)
        .some(
          ({ manufacturer, standing }) =>
            brands.some(({ brand }) => brand === manufacturer) &&
            standingsFor[count].includes(standing),
        ),
    );
  const countsOf = (list, brands) => ({
    named: naming(list, brands, 'named').length,
    basisOfDesign: naming(list, brands, 'basisOfDesign').length,
  });
  const plainShare = (list, user) => ({
    projects: list.length,
    ours: countsOf(list, oursOf(user)),
    brands: user.brands
      .map((brand) => ({ ...brand, ...countsOf(list, [brand]) }))
      .sort(
        (a, b) =>
          (a.relation === 'competitor') - (b.relation === 'competitor') ||
          b.named - a.named ||
          b.basisOfDesign - a.basisOfDesign ||
          a.brand.localeCompare(b.brand),
      ),
  });

  test("each team's share of every firm equals a plain count, in all and by year", async () => {
    for (const user of [team, rivals]) {
      for (const firm of firms) {
        const readable = readableOf(firm);
        expect(await shareOf(user, firm.id)).toEqual({
          ...plainShare(readable, user),
          allProjects: projectsOf(firm).length,
          years: [...new Set(readable.map(yearOf))].sort().map((year) => ({
            year,
            ...plainShare(
              readable.filter((one) => yearOf(one) === year),
              user,
            ),
          })),
        });
      }
    }
    const { allProjects, projects: counted, ours, years } = await shareOf(team, 'f0');
    const descending = [allProjects, counted, ours.named, ours.basisOfDesign, 0];
    expect([...new Set(descending)].sort((a, b) => b - a)).toEqual(descending);
    expect([counted > 25, years.length]).toEqual([true, 4]);
  });

  test('every figure opens exactly the projects that it counts', async () => {
    for (const year of [undefined, 2024, 2026]) {
      const list = readableOf(firms[0]).filter((one) => !year || yearOf(one) === year);
      const figures = [[{ count: 'projects' }, list]];
      for (const count of ['named', 'basisOfDesign']) {
        figures.push([{ count }, naming(list, oursOf(team), count)]);
        for (const brand of team.brands) {
          figures.push([{ count, brandId: brand.brandId }, naming(list, [brand], count)]);
        }
      }
      for (const [figure, expected] of figures) {
        const input = { params: { id: 'f0' }, query: { ...figure, ...(year && { year }) } };
        const items = await everyItem(team, specShareRoutes.projectsBehind, input);
        expect(items.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
        if (figure.count !== 'basisOfDesign') continue;
        for (const { standing } of items) {
          expect([standing.ours, standing.competitor]).toContainEqual(
            expect.objectContaining({ standing: 'basis_of_design' }),
          );
        }
      }
    }
  });

  const ratio = ({ ours, projects }) => ours.named / projects;
  const missed = ({ ours, projects }) => projects - ours.named;
  test.each([
    [{}, (a, b) => missed(b) - missed(a) || ratio(a) - ratio(b)],
    [{ order: 'lowest' }, (a, b) => ratio(a) - ratio(b) || b.projects - a.projects],
    [{ order: 'highest' }, (a, b) => ratio(b) - ratio(a) || b.projects - a.projects],
    [{ order: 'highest', region: 'WA' }, (a, b) => ratio(b) - ratio(a) || b.projects - a.projects],
    [{ type: 'engineer' }, (a, b) => missed(b) - missed(a) || ratio(a) - ratio(b)],
  ])('the ranking %o equals a plain count', async (query, compare) => {
    const expected = firms
      .filter(({ type }) => type === (query.type ?? 'architect'))
      .filter((firm) => (!query.region || firm.region === query.region) && readableOf(firm)[0])
      .map((firm) => {
        const { brands, ...share } = plainShare(readableOf(firm), team);
        const [leader = null] = brands
          .filter(({ relation, named }) => relation === 'competitor' && named > 0)
          .map(({ relation, ...brand }) => brand);
        return { id: firm.id, name: 'A firm', town: null, region: firm.region, ...share, leader };
      })
      .sort((a, b) => compare(a, b) || (a.id < b.id ? -1 : 1));
    expect(expected.length).toBeGreaterThan(query.type || query.region ? 1 : 25);
    expect(await everyItem(team, specShareRoutes.ranking, { query })).toEqual(expected);
    expect(await team.call(specShareRoutes.ranking, { query })).toMatchObject({
      total: expected.length,
      regions: ['AK', 'WA'],
    });
  });

  test("another team's brand, an unknown firm and a foreign cursor are refused", async () => {
    const query = { count: 'named', brandId: rivals.brands[1].brandId };
    await expect(
      team.call(specShareRoutes.projectsBehind, { params: { id: 'f0' }, query }),
    ).rejects.toThrow(/brand/);
    await expect(shareOf(team, 'nobody')).rejects.toThrow(/company/);
    await expect(team.call(specShareRoutes.ranking, { query: { cursor: 'W10' } })).rejects.toThrow(
      /cursor/,
    );
  });
});

describe('on PDFs', () => {
  let team, other, roofed;
  beforeAll(async () => {
    await insertCompanies(
      server,
      { id: 'studio' },
      { id: 'builder', type: 'general_contractor' },
      { id: 'listed', specifiedProducts: ['Slate'] },
    );
    const manuals = [[roofing], [painting, roofing], [painting], Buffer.from('%PDF-'), undefined];
    const ids = [];
    for (const manual of manuals) {
      const projectId = await addProject(server);
      ids.push(projectId);
      await insertParticipations(
        server,
        { projectId, companyId: 'studio', role: 'architect' },
        { projectId, companyId: 'listed', role: 'engineer' },
        { projectId, companyId: 'builder', role: 'bidder' },
      );
      if (manual) await addDocument(server, projectId, manual);
    }
    [roofed] = ids;
    const brands = { Corvane: 'ours', Veltrane: 'competitor' };
    [team, other] = await Promise.all([addTeam(brands), addTeam(brands)]);
  }, 120_000);

  test('a project with no readable section of ours is left out of both sides', async () => {
    expect(await shareOf(team, 'studio')).toMatchObject({
      allProjects: 5,
      projects: 2,
      ours: { named: 0, basisOfDesign: 0 },
      brands: [{ named: 0 }, { brand: 'Veltrane', named: 2 }],
    });
  });

  test('a correction counts for its own team only, and renews the copy kept for offline', async () => {
    const correct = (standing) =>
      other.call(standingRoutes.correct, {
        params: { id: roofed },
        body: { brandId: other.brands[0].brandId, section: '075500', standing },
      });
    const versions = () => other.call(offlineRoutes.versions);
    await follow(other, { targetType: 'company', targetId: 'studio' });
    const before = await versions();
    await correct('basis_of_design');
    expect(await versions()).not.toEqual(before);
    expect((await shareOf(other, 'studio')).ours).toEqual({ named: 1, basisOfDesign: 1 });
    expect((await shareOf(team, 'studio')).ours).toEqual({ named: 0, basisOfDesign: 0 });
    await correct('unknown');
    expect(await shareOf(other, 'studio')).toMatchObject({ projects: 1, ours: { named: 0 } });
  });

  test("specified products come from the record, else from a specifier's documents", async () => {
    const productsOf = async (id) =>
      (await team.call(catalogueRoutes.company, { params: { id } })).specifiedProducts;
    expect(await productsOf('studio')).toEqual({
      values: ['Halvorsen Coatings', 'Northlake Roofing', 'Veltrane'],
      basedOnProjects: 3,
    });
    expect(await productsOf('listed')).toEqual({ values: ['Slate'], basedOnProjects: null });
    expect(await productsOf('builder')).toEqual({ values: [], basedOnProjects: 0 });
  });
});
