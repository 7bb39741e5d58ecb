import { join } from 'node:path';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { distanceMeters } from '@leads/contract/geography/distance';
import { beforeAll, describe, expect, test } from 'vitest';
import { importFile } from '../intake/import-file';
import { follow, notificationsOf, notify } from '../testing/activity';
import { useServer } from '../testing/server';

const MILE = 1609.344;
const server = useServer();

async function load(file, mapping) {
  const path = join(process.env.REAL_DATA, 'lists', file);
  const report = await importFile(server.operator, path, { mapping });
  expect(report.failure).toBeUndefined();
  return report;
}

const projectsOf = (prefix) =>
  server.db
    .selectFrom('projects')
    .selectAll()
    .where('id', 'like', `${prefix}-%`)
    .orderBy('id')
    .execute();
const repeats = ({ warnings }) =>
  warnings.filter(({ message }) => message.startsWith('It repeats'));

describe('British Columbia', () => {
  const quarters = [];
  let follower;
  const started = 'bc-4861';

  beforeAll(async () => {
    async function loadQuarter(file) {
      server.clock.advance({ days: 1 });
      const report = await load(file, 'bc-major-projects');
      const updates = await server.db
        .selectFrom('updates')
        .selectAll()
        .where('projectId', 'like', 'bc-%')
        .execute();
      quarters.push({ report, updates, projects: await projectsOf('bc') });
    }
    await loadQuarter('bc-major-projects-2025-q1.xlsx');
    follower = await server.signUp();
    await follow(follower, { targetType: 'project', targetId: started });
    await loadQuarter('bc-major-projects-2025-q1.xlsx');
    await loadQuarter('bc-major-projects-2025-q2.csv');
    await loadQuarter('bc-major-projects-2025-q2.csv');
  });

  test('the first quarter gives 998 projects, silently', () => {
    const [{ report, updates, projects }] = quarters;
    expect(report).toMatchObject({ projects: { created: 998 }, rejected: [] });
    expect(updates).toEqual([]);
    expect(projects.filter(({ stage }) => stage === 'cancelled')).toHaveLength(2);
    expect(projects.filter(({ precision }) => precision === 'exact')).toHaveLength(998 - 362);
    expect(projects.find(({ id }) => id === 'bc-4861')).toMatchObject({
      valueMax: 78e6,
      currency: 'CAD',
      precision: 'town',
    });
  });

  test("no developer has the town hall's phone number", async () => {
    const firms = server.db.selectFrom('companies').select('phone').where('region', '=', 'BC');
    const phones = (await firms.execute()).flatMap(({ phone }) => phone ?? []);
    expect(phones.length).toBeGreaterThan(200);
    expect(phones.filter((phone) => /[a-z]/i.test(phone))).toEqual([]);
  });

  test('importing a quarter again changes nothing', () => {
    for (const [first, again] of [quarters.slice(0, 2), quarters.slice(2)]) {
      expect(again.report.projects).toMatchObject({ created: 0, updated: 0 });
      expect(again.projects).toEqual(first.projects);
      expect(again.updates).toEqual(first.updates);
    }
  });

  test('the second quarter adds 35, records 19 moves to construction and keeps every point', () => {
    const [before, , { report, updates, projects }] = quarters;
    expect(report).toMatchObject({ projects: { created: 35 }, rejected: [] });
    expect(projects).toHaveLength(998 + 35);
    expect(
      updates.filter(({ summary }) => /^Stage .* to Construction$/.test(summary)),
    ).toHaveLength(19);
    const now = new Map(projects.map((project) => [project.id, project]));
    for (const { id, lat, lon, precision } of before.projects) {
      if (precision === 'exact') expect(now.get(id)).toMatchObject({ lat, lon, precision });
      if (precision !== null) expect(now.get(id).lat).not.toBeNull();
    }
  });

  test('the follower of a project that starts is told once', async () => {
    await notify(server);
    expect(await notificationsOf(follower)).toMatchObject([
      { body: expect.stringMatching(/to Construction$/), data: { targetId: started } },
    ]);
    const { source } = await follower.call(catalogueRoutes.project, { params: { id: started } });
    expect(source.name).toBe('BC Major Projects Inventory');
  });
});

test('every Ontario row is loaded or reported', async () => {
  const report = await load('ontario-builds-2021.csv', 'ontario-builds');
  expect(repeats(report)).toHaveLength(1);
  expect(report.projects.created + report.rejected.length).toBe(4290 - 1);
  expect(report.rejected.length).toBeLessThan(20);
  expect(report.rejected.filter(({ message }) => !message.includes('same id or key'))).toEqual([]);
  const projects = await projectsOf('on');
  expect(projects.filter(({ valueMin }) => valueMin === 0)).toEqual([]);
  expect(projects.filter(({ lat }) => lat !== null).length).toBeGreaterThan(4200);
});

test('every New York row is loaded or reported, and none is sent to a wrong point', async () => {
  const report = await load('nyc-school-construction-2026.csv', 'nyc-school-construction');
  expect(report.projects.created).toBe(1103);
  expect(report.rejected.length + repeats(report).length).toBe(2);
  const places = (await projectsOf('nyc')).map(({ town, precision }) => `${town} ${precision}`);
  expect(new Set(places).size).toBe(5);
  expect(places.every((place) => place.endsWith(' town'))).toBe(true);
});

test('all 49 Dallas projects lie near downtown, and Entos Design is one firm with six', async () => {
  const report = await load('texas-dallas-2026-07.csv', 'texas-tdlr');
  expect(report).toMatchObject({ projects: { created: 49 }, rejected: [] });
  const downtown = { lat: 32.7767, lon: -96.797 };
  const near = (await projectsOf('tx')).filter(
    (project) => project.lat !== null && distanceMeters(project, downtown) <= 25 * MILE,
  );
  expect(near).toHaveLength(49);

  const entos = await server.db
    .selectFrom('companies')
    .select('id')
    .where('name', 'ilike', '%entos%')
    .execute();
  expect(entos).toHaveLength(1);
  const user = await server.signUp();
  expect(await user.call(catalogueRoutes.company, { params: entos[0] })).toMatchObject({
    type: 'architect',
    town: 'Dallas',
    phone: expect.any(String),
    activeProjectCount: 6,
  });
});
