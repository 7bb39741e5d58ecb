import { randomUUID } from 'node:crypto';
import { brandRoutes } from '@leads/contract/brands/routes';
import { catalogueRoutes } from '@leads/contract/catalogue/routes';
import { offlineRoutes } from '@leads/contract/offline/routes';
import { specShareRoutes } from '@leads/contract/spec-share/routes';
import { standingRoutes } from '@leads/contract/standing/routes';
import { expect, test } from 'vitest';
import { follow } from '../testing/activity';
import {
  insertCompanies,
  insertContacts,
  insertParticipations,
  insertProjects,
} from '../testing/rows';
import { useServer } from '../testing/server';

const server = useServer();

async function followedPair() {
  const user = await server.signUp();
  const [project] = await insertProjects(server, {});
  const [company] = await insertCompanies(server, {});
  const contact = { id: randomUUID(), companyId: company.id, name: 'Ada Okafor', title: '' };
  await insertContacts(server, contact);
  await insertParticipations(server, {
    projectId: project.id,
    companyId: company.id,
    role: 'architect',
    contactId: contact.id,
  });
  const targets = [
    { targetType: 'project', targetId: project.id },
    { targetType: 'company', targetId: company.id },
  ];
  for (const target of targets) await follow(user, target);
  return { user, project, company, contact, targets };
}

test('a bundle holds what the screens would fetch, and an unknown target is left out', async () => {
  const { user, project, company, targets } = await followedPair();
  const body = { targets: [{ targetType: 'project', targetId: 'withdrawn' }, ...targets] };
  const ask = (route, { id }) => user.call(route, { params: { id } });

  expect(await user.call(offlineRoutes.bundles, { body })).toMatchObject({
    projects: [
      {
        project: await ask(catalogueRoutes.project, project),
        standing: await ask(standingRoutes.ofProject, project),
      },
    ],
    companies: [
      {
        company: await ask(catalogueRoutes.company, company),
        share: await ask(specShareRoutes.ofFirm, company),
      },
    ],
  });
});

test('a version changes with what its bundle shows, and with nothing else', async () => {
  const { user, project, company, contact } = await followedPair();
  const versions = async () => (await user.call(offlineRoutes.versions)).items;
  async function changedBy(change) {
    const before = await versions();
    await change();
    const changed = (await versions()).filter(({ version }, at) => version !== before[at].version);
    return changed.map(({ targetType }) => targetType).sort();
  }
  const set =
    (table, { id }, fields) =>
    () =>
      server.db.updateTable(table).set(fields).where('id', '=', id).execute();

  expect(await changedBy(followedPair)).toEqual([]);
  expect(await changedBy(set('contacts', contact, { phone: '555-0101' }))).toEqual([
    'company',
    'project',
  ]);
  expect(await changedBy(set('projects', project, { stage: 'cancelled' }))).toEqual([
    'company',
    'project',
  ]);
  expect(await changedBy(set('companies', company, { website: 'example.com' }))).toEqual([
    'company',
  ]);
  const brand = { name: 'Kawneer', relation: 'ours' };
  expect(await changedBy(() => user.call(brandRoutes.add, { body: brand }))).toEqual([
    'company',
    'project',
  ]);
});
