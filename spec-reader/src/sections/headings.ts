import type { BodyPage } from '../lines/body';
import type { Row } from '../lines/rows';
import { labelOf } from '../outline/labels';
import { pattern } from '../wording/pattern';
import { END_OF_SECTION, OPENING, SECTION_NUMBER, SECTION_WORD } from '../wording/sections';
import { packed } from './section-number';

/** A row that looks like the start of a section, with what speaks for it. */
export interface Heading {
  number: string;
  title: string;
  /** Where in the page's body the section would start. */
  at: number;
  /** Part 1 follows it, which settles the matter. */
  opens: boolean;
  /** It says SECTION, and stands where a new section would: atop the page or after an end. */
  isInPlace: boolean;
  isCentred: boolean;
  /** It is in capitals and a list starts under it, as in an outline specification. */
  leadsList: boolean;
}

const HEADING = pattern`^(${SECTION_WORD}\s?)?(${SECTION_NUMBER})(?:\s?[-–—:.]+\s?|\s|$)(.*)`;
const MAY_BE_HEADING = /^(?:s ?e ?c|spec|doc|\d\d\s?\d\d)/i;
const FIRST_ITEM = /^[A1]\.\s/;
const CONTINUED = /\(?\bcont(?:inued|['’]?d|\.)\)?$/i;
/** Room for a wrapped title, a date and a note before Part 1. */
const MAX_ROWS_TO_OPENING = 6;
/** Room for a project's name or a division's title above the heading. */
const MAX_ROWS_ABOVE = 4;
const MIN_CONTENTS_ENTRIES = 4;

/** Closes up "S E C T I O N  0 8 7 1 0 0" and "SECTION 08-71-00". */
function plain(text: string): string {
  return text
    .replace(
      /^S E C T I O N\s((?:\d\s?){5,6})/,
      (_, digits: string) => `SECTION ${packed(digits)} `,
    )
    .replace(/^(section \d\d)[-.](\d\d)[-.](\d\d)/i, '$1$2$3')
    .replaceAll('\t', ' ');
}

/** The number may stand at the right, across from the title or the division's. */
function numberFirst({ text, cells }: Row): string {
  if (cells.length !== 2) return text;
  const [left, right] = cells;
  if (!left || !right?.text.startsWith('SECTION ') || labelOf(text)) return text;
  return /\d$/.test(right.text) ? `${right.text} ${left.text}` : right.text;
}

function isTitle(text: string): boolean {
  const isSentence = /\b(?:shall|is|are|refer|see)\b|[a-z]\.$|[,;]$|\.{4}/.test(text);
  return /^[\p{Lu}\d(]/u.test(text) && !isSentence && !OPENING.test(text);
}

function titleOf(sameRow: string, below: Row[]): string {
  const [first = '', second = ''] = [sameRow, ...below.map((row) => plain(row.text))].filter(
    Boolean,
  );
  if (!isTitle(first)) return '';
  const wraps = /(?:\b(?:and|for|of)|[&-])$/i.test(first) || /^(?:and|&) /i.test(second);
  return wraps && isTitle(second) ? `${first} ${second}` : first;
}

/** Whether only a project's name or a division's title stands above a row on its page. */
function isAtTop(body: Row[], at: number): boolean {
  const isText = ({ text }: Row): boolean =>
    /[a-z][.:]?$|[.:]$/.test(text) || labelOf(text) !== undefined || END_OF_SECTION.test(text);
  return at <= MAX_ROWS_ABOVE && !body.slice(0, at).some(isText);
}

function opensPartOne(below: Row[]): boolean {
  const next = below.find(({ text }) => OPENING.test(text) || HEADING.test(plain(text)));
  return next !== undefined && OPENING.test(next.text);
}

/** `following` is the next page's body, where Part 1 may fall. */
export function headingsOf({ body, width }: BodyPage, following: Row[]): Heading[] {
  const candidates: { row: Row; at: number; match: RegExpExecArray }[] = [];
  body.forEach((row, at) => {
    const text = numberFirst(row);
    const match = MAY_BE_HEADING.test(text) && HEADING.exec(plain(text));
    if (match) candidates.push({ row, at, match });
  });
  const isContents = candidates.length >= MIN_CONTENTS_ENTRIES;
  const rows = body.concat(following.slice(0, 2));

  return candidates.flatMap(({ row, at, match: [, word, printed = '', rest = ''] }) => {
    // A bare number may be a postcode or a project's number.
    if (CONTINUED.test(rest) || (rest ? !isTitle(rest) : !word && !printed.includes(' ')))
      return [];
    const below = rows.slice(at + 1, at + 1 + MAX_ROWS_TO_OPENING);
    const above = body.slice(Math.max(at - MAX_ROWS_ABOVE, 0), at);
    const followsEnd = above.some(({ text }) => END_OF_SECTION.test(text));
    const isCentred = row.left > width / 4 && Math.abs(row.left + row.right - width) < width / 8;
    const isProminent = word !== undefined && (isCentred || word === word.toUpperCase());
    const isTop = isAtTop(body, at) && !isContents;
    return {
      number: packed(printed),
      title: titleOf(rest, below),
      at: isTop ? 0 : at,
      opens: opensPartOne(below),
      isInPlace: isProminent && (followsEnd || isTop || (isCentred && !isContents)),
      isCentred,
      leadsList: /^[^a-z]{4,}$/.test(rest) && FIRST_ITEM.test(below[0]?.text ?? ''),
    };
  });
}
