import fc from 'fast-check';
import { stage } from '../catalogue/vocabulary';
import { searchDefinition, searchFingerprint } from './definition';

const base = { kind: 'project', query: 'fire station', filters: {}, near: null };
const fingerprint = (fields) => searchFingerprint({ ...base, ...fields });

test('case, spacing, sort, empty lists and the order of values make no difference', () => {
  const stages = fc.shuffledSubarray(stage.options, { minLength: 1 });
  fc.assert(
    fc.property(stages, (chosen) => {
      expect(
        fingerprint({
          query: '  FIRE \t Station ',
          sort: 'value',
          filters: { region: [], bidFrom: '2027-01-01', stage: chosen.toReversed() },
        }),
      ).toBe(fingerprint({ filters: { stage: chosen, bidFrom: '2027-01-01' } }));
    }),
  );
});

test('kind, words, place and filters each make a different search', () => {
  const variants = [
    {},
    { kind: 'company' },
    { query: 'fire' },
    { near: 'me' },
    { near: { name: 'A', lat: 1, lon: 2 } },
    { near: { name: 'A', lat: 2, lon: 1 } },
    { filters: { stage: ['bidding'] } },
    { filters: { value: { currency: 'USD', min: 5 } } },
    { filters: { value: { currency: 'USD', max: 5 } } },
  ];
  expect(new Set(variants.map(fingerprint)).size).toBe(variants.length);
});

test('a position with no name cannot be stored', () => {
  const position = { lat: 1, lon: 2 };
  expect(searchDefinition.safeParse({ ...base, near: position }).success).toBe(false);
  expect(searchDefinition.safeParse({ ...base, filters: { near: position } }).success).toBe(false);
});

test('a region is put in capitals, and refused if it would then not parse again', () => {
  const search = (region) => ({ kind: 'project', query: '', filters: { region }, near: null });
  expect(searchDefinition.parse(search(['tx']))).toEqual(search(['TX']));
  expect(searchDefinition.safeParse(search(['ßß'])).success).toBe(false);
});
