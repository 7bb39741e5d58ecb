import { formatDate } from '@leads/contract/dates/calendar';
import { namePages, namePageSpan } from '@leads/contract/documents/page-names';
import { substitutionLabels } from '@leads/contract/reading/labels';
import type { Deadline, Reading, Section } from '@leads/contract/reading/reading';
import { formatSectionNumber } from '@leads/contract/reading/sections';
import { standingLabels } from '@leads/contract/standing/labels';
import type { BrandAnswer, BrandMention } from './brand-answer';
import type { ReadFile } from './read-file';

const anchors = {
  before_bid: 'before the bid',
  after_award: 'after award',
  after_start: 'after the start of work',
  before_work: 'before the work',
};

const NAME_WIDTH = 36;

const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

function heading(number: string | null, sections: Section[]): string {
  if (number === null) return 'Outside any section';
  const section = sections.find((each) => each.number === number);
  if (!section) return formatSectionNumber(number);
  const { title, firstPage, lastPage, substitutions } = section;
  const facts = [namePageSpan(firstPage, lastPage), substitutionLabels[substitutions]];
  return `${formatSectionNumber(number)}  ${title}  (${facts.filter(Boolean).join('. ')})`;
}

function row({ manufacturer, standing, page, article, product }: BrandMention): string {
  const purpose = [article, product].filter(Boolean).join(': ');
  const cells = [manufacturer.padEnd(NAME_WIDTH), standingLabels[standing].padEnd(15)];
  return `  ${[...cells, `p. ${page}`.padEnd(7), purpose].join('  ')}`.trimEnd();
}

/** Each of `numbers`, then any other place that has a naming, with the rows of its namings. */
function bySection(
  numbers: string[],
  namings: BrandMention[],
  sections: Section[],
  rowsOf: (naming: BrandMention) => string | string[],
): string[] {
  return [...new Set([...numbers, ...namings.map(({ section }) => section)])].flatMap((number) => [
    heading(number, sections),
    ...namings.filter(({ section }) => section === number).flatMap(rowsOf),
  ]);
}

function deadlineRow({ anchor, days, unit, date, section, page }: Deadline): string {
  const when =
    anchor === 'fixed'
      ? date && formatDate(date)
      : `${counted(days ?? 0, `${unit} day`)} ${anchors[anchor]}`;
  return `  ${when}  (${section ? `${formatSectionNumber(section)}, ` : ''}p. ${page})`;
}

function dates({ deadlines, bidDates }: Reading): string[] {
  return [
    deadlines.length > 0 ? 'Substitution requests close' : 'No substitution deadline was found',
    ...deadlines.map(deadlineRow),
    ...new Set(bidDates.map(({ date, page }) => `Bids are due ${formatDate(date)}  (p. ${page})`)),
  ];
}

/** Divisions 00 and 01 specify no products, so they are only counted. */
function sectionRows(numbers: string[], sections: Section[]): string[] {
  const technical = numbers.filter((number) => !/^0[01]/.test(number));
  const general = numbers.length - technical.length;
  return [
    ...(general > 0 ? [`${counted(general, 'section')} of Divisions 00 and 01`] : []),
    ...technical.map((number) => heading(number, sections)),
  ].map((line) => `  ${line}`);
}

function brandTable(answer: BrandAnswer, sections: Section[]): string[] {
  const { name, namings, notNamedIn, doubtfulIn, unknownIn } = answer;
  const listed = (label: string, numbers: string[]): string[] =>
    numbers.length > 0 ? ['', label, ...sectionRows(numbers, sections)] : [];
  return [
    ...(namings.length === 0 ? [`${name} is on none of the pages that could be read`] : []),
    ...bySection([], namings, sections, (naming) => [row(naming), `    “${naming.quote}”`]),
    ...listed('Not named in', notNamedIn),
    ...listed('Not in these sections, but what is said outside them may apply', doubtfulIn),
    ...listed('Unknown, as pages are missing or unreadable, in', unknownIn),
  ];
}

/** For a person: every section with its manufacturers or, given an answer, one brand's. */
export function describeFile(path: string, file: ReadFile, answer?: BrandAnswer): string[] {
  const { pages, unreadablePages, reading } = file;
  const { sections, mentions, addendumNumber } = reading;
  const addendum = addendumNumber === null ? '' : `Addendum ${addendumNumber}, `;
  const numbers = sections.map(({ number }) => number);
  const table = answer ? brandTable(answer, sections) : bySection(numbers, mentions, sections, row);
  return [
    `${path}: ${addendum}${counted(pages.length, 'page')}, ${counted(sections.length, 'section')}`,
    ...(unreadablePages.length > 0 ? [`${namePages(unreadablePages)} could not be read`] : []),
    '',
    ...(table.length > 0 ? [...table, ''] : []),
    ...dates(reading),
    '',
  ];
}
