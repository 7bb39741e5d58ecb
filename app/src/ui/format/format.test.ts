import { plural } from './count';
import { joinFacts } from './line';
import { describeDistance, formatAddress, formatDistance, formatTown } from './place';
import { formatRelativeDay, timeToBid } from './time';

test.each([
  ['2027-03-10', 'Bids today', true],
  ['2027-03-11', 'Bids tomorrow', true],
  ['2027-03-16', 'Bids in 6 days', true],
  ['2027-03-18', 'Bids in 8 days', false],
  ['2027-06-01', 'Bids 1 Jun', false],
  ['2028-01-05', 'Bids 5 Jan 2028', false],
  ['2027-03-09', 'Bids closed 9 Mar', false],
])('on 10 March 2027 a bid date of %s reads "%s"', (bidDate, text, isUrgent) => {
  expect(timeToBid(bidDate, '2027-03-10')).toMatchObject({ text, isUrgent });
});

test('recent days are counted back, and older ones are dated', () => {
  const days = ['2027-03-09', '2027-03-01', '2026-12-25'];
  expect(days.map((day) => formatRelativeDay(day, '2027-03-10'))).toEqual([
    'yesterday',
    '9 days ago',
    '25 Dec 2026',
  ]);
});

test("distances are in the user's units, with a decimal only when short", () => {
  expect(formatDistance(5150, 'mi')).toBe('3.2 mi');
  expect(formatDistance(16_093.44, 'mi')).toBe('10 mi');
  expect(formatDistance(1_234_567, 'km')).toBe('1,235 km');
});

test('a distance claims no more precision than its position has', () => {
  expect(describeDistance(0, 'exact', 'mi')).toBe('0 mi');
  expect(describeDistance(5150, 'exact', 'mi')).toBe('3.2 mi');
  expect(describeDistance(0, 'town', 'mi')).toBe('In the area');
  expect(describeDistance(700, 'postal', 'mi')).toBe('In the area');
  expect(describeDistance(5150, 'town', 'km')).toBe('About 5 km');
});

test('counts agree with their noun', () => {
  expect(plural(1, 'page')).toBe('1 page');
  expect(plural(1400, 'company', 'companies')).toBe('1,400 companies');
});

test('missing parts leave no stray separators', () => {
  expect(joinFacts(null, 'School', '', formatTown({ town: null, region: 'AK' }))).toBe(
    'School · AK',
  );
});

test.each([
  ['', 'Dallas, TX'],
  ['100 Dallas Pkwy', '100 Dallas Pkwy, Dallas, TX'],
  ['Dallas Pkwy at Elm St', 'Dallas Pkwy at Elm St, Dallas, TX'],
  ['Gate 4, Dallas Fairgrounds', 'Gate 4, Dallas Fairgrounds, Dallas, TX'],
  ['100 Main St, Dallas 75201', '100 Main St, Dallas 75201'],
  ['100 Main St, Dallas', '100 Main St, Dallas'],
  ['100 Main St Dallas TX 75201', '100 Main St Dallas TX 75201'],
])('the address "%s" names its town once', (address, shown) => {
  expect(formatAddress({ address, town: 'Dallas', region: 'TX' })).toBe(shown);
});
