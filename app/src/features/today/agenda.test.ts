import { byDay, dayTitle, dueSoon, headlines } from './agenda';

const followed = (id, bidDate, fields = {}) => ({
  target: { kind: 'project', id, stage: 'bidding', bidDate, bidTime: null, ...fields },
});
const update = (id, targetId, day, fields = {}) => ({
  id,
  targetType: 'project',
  targetId,
  kind: 'new_bidder',
  createdAt: new Date(`2027-03-${day}T23:59`).toISOString(),
  ...fields,
});
const ids = (items) => items.map(({ id }) => id);

test('due soon runs from today to the fourteenth day, soonest first', () => {
  const follows = [
    followed('last', '2027-03-15'),
    followed('too late', '2027-03-16'),
    followed('past', '2027-02-28'),
    followed('undated', null),
    followed('cancelled', '2027-03-02', { stage: 'cancelled' }),
    followed('today', '2027-03-01'),
    followed('this morning', '2027-03-01', { bidTime: '09:00' }),
    { target: { kind: 'company', id: 'firm' } },
  ];
  expect(ids(dueSoon(follows, '2027-03-01'))).toEqual(['this morning', 'today', 'last']);
});

test('requests that close soon count before the bid, while the team has one to make', () => {
  const closing = (closesOn, standing, isClosed = false) => ({
    standing: { closesOn, isClosed, ours: { standing } },
  });
  const follows = [
    followed('bids', '2027-03-05'),
    followed('has closed', '2027-03-08', closing('2027-02-26', 'not_named')),
    followed('closes', '2027-03-17', closing('2027-03-03', 'not_named')),
    followed('already listed', '2027-03-17', closing('2027-03-03', 'listed')),
    followed('no substitutions', '2027-03-17', closing('2027-03-03', 'not_named', true)),
    followed('closes after its bid', '2027-03-10', closing('2027-04-01', 'not_named')),
  ];
  expect(ids(dueSoon(follows, '2027-03-01'))).toEqual([
    'closes',
    'bids',
    'has closed',
    'closes after its bid',
  ]);
});

test("a target's updates gather within a local day, apart from a company with the same id", () => {
  const days = byDay([
    update(5, 'a', '02'),
    update(4, 'b', '02'),
    update(3, 'a', '02', { targetType: 'company' }),
    update(2, 'a', '02'),
    update(1, 'a', '01'),
  ]);
  expect(days.map(({ date, stories }) => [date, stories.map(ids)])).toEqual([
    ['2027-03-02', [[5, 2], [4], [3]]],
    ['2027-03-01', [[1]]],
  ]);
});

test('a run of bidders does not hide a moved bid date', () => {
  const bidders = [5, 4, 3, 2].map((id) => update(id, 'a', '02'));
  const moved = update(1, 'a', '02', { kind: 'bid_date_change' });
  expect(ids(headlines([...bidders, moved]))).toEqual([5, 4, 1]);
});

test('a run of documents does not hide the one that concerns our brands', () => {
  const story = [
    'New document: Sheet 3',
    'Revised document: Sheet 2',
    'New document: Sheet 1',
    'Addendum 1 rejects Alder',
  ].map((summary) =>
    update(summary, 'a', '02', { kind: 'new_document', isBrandNews: summary.includes('Alder') }),
  );
  expect(ids(headlines(story))).toEqual([
    'Addendum 1 rejects Alder',
    'New document: Sheet 3',
    'Revised document: Sheet 2',
  ]);
});

test.each([
  ['2027-01-04', 'Today'],
  ['2027-01-03', 'Yesterday'],
  ['2027-01-02', 'Saturday 2 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('on 4 January 2027, %s is headed %s', (date, title) => {
  expect(dayTitle(date, '2027-01-04')).toBe(title);
});
