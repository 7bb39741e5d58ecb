import { parseAmount } from './amount';
import { readDraft, toDraft } from './filter-draft';
import { summariseFilters } from './filter-summary';
import { parseParams } from './search-params';

const state = parseParams({
  stage: 'bidding,on_hold',
  region: 'BC',
  currency: 'CAD',
  min: '4200000',
  unvalued: 'yes',
  bidTo: '2099-03-23',
  updated: '7',
  place: 'Victoria, BC',
  near: '48.43,-123.37',
  radius: '25000',
});
const blank = { ...toDraft({ filters: {} }), currency: 'USD', radiusMeters: 5000 };

test.each([
  ['4.2m', 4_200_000],
  ['500 K', 500_000],
  ['$1,500,000', 1_500_000],
  ['0', 0],
  [' ', undefined],
  ['1,5M', NaN],
  ['-5', NaN],
  ['lots', NaN],
])('"%s" is read as the amount %s', (text, amount) => {
  expect(parseAmount(text)).toBe(amount);
});

test('each active filter is put into words', () => {
  expect(summariseFilters(state, 'km').map(({ label }) => label)).toEqual([
    'Within 25 km of Victoria, BC',
    'Bidding',
    'On hold',
    'British Columbia',
    'C$4.2M+ or no value',
    'Bids by 23 Mar 2099',
    'Updated within 7 days',
  ]);
});

test('removing a filter leaves every other', () => {
  const summaries = summariseFilters(state, 'km');
  for (const { label, without } of summaries) {
    expect(summariseFilters(without, 'km').map((other) => other.label)).toEqual(
      summaries.map((other) => other.label).filter((other) => other !== label),
    );
  }
});

test('an untouched draft gives back the same filters', () => {
  expect(readDraft(toDraft(state), state.filters.near).filters).toEqual(state.filters);
});

test.each([
  [{ max: 'lots' }, { max: 'Enter an amount such as 500K or 4.2M' }],
  [{ min: '5M', max: '1M' }, { min: 'The minimum is above the maximum' }],
  [
    { bidFrom: '2027-03-02', bidTo: '2027-03-01' },
    { bidTo: 'The last bid date is before the first' },
  ],
])('the draft %j is refused with the reason beside its field', (typed, errors) => {
  expect(readDraft({ ...blank, ...typed }, undefined)).toEqual({ filters: undefined, errors });
});
