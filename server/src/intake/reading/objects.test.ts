import { expect, test } from 'vitest';
import { read } from './testing/lists';

const lines = (records) => records.map((record) => JSON.stringify(record)).join('\n');
const bothFormats = [
  ['json', JSON.stringify],
  ['jsonl', lines],
];

function mapped(format, project = '', others = '') {
  const yaml = `project: { id: No, title: No, stage: { constant: design }, ${project} }\n${others}`;
  return { format, mapping: { name: 'town', yaml } };
}

test("a publisher's features are read by paths", async () => {
  const yaml = `
records: result.features
project:
  id: properties._id
  title: properties.name
  stage: { constant: design }
  value: properties.Est. cost
  bidDate: properties.bids
  lon: geometry.coordinates.0
  lat: geometry.coordinates.1
firms:
  - { role: bidder, name: properties.bidders.name }
  - { role: architect, name: properties.designers }`;
  const properties = {
    _id: 7,
    ID: 'another',
    NAME: 'Gym',
    'Est. Cost': '1250000',
    bids: Date.UTC(2027, 2, 23, 6),
    bidders: [{ name: 'Lee' }, { name: 'Kim' }],
    designers: ['Roy', 'Day'],
  };
  const features = [
    { properties, geometry: { coordinates: [-96.8, 32.78] } },
    { properties: { _id: 8, name: 'Pool', bidders: [] }, geometry: null },
  ];
  const request = { format: 'json', mapping: { name: 'town', yaml } };
  const file = JSON.stringify({ ok: true, result: { fields: [{ name: 'NAME' }], features } });
  expect(await read(file, request)).toMatchObject({
    projects: [
      {
        id: 'town-7',
        title: 'Gym',
        valueMax: 1_250_000,
        bidDate: '2027-03-23',
        lat: 32.78,
        lon: -96.8,
      },
      { id: 'town-8', title: 'Pool', valueMax: null, lat: null },
    ],
    firms: ['Lee', 'Kim', 'Roy', 'Day'].map((name) => ({ name })),
    rejected: [],
  });
  await expect(read(JSON.stringify({ features }), request)).rejects.toThrow(
    'no records at "result.features"',
  );
});

test.each(bothFormats)('in %s, a column that no record has is refused', async (format, write) => {
  const file = write([{ No: 1 }, { No: 2, Cost: 5 }]);
  await expect(read(file, mapped(format, 'value: Costs'))).rejects.toThrow('No record has "Costs"');
  const { projects } = await read(file, mapped(format, 'value: Cost'));
  expect(projects).toMatchObject([{ valueMin: null }, { valueMin: 5 }]);
});

test('an object is never stored as text', async () => {
  const file = lines([{ No: 1, Site: { street: '1 Oak St' } }]);
  expect((await read(file, mapped('jsonl', 'address: Site'))).rejected).toMatchObject([
    { column: 'Site', message: expect.stringContaining('"Site.street"') },
  ]);
});

test("a line's points are not taken for one point", async () => {
  const file = lines([
    {
      No: 1,
      at: [
        [-74, 40.7],
        [-73.9, 40.8],
      ],
    },
  ]);
  expect(await read(file, mapped('jsonl', 'lon: at.0, lat: at.1'))).toMatchObject({
    projects: [],
    rejected: [{ message: expect.stringContaining('Name a part') }],
  });
  const { projects } = await read(file, mapped('jsonl', 'lon: at.0.0, lat: at.0.1'));
  expect(projects).toMatchObject([{ lat: 40.7, lon: -74 }]);
});

test.each(bothFormats)('in %s, a key that is no field is named once', async (format, write) => {
  const project = { title: 'Gym', stage: 'design', updatedAt: '2027-01-01T00:00:00Z' };
  const misspelt = { ...project, bid_date: '2027-03-23' };
  const file = write([project, misspelt, misspelt].map((one, id) => ({ ...one, id: `${id}` })));
  expect((await read(file, { format })).warnings).toEqual([
    { table: 'projects', row: 2, message: 'These fields were ignored: "bid_date"' },
  ]);
});
