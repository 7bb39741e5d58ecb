import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inferTitle, inferType } from './file-names';

test.each([
  ['addendum_1.pdf', 'addendum', 'Addendum 1'],
  ['Gym ADD#2 drawings.PDF', 'addendum', 'Gym ADD#2 Drawings'],
  ['project_manual.pdf', 'specification', 'Project Manual'],
  ['ProjectManual.pdf', 'specification', 'Project Manual'],
  ['tech-specs-vol-2.pdf', 'specification', 'Tech Specs Vol 2'],
  ['087100_door_hardware.pdf', 'specification', '087100 Door Hardware'],
  ['01 74 19 waste plan.pdf', 'specification', '01 74 19 Waste Plan'],
  ['div23_HVAC_and_controls.pdf', 'specification', 'Div23 HVAC and Controls'],
  ['drawings.pdf', 'plan', 'Drawings'],
  ['270112 Drawings.pdf', 'plan', '270112 Drawings'],
  ['A-101.pdf', 'plan', 'A-101'],
  ['a4.20_wall_details.pdf', 'plan', 'A4.20 Wall Details'],
  ['Addenda/3.pdf', 'addendum', 'Addendum 3'],
  ['Gym%20Plans%20%26%20Details.pdf', 'plan', 'Gym Plans & Details'],
  ['100%CD Drawings.pdf', 'plan', '100%CD Drawings'],
  ['plan_holders.pdf', 'other', 'Plan Holders'],
  ['2027-01-12 special inspections.pdf', 'other', '2027-01-12 Special Inspections'],
])('%s is of type %s, titled %j', (name, type, title) => {
  expect([inferType(name), inferTitle(name)]).toEqual([type, title]);
});

test('any file name gives a printable title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (name) => {
      expect(inferTitle(`${name}.pdf`)).toMatch(/^[^\s\p{C}]+( [^\s\p{C}]+)*$/u);
    }),
  );
});
