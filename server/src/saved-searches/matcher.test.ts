import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { savedSearchRoutes } from '@leads/contract/saved-searches/routes';
import { searchRoutes } from '@leads/contract/search/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { notificationsOf, notify } from '../testing/activity';
import { useServer } from '../testing/server';

const server = useServer();

const towns = [
  { name: 'Dallas, TX', lat: 32.78, lon: -96.8 },
  { name: 'Plano, TX', lat: 33.02, lon: -96.7 },
  { name: 'Tulsa, OK', lat: 36.15, lon: -95.99 },
];
const stage = fc.constantFrom('design', 'bidding', 'awarded');
const buildingType = fc.constantFrom('School', 'Hospital');
const word = fc.constantFrom('roof', 'glazing', 'boiler');
const project = fc.record({
  title: word,
  stage,
  buildingType: fc.option(buildingType),
  address: fc.constantFrom(...towns.map(({ name }) => name)),
});
const someOf = (value) => fc.array(value, { maxLength: 2 });
const definition = fc.record({
  kind: fc.constant('project'),
  query: fc.oneof(fc.constantFrom('', '-roof'), word),
  near: fc.constantFrom(...towns),
  filters: fc.record(
    {
      stage: someOf(stage),
      buildingType: someOf(buildingType),
      region: someOf(fc.constantFrom('TX', 'OK', 'WA')),
      radiusMeters: fc.constantFrom(15_000, 50_000),
      value: fc.constant({ currency: 'USD', min: 1, max: 2, includeUnknown: true }),
      updatedWithinDays: fc.constant(30),
    },
    { requiredKeys: [] },
  ),
});

async function load(count, seed) {
  const projects = fc
    .sample(project, { numRuns: count, seed })
    .map((fields, index) => ({ id: `p${index}`, ...fields }));
  const file = join(server.context.settings.dataDir, 'projects.json');
  await writeFile(file, JSON.stringify({ projects }));
  await server.leads(['import', file]);
  await notify(server);
}

async function idsFound({ user, search: { query, filters, near } }) {
  const body = { query, filters: { ...filters, near: { lat: near.lat, lon: near.lon } } };
  return (await user.call(searchRoutes.search, { body })).items.map(({ id }) => id);
}

test('each of many alerts counts just what its search finds for the first time', async () => {
  await load(8, 1);
  const users = [await server.signUp(), await server.signUp(), await server.signUp()];
  const alerts = [];
  for (const [index, search] of fc.sample(definition, { numRuns: 60, seed: 1 }).entries()) {
    const alert = { user: users[index % users.length], id: `a${index}`, search };
    const body = { name: alert.id, search, alertsOn: true };
    await alert.user.call(savedSearchRoutes.save, { params: { id: alert.id }, body });
    const atSaving = await idsFound(alert);
    alerts.push({ ...alert, silent: atSaving.length, seen: new Set(atSaving) });
  }

  for (const seed of [2, 3]) {
    await load(12, seed);
    for (const alert of alerts) for (const id of await idsFound(alert)) alert.seen.add(id);
  }

  for (const user of users) {
    const { saved } = await user.call(savedSearchRoutes.list);
    const own = alerts.filter((alert) => alert.user === user);
    expect(Object.fromEntries(saved.map(({ id, newCount }) => [id, newCount]))).toEqual(
      Object.fromEntries(own.map(({ id, seen, silent }) => [id, seen.size - silent])),
    );
    expect(await notificationsOf(user)).toHaveLength(2);
  }
});
