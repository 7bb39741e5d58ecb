import { daysAfter, daysBetween, startOf } from '@leads/contract/dates/calendar';
import { isWeekend } from 'date-fns/isWeekend';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { inBrief } from '../testing/calls';
import {
  addendum,
  brand,
  drawings,
  judge,
  manual,
  mention,
  ROOFING,
  rule,
  ruling,
  section,
} from '../testing/dossiers';
import { isReminderDue } from './reminder';
import { rowsOf } from './rows';

const listed = manual({ mentions: [mention('Veltrane', 'listed')] });
const basis = manual({ mentions: [mention('Veltrane Inc.', 'basis_of_design')] });
const followedBy = (number, title, fields) =>
  manual({
    sections: [section(), section({ number, title, firstPage: 4, lastPage: 5 })],
    ...fields,
  });
const ownText = [section({ number: '009113', firstPage: 1 })];
const rival = (name) => brand(name, { relation: 'competitor', sections: [] });

describe('a standing', () => {
  test.each([
    ['not named in a section read whole', [manual()], 'not_named'],
    ['unknown without documents', [], 'unknown'],
    [
      'unknown without the section',
      [manual({ sections: [section({ number: '099000' })] })],
      'unknown',
    ],
    ['unknown in an excerpt', [manual({ sections: [section({ whole: false })] })], 'unknown'],
    ['unknown with an unreadable page', [manual({ unreadablePages: [3] })], 'unknown'],
    ['unknown with an unreadable page just behind', [manual({ unreadablePages: [4] })], 'unknown'],
    [
      'unmoved by an unreadable page elsewhere',
      [followedBy('099000', 'Painting', { unreadablePages: [1, 4] })],
      'not_named',
    ],
    [
      'unknown while one page of an addendum is unread',
      [manual(), addendum(1, { unreadablePages: [2] })],
      'unknown',
    ],
    [
      'unmoved by an unread page of another section that an addendum attaches',
      [manual(), addendum(1, { unreadablePages: [2], sections: [section({ number: '099000' })] })],
      'not_named',
    ],
    [
      'unknown while an addendum is unread',
      [manual(), addendum(1, { pageCount: null })],
      'unknown',
    ],
    [
      'known despite an unread addendum, if named',
      [listed, addendum(1, { pageCount: null })],
      'listed',
    ],
    [
      'found under a near spelling',
      [manual({ mentions: [mention('Veltrene', 'listed')] })],
      'listed',
    ],
    [
      'mentioned in running text',
      [manual({ text: { 3: 'Match the Veltrane roof.' } })],
      'mentioned',
    ],
    [
      'not mentioned by a page of the manual outside it',
      [followedBy('099000', 'Painting', { text: { 1: 'Veltrane', 4: 'Veltrane' } })],
      'not_named',
    ],
    ['mentioned by a sheet bound behind it', [manual({ text: { 4: 'Veltrane' } })], 'mentioned'],
    [
      'mentioned by the schedule of finishes',
      [followedBy('090600', 'Schedule for Finishes', { text: { 4: 'Veltrane' } })],
      'mentioned',
    ],
    [
      "not mentioned by another trade's schedule",
      [followedBy('080671', 'Hardware Schedule', { text: { 4: 'Veltrane' } })],
      'not_named',
    ],
    [
      'mentioned in an addendum that is numbered as a section',
      [manual(), addendum(1, { sections: ownText, text: { 2: 'Is Veltrane fine?' } })],
      'mentioned',
    ],
    ['mentioned on a drawing', [manual(), drawings({ text: { 1: 'R-1 VELTRANE' } })], 'mentioned'],
    [
      'mentioned in an addendum',
      [manual(), addendum(1, { text: { 1: 'Is Veltrane fine?' } })],
      'mentioned',
    ],
    [
      'mentioned if approved for no section',
      [manual(), ruling(1, 'Veltrane', 'approved', { section: null })],
      'mentioned',
    ],
    [
      'mentioned if approved for a section that is not there',
      [manual(), ruling(1, 'Veltrane', 'approved', { section: '075000' })],
      'mentioned',
    ],
    ['approved by an addendum', [manual(), ruling(1, 'Veltrane', 'approved')], 'approved'],
    [
      'approved for a section that only the addendum cites',
      [ruling(1, 'Veltrane', 'approved')],
      'approved',
    ],
    ['rejected by an addendum', [basis, ruling(1, 'Veltrane', 'rejected')], 'rejected'],
    ['not demoted by an approval', [basis, ruling(1, 'Veltrane', 'approved')], 'basis_of_design'],
    [
      'lost when the section is reissued without it',
      [listed, addendum(1, { sections: [section()] })],
      'not_named',
    ],
    [
      'kept when only some pages are reissued',
      [listed, addendum(1, { sections: [section({ whole: false })] })],
      'listed',
    ],
    [
      'kept through a reissue, if an addendum gave it',
      [ruling(1, 'Veltrane', 'approved'), addendum(2, { sections: [section()] })],
      'approved',
    ],
  ])('is %s', (_, documents, standing) => {
    expect(judge(documents).items[0].standing).toBe(standing);
  });

  test.each([
    ['York', 'Comply with New York rules.', 'not_named'],
    ['Veltrane Polymer', 'Use Veltrane primer.', 'mentioned'],
    ['J. R. Veltrane', 'Use Veltrane primer.', 'mentioned'],
    ['Orvo', 'Seal with Orvoflex 1a.', 'mentioned'],
    ['James Tollan', 'Siding: TollanPlank.', 'mentioned'],
    ['Summit', 'Summits: Flash them.', 'not_named'],
    ['Weather Co.', 'Weatherproof each seam until it is weatherproof.', 'not_named'],
    ['Summit Polymer', 'Summit lines: flash each summit.', 'not_named'],
  ])('of %s, given %j, is %s', (name, text, standing) => {
    expect(judge([manual({ text: { 2: text } })], [brand(name)]).items[0].standing).toBe(standing);
  });

  test.each([
    ['Halden', 'mentioned'],
    ['Orvo Halden', 'not_named'],
  ])('of Marsh Halden, where %j is listed, is %s', (printed, standing) => {
    const documents = [manual({ mentions: [mention(printed, 'listed')] })];
    expect(judge(documents, [brand('Marsh Halden')]).items[0].standing).toBe(standing);
  });

  test('outside the sections has an item of its own, and an alias finds it', () => {
    const documents = [manual(), ruling(1, 'SkyWeld', 'approved', { section: null })];
    expect(inBrief(judge(documents, [brand('Veltrane', { aliases: ['Sky Weld'] })]).items)).toEqual(
      ['075500 Veltrane mentioned 1', 'Veltrane approved 1'],
    );
  });

  test('is given wherever the list is named, for a team with no sections', () => {
    const brands = [brand('Northlake', { sections: [] }), rival('Veltrane')];
    expect(inBrief(judge([listed], brands).items)).toEqual([
      '075500 Northlake not_named 2',
      '075500 Veltrane listed 2',
    ]);
  });

  test('keeps its correction when the section is no longer found', () => {
    const corrections = [{ brandId: 'Veltrane', section: ROOFING, standing: 'listed', by: 'Ana' }];
    expect(judge([], undefined, { corrections }).items[0]).toMatchObject({
      standing: 'listed',
      correction: { by: 'Ana', found: 'unknown' },
    });
  });

  test('follows the addendum with the highest number, in whatever order they arrive', () => {
    const verdicts = fc.array(fc.constantFrom('approved', 'rejected'), {
      minLength: 1,
      maxLength: 12,
    });
    const issued = verdicts.chain((all) => {
      const documents = [listed, ...all.map((one, index) => ruling(index + 1, 'Veltrane', one))];
      return fc.tuple(
        fc.constant(all.at(-1)),
        fc.shuffledSubarray(documents, { minLength: documents.length }),
      );
    });
    fc.assert(
      fc.property(issued, ([last, documents]) => {
        expect(judge(documents).items[0].standing).toBe(last);
      }),
    );
  });

  test('is never "not named" when the name is anywhere in the section, an addendum or a drawing', () => {
    const name = fc.stringMatching(/^[A-Z][a-z]{3,9}( [A-Z][a-z]{3,9})?$/);
    const filler = fc.constantFrom('', 'A. Provide ', '2.1 PRODUCTS\n(', 'sealant by\n');
    const place = fc.constantFrom(
      (text) => [manual({ text: { 3: text } })],
      (text) => [manual(), addendum(1, { text: { 5: text } })],
      (text) => [manual(), addendum(1, { sections: [section()], text: { 2: text } })],
      (text) => [manual(), drawings({ text: { 1: text } })],
    );
    fc.assert(
      fc.property(name, filler, fc.boolean(), place, (maker, before, isUpper, documentsWith) => {
        const text = `${before}${isUpper ? maker.toUpperCase() : maker}; or equal`;
        expect(judge(documentsWith(text), [brand(maker)]).items[0].standing).toBe('mentioned');
      }),
    );
  });
});

describe('requests close', () => {
  const closings = (deadlines, history = {}) =>
    judge([manual({ deadlines })], undefined, history).project.sections[0].closings;

  test("by the section's rule and the general ones, earliest first", () => {
    const deadlines = [
      rule(30, { anchor: 'after_award' }),
      rule(7, { section: '016000' }),
      rule(21, { section: '099000' }),
      rule(null, { anchor: 'fixed', date: '2027-03-12' }),
      rule(14, { section: ROOFING }),
      rule(7, { unit: 'working' }),
    ];
    expect(closings(deadlines).map(({ closesOn }) => closesOn)).toEqual([
      '2027-03-09',
      '2027-03-12',
      '2027-03-12',
      '2027-03-16',
      null,
    ]);
  });

  const until20th = (fields = {}) =>
    rule(null, { anchor: 'fixed', date: '2027-03-20', page: 1, ...fields });
  const attached = [section({ number: '002113', firstPage: 1, lastPage: 1 })];
  test.each([
    ['in place of the general rule', [rule(7)], { deadlines: [until20th()] }, ['2027-03-20']],
    [
      'in text that is numbered as a section',
      [rule(7)],
      { deadlines: [until20th()], sections: ownText },
      ['2027-03-20'],
    ],
    [
      "beside the section's own rule",
      [rule(14, { section: ROOFING })],
      { deadlines: [until20th()] },
      ['2027-03-09', '2027-03-20'],
    ],
    [
      'in place of every rule, for the section that it names',
      [rule(7), rule(14, { section: ROOFING })],
      { deadlines: [until20th({ section: ROOFING })] },
      ['2027-03-20'],
    ],
    [
      'beside a rule for after the award',
      [rule(30, { anchor: 'after_award' })],
      { deadlines: [until20th()] },
      ['2027-03-20', null],
    ],
    [
      'beside the others, in a section that it attaches',
      [rule(7)],
      { deadlines: [until20th({ section: '002113' })], sections: attached },
      ['2027-03-16', '2027-03-20'],
    ],
  ])('as an addendum says, %s', (_, deadlines, fields, expected) => {
    const { sections } = judge([manual({ deadlines }), addendum(1, fields)]).project;
    const roofing = sections.find(({ number }) => number === ROOFING);
    expect(roofing.closings.map(({ closesOn }) => closesOn)).toEqual(expected);
  });

  test('on no known day without a bid date', () => {
    expect(closings([rule(7), rule(14)], { bidDate: null })).toMatchObject([
      { days: 14, closesOn: null },
      { days: 7, closesOn: null },
    ]);
  });

  test.each([
    ['2027-03-09', null],
    ['2027-03-10', { closesOn: '2027-03-09', bidDate: '2027-03-23' }],
  ])('later when the bid moves on %s, having closed before: %j', (movedOn, closedBeforeMove) => {
    const history = { bidDate: '2027-04-06', bidMoves: [{ fromDate: '2027-03-23', movedOn }] };
    expect(closings([rule(14)], history)).toMatchObject([
      { closesOn: '2027-03-23', closedBeforeMove },
    ]);
  });

  test('with just as many working days left as the rule asks', () => {
    fc.assert(
      fc.property(fc.nat(1000), fc.integer({ min: 1, max: 30 }), (offset, days) => {
        const bidDate = daysAfter('2027-01-01', offset);
        const [{ closesOn }] = closings([rule(days, { unit: 'working' })], { bidDate });
        const left = Array.from({ length: daysBetween(closesOn, bidDate) }, (_, day) =>
          daysAfter(closesOn, day),
        );
        expect(left.filter((date) => !isWeekend(startOf(date)))).toHaveLength(days);
      }),
    );
  });

  test.each([
    ['2027-03-05T20:00-09:00', false],
    ['2027-03-06T07:59-09:00', false],
    ['2027-03-06T08:00-09:00', true],
    ['2027-03-09T20:00-09:00', true],
    ['2027-03-10T09:00-09:00', false],
  ])('on 9 March, so at %s in Alaska a reminder is due: %s', (now, isDue) => {
    expect(isReminderDue('2027-03-09', new Date(now), 'America/Anchorage')).toBe(isDue);
  });
});

test("only the last addendum's bid date is held against the project's", () => {
  const stating = (number, date) => addendum(number, { bidDates: [{ page: 1, date, quote: '' }] });
  const otherOf = (...documents) => judge(documents).project.otherBidDate?.date;
  expect(otherOf(stating(2, '2027-03-28'), stating(1, '2027-03-23'))).toBe('2027-03-28');
  expect(otherOf(stating(2, '2027-03-23'), stating(1, '2027-03-28'))).toBeUndefined();
});

describe('what is stored', () => {
  function stored(documents) {
    const { project, items } = judge(documents, [
      brand('Northlake'),
      rival('Veltrane'),
      rival('Orvo'),
    ]);
    return rowsOf(project, items);
  }

  test('is nothing where nothing is known', () => {
    expect(stored([drawings()])).toEqual({ standings: [], sections: [], news: [] });
  });

  test('says nobody is named only when no maker at all is', () => {
    const stranger = manual({ mentions: [mention('Halvorsen', 'listed')] });
    expect(stored([manual()]).sections).toMatchObject([{ namesAnyone: false }]);
    expect(stored([stranger]).sections).toMatchObject([
      { namesAnyone: true, competitorBrand: null },
    ]);
  });

  test('says what each document means, our brands first', () => {
    const mentions = [mention('Orvo', 'approved'), mention('Veltrane', 'rejected')];
    const { news, sections } = stored([basis, addendum(1, { mentions }), addendum(2)]);
    expect(news.map(({ summary }) => summary)).toEqual([
      'Manual does not name Northlake in 07 55 00 and makes Veltrane basis of design',
      'Addendum 1 rejects Veltrane and approves Orvo',
    ]);
    expect(sections).toMatchObject([{ ourStanding: 'not_named', competitorBrand: 'Orvo' }]);
  });
});
