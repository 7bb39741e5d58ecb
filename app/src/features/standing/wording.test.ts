import { listings } from './makers';
import { namedFor } from './purpose';
import { arithmetic, history, keyWords, statusOf } from './requests';
import { headline, isWorthAsking, verdictsOf } from './verdict';

const rule = (fields = {}) => ({
  anchor: 'before_bid',
  days: 14,
  unit: 'calendar',
  closesOn: '2031-03-11',
  closedBeforeMove: null,
  ...fields,
});

test.each([
  ['2031-02-20', 'Requests close in 19 days', 'ink'],
  ['2031-03-05', 'Requests close in 6 days', 'warning'],
  ['2031-03-11', 'Requests close today', 'warning'],
  ['2031-03-12', 'Requests closed 11 Mar', 'quietInk'],
])('on %s, a closing day of 11 March reads "%s"', (today, text, color) => {
  expect(statusOf(rule(), today)).toEqual({ text, color });
});

test('requests that had closed before the bid moved only may have reopened', () => {
  const moved = rule({ closedBeforeMove: { closesOn: '2031-02-18', bidDate: '2031-03-04' } });
  const dates = 'Had closed on 18 Feb, before the bid moved from 4 Mar to 25 Mar.';
  expect(statusOf(moved, '2031-03-01').text).toBe('Requests may have reopened');
  expect(history(moved, '2031-03-25', '2031-03-01')).toBe(
    `${dates} Only the architect can confirm that requests have reopened.`,
  );
  expect(statusOf(moved, '2031-03-12').text).toBe('Requests closed 11 Mar');
  expect(history(moved, '2031-03-25', '2031-03-12')).toBe(dates);
});

test('a rule that counts from an unknown day is given no date', () => {
  const afterAward = rule({ anchor: 'after_award', days: 30, closesOn: null });
  expect(statusOf(afterAward, '2031-03-01').text).toBe('Requests close 30 days after the award');
  expect(arithmetic(rule({ closesOn: null }), null)).toBe(
    '14 days before the bid, which has no date yet',
  );
});

test('working days are counted without holidays, and say so', () => {
  expect(arithmetic(rule({ days: 10, unit: 'working' }), '2031-03-25')).toBe(
    '10 working days before the bid on 25 Mar, not allowing for holidays',
  );
});

test('the words around the count of days are the ones marked on the page', () => {
  const quote = 'Ask in writing ten (10) days before bids are opened.';
  expect(keyWords(rule({ quote }))).toBe('ten (10) days before bids are');
});

test.each([
  [['TPO MEMBRANE'], 'for TPO membrane'],
  [['Foam (XPS) Board:', 'Trim -', 'TRIM'], 'for foam (XPS) board, trim'],
  [['3.1 Bidder Question'], 'for Fans'],
  [['SECTION 23 34 00'], 'for Fans'],
  [['Trim', null], undefined],
])('a maker under %j is named %s', (articles, purpose) => {
  expect(namedFor(articles.map((article) => ({ article, product: 'Fans' })))).toBe(purpose);
});

test('an approval under no heading is for the product that was put forward', () => {
  expect(namedFor([{ article: null, product: 'Fans', standing: 'approved' }])).toBe('for Fans');
});

test.each([
  ['not_named', 'allowed', '2031-03-11', true],
  ['rejected', 'unstated', null, true],
  ['not_named', 'allowed', '2031-03-10', false],
  ['not_named', 'closed', '2031-03-11', false],
  ['listed', 'allowed', '2031-03-11', false],
  ['unknown', 'allowed', '2031-03-11', false],
])(
  '%s, with substitutions %s until %s, is worth asking about on 11 March: %s',
  (standing, substitutions, closesOn, isWorth) => {
    const verdict = {
      section: { substitutions },
      items: [{ relation: 'ours', standing }],
      closings: closesOn ? [rule({ closesOn })] : [],
    };
    expect(isWorthAsking(verdict, '2031-03-11')).toBe(isWorth);
  },
);

test('the list of sections narrows by number, title or maker', () => {
  const maker = (printed, standing = 'listed') => ({ printed, standing });
  const sections = [
    {
      number: '075400',
      title: 'ROOFING',
      manufacturers: [maker('Alder'), maker('Birch', 'basis_of_design'), maker('ALDER')],
    },
    { number: '099100', title: 'PAINTING', manufacturers: [maker('Alder'), maker('Cedar')] },
  ];
  const names = (filter) =>
    listings(sections, filter).map(({ makers }) => makers.map(([{ printed }]) => printed));
  expect(names('07 5')).toEqual([['Birch', 'Alder']]);
  expect(names('pain')).toEqual([['Alder', 'Cedar']]);
  expect(names('ald')).toEqual([['Alder'], ['Alder']]);
});

describe('makers that the team has not listed', () => {
  const named = (printed, standing) => ({ printed, standing });
  const item = (brand, relation, standing, ...evidence) => ({
    brand,
    relation,
    standing,
    section: '075400',
    evidence,
  });
  const manufacturers = [
    named('Tamarack', 'listed'),
    named('Ridgeway', 'basis_of_design'),
    named('Ridgeway Inc.', 'listed'),
    named('Spurned', 'listed'),
    named('Spurned', 'rejected'),
  ];
  function read(...items) {
    const sections = [{ number: '075400', manufacturers, closings: [] }];
    const [verdict] = verdictsOf({ items, sections });
    return {
      others: verdict.others.map(([{ printed }]) => printed),
      headline: headline(verdict, '2031-03-01').map(({ text }) => text),
    };
  }

  test('are said to be there instead, each once and without the rejected', () => {
    expect(read(item('Corvane', 'ours', 'not_named'))).toEqual({
      others: ['Ridgeway', 'Tamarack'],
      headline: ['Ridgeway is basis of design.', 'You are not named.'],
    });
  });

  test('stay out of the headline of a team that is specified', () => {
    expect(read(item('TB', 'ours', 'listed', manufacturers[0]))).toEqual({
      others: ['Ridgeway'],
      headline: ['TB is listed.'],
    });
  });
});
