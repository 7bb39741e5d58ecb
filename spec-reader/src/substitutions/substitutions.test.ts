import { read, readProducts } from '../testing/typeset';

describe('deadlines', () => {
  const deadlines = async (text) => (await readProducts(text, 'PROCEDURES')).deadlines;

  test.each([
    [
      'Submit substitution requests at least ten (10) days before bids are due.',
      10,
      'calendar',
      'before_bid',
    ],
    [
      'Requests for prior approval are due 5 working days prior to the Bid Date.',
      5,
      'working',
      'before_bid',
    ],
    [
      'Ask for approval of other products two weeks before the opening of proposals.',
      14,
      'calendar',
      'before_bid',
    ],
    [
      'Substitutions must reach us 72 hours in advance of tender closing.',
      3,
      'calendar',
      'before_bid',
    ],
    [
      'Questions and substitution requests close 7 business days before bid.',
      7,
      'working',
      'before_bid',
    ],
    [
      'Architect will consider substitutions within twenty-one days after award of Contract.',
      21,
      'calendar',
      'after_award',
    ],
    [
      'Substitutions are considered if received within 60 days after the Notice to Proceed.',
      60,
      'calendar',
      'after_start',
    ],
    [
      'Request substitutions 15 days before the product must be ordered.',
      15,
      'calendar',
      'before_work',
    ],
  ])('%j', async (text, days, unit, anchor) => {
    expect(await deadlines(`A. ${text}`)).toEqual([
      { page: 1, section: '084413', days, unit, anchor, date: null, quote: text },
    ]);
  });

  test.each([
    ['one hundred twenty (120) days after award', { days: 120 }],
    ['ten days (10) before the bid date', { days: 10 }],
    ['by the fifth day before bids are opened', { days: 5 }],
    ['10 days minimum prior to bid', { days: 10 }],
    [
      '9 days before the date and time that the Invitation sets for the opening of bids',
      { days: 9 },
    ],
    ['by March 3, 2027 and questions by March 5, 2027', { date: '2027-03-03' }],
    ['two working weeks before bid', { days: 10, unit: 'working' }],
    ['16 business hours before bid', { days: 2, unit: 'working' }],
    ['10 days before bid, excluding weekends and holidays', { days: 10, unit: 'working' }],
    [
      '72 hours, excluding Saturdays, Sundays and holidays, before bid',
      { days: 3, unit: 'working' },
    ],
    ['no earlier than 30 days before bid and no later than 10 days before bid', { days: 10 }],
    ['by a deadline that moves from March 3, 2027 to March 10, 2027', { date: '2027-03-10' }],
  ])('requests that are due %s', async (when, rule) => {
    expect(await deadlines(`A. Submit substitution requests ${when}.`)).toMatchObject([rule]);
  });

  test('a deadline may be a date', async () => {
    expect(
      await deadlines('A. Substitution requests are due by 2:00 PM on March 4th, 2027.'),
    ).toMatchObject([{ anchor: 'fixed', date: '2027-03-04', days: null }]);
  });

  test('a heading may say what the requests are for', async () => {
    expect(
      await deadlines('A. Substitutions:\n   1. Submit each request 9 days before the bid date.'),
    ).toMatchObject([{ days: 9 }]);
  });

  test('a notice on a cover is read across its short rows', async () => {
    const cover =
      'PROJECT MANUAL\n\nSEND SUBSTITUTION REQUESTS\nNO LATER THAN 12 DAYS\nBEFORE THE BID DATE.';
    expect((await read(cover)).deadlines).toMatchObject([
      { section: null, days: 12, anchor: 'before_bid' },
    ]);
  });

  test.each([
    'A. Installer shall be pre-approved by the maker 10 days before bid.',
    'A. Submit questions 7 days before the bid date.',
    'A. Approved substitutions will be posted 3 days before the bid.',
    'A. Ask to substitute securities for retention within 10 days after award.',
    'A. Prior Approval:\n   1. Submit shop drawings within 30 days after award.',
    'A. Substitutions:\n   1. Submit questions 7 days before the bid date.',
    'A. Approved substitutions go in an addendum issued 4 days before bids are due.',
    'A. Architect will notify Contractor of a substitution decision within 15 days of receipt.',
    'A. Submit the list of products within 15 days after the Notice to Proceed.',
  ])('%j is no deadline for substitutions', async (text) => {
    expect(await deadlines(text)).toEqual([]);
  });
});

test.each([
  ['A. Substitutions: See Section 01 6000 - Product Requirements.', 'allowed'],
  ['A. Provide Zorvex 12 or approved equal.', 'allowed'],
  [
    'A. No substitution will be considered unless requested in writing.\nB. Zorvex or equal.',
    'allowed',
  ],
  ['A. Locks: Zorvex (no substitution).\nB. Hinges: Tollan or equal.', 'allowed'],
  ['A. Substitutions: Not permitted.\nB. Screws: Tollan or equal.', 'closed'],
  ['A. Locks: Zorvex, no substitutions.', 'closed'],
  ['A. Names set the quality, unless otherwise noted as "No Substitution".', 'unstated'],
  ['A. The words “no substitutions” restrict a product to its maker.', 'unstated'],
  ['A. Unless noted otherwise, provide Zorvex, no substitutions.', 'closed'],
  ['A. Products of alternate manufacturers will be considered.', 'allowed'],
  ['A. No other manufacturers will be considered. Zorvex is the sole source.', 'closed'],
  ['A. No substitutions will be allowed.', 'closed'],
  ['A. Provide Zorvex. No substitution requests shall be accepted.', 'closed'],
  ['A. Requests for substitution will not be considered.', 'closed'],
  ['A. Substitution Requests: Not permitted.', 'closed'],
  ['A. Comparable products are not acceptable.', 'closed'],
  ['A. Incomplete substitution requests will not be considered.', 'allowed'],
  ['A. No substitutions will be considered after the bid date.', 'allowed'],
  ['A. Substitutions: No later than 10 days before bid.', 'unstated'],
  ['A. Thickness: Greater than or equal to 2 inches.', 'unstated'],
])('a section that says %j is %s', async (text, policy) => {
  expect((await readProducts(text)).sections[0].substitutions).toBe(policy);
});

test.each([
  ['Bid Date:      Friday, 03/12/2027', ['2027-03-12']],
  [
    'Sealed bids will be received at Town Hall until 2 PM on the 12th day of March, 2027.',
    ['2027-03-12'],
  ],
  ['The bid opening is moved from March 12, 2027 to Mar. 19, 2027.', ['2027-03-19']],
  ['Bids are due March 12, 2027, and work starts on May 3, 2027.', ['2027-03-12']],
  ['Bid Date: March 12, 2027\n\nBids are due March 12, 2026.', ['2027-03-12']],
  ['The bid date of March 12, 2027 is postponed until 2pm on March 19, 2027.', ['2027-03-19']],
  ['The bid date was March 12, 2027 and is now Friday, March 19, 2027.', ['2027-03-19']],
  ['Bids are due March 12, 2027 and the work is to start May 3, 2027.', ['2027-03-12']],
  ['Bids are due March 12, 2027, prior to the meeting on April 4, 2027.', ['2027-03-12']],
  ['Pre-bid date: March 1, 2027', []],
  ['The bid date is unchanged. Questions close on March 5, 2027.', []],
  ['Bid Date: February 30, 2027', []],
])('%j gives the bid dates %j', async (text, dates) => {
  expect((await read(text)).bidDates.map(({ date }) => date)).toEqual(dates);
});
