import { byDivision, narrowOutline } from './outline';

const sections = [
  { number: '075500', title: 'MEMBRANE ROOFING', manufacturers: ['Northlake Roof Systems'] },
  { number: '079513.13', title: 'JOINT COVERS', manufacturers: [] },
  { number: '087100', title: 'DOOR HARDWARE', manufacturers: ['Häwel'] },
];

test.each([
  ['', ['075500', '079513.13', '087100']],
  ['07', ['075500', '079513.13']],
  ['07 95 13.1', ['079513.13']],
  ['roof membrane', ['075500']],
  ['hawel', ['087100']],
  ['glazing', []],
])('%j narrows the outline to %j', (typed, numbers) => {
  expect(narrowOutline(sections, typed).map(({ number }) => number)).toEqual(numbers);
});

test('sections are grouped by division', () => {
  expect(byDivision(sections)).toEqual([
    { number: '07', sections: sections.slice(0, 2) },
    { number: '08', sections: sections.slice(2) },
  ]);
});
