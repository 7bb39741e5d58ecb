import { catalogueRoutes as routes } from '@leads/contract/catalogue/routes';
import { beforeAll, expect, test } from 'vitest';
import {
  insertCompanies,
  insertContacts,
  insertParticipations,
  insertProjects,
} from '../testing/rows';
import { useServer } from '../testing/server';

const server = useServer();
let user;
beforeAll(async () => void (user = await server.signUp()));

const get = (route, id, query = {}) => user.call(route, { params: { id }, query });

async function firmWith(id, projects, fields = {}) {
  await insertCompanies(server, { id, ...fields });
  const rows = await insertProjects(server, ...projects);
  const part = (role) => rows.map((project) => ({ projectId: project.id, companyId: id, role }));
  await insertParticipations(server, ...part('architect'), ...part('engineer'));
}

test('a project lists its participants by role, with their contacts', async () => {
  const id = 'odd/id #1?';
  await insertProjects(server, { id, bidDate: '2027-03-23' });
  await insertCompanies(server, { id: 'builder', name: 'Builder' }, { id: 'city', name: 'City' });
  const contact = {
    id: 'desk',
    companyId: 'builder',
    name: 'Desk',
    title: '',
    phone: '555',
    email: null,
  };
  await insertContacts(server, contact);
  await insertParticipations(
    server,
    { projectId: id, companyId: 'builder', role: 'bidder', contactId: 'desk' },
    { projectId: id, companyId: 'city', role: 'owner' },
  );

  expect(await get(routes.project, id)).toMatchObject({
    bidDate: '2027-03-23',
    source: null,
    participants: [
      { role: 'owner', company: { name: 'City' }, contact: null },
      { role: 'bidder', company: { name: 'Builder' }, contact },
    ],
  });
  expect(await get(routes.contact, 'desk')).toEqual({ ...contact, companyName: 'Builder' });
});

test("strategy notes come from a firm's projects, each counted once, in its own currency", async () => {
  await firmWith('derived', [
    { buildingType: 'School', valueMin: 100, valueMax: 300 },
    { buildingType: 'School', valueMax: 600, stage: 'completed' },
    { buildingType: 'Office', valueMin: 50, currency: 'CAD', stage: 'on_hold' },
    { buildingType: 'Casino', valueMin: 9000, stage: 'cancelled' },
    {},
  ]);
  expect(await get(routes.company, 'derived')).toMatchObject({
    activeProjectCount: 3,
    pastProjectCount: 1,
    preferredBuildingTypes: { values: ['School', 'Office'], basedOnProjects: 3 },
    averageProjectValues: [
      { currency: 'CAD', amount: 50, basedOnProjects: 1 },
      { currency: 'USD', amount: 400, basedOnProjects: 2 },
    ],
  });
});

test("a firm's own record wins over its projects", async () => {
  await firmWith('given', [{ buildingType: 'School', valueMin: 1 }], {
    preferredBuildingTypes: ['Hotel'],
    avgProjectValue: 7,
    avgProjectCurrency: 'CAD',
  });
  expect(await get(routes.company, 'given')).toMatchObject({
    preferredBuildingTypes: { values: ['Hotel'], basedOnProjects: null },
    averageProjectValues: [{ currency: 'CAD', amount: 7, basedOnProjects: null }],
  });
});

test("a firm's projects come in pages, active apart from past", async () => {
  await firmWith('busy', [...Array(30).fill({}), { id: 'done', stage: 'completed' }]);
  const first = await get(routes.companyProjects, 'busy');
  const second = await get(routes.companyProjects, 'busy', { cursor: first.nextCursor });

  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(30);
  expect(second.nextCursor).toBeNull();
  const { items } = await get(routes.companyProjects, 'busy', { state: 'past' });
  expect(items.map(({ id, roles }) => [id, roles.sort()])).toEqual([
    ['done', ['architect', 'engineer']],
  ]);
});

test.each(['project', 'company', 'contact'])('an unknown %s is not found', async (kind) => {
  await expect(get(routes[kind], 'nothing')).rejects.toMatchObject({ code: 'not_found' });
});
