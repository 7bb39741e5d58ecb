import type { Section } from '@leads/contract/reading/reading';
import { addendumNumberOf } from '../addenda/addendum-number';
import type { BodyPage } from '../lines/body';
import type { Row } from '../lines/rows';
import { withNeighbours, type Sequence } from '../neighbours';
import {
  BLANK_PAGE,
  CONTENTS_TITLE,
  END_OF_SECTION,
  LAST_PART,
  OPENING,
  SECTION_NUMBER,
} from '../wording/sections';
import { headingsOf, type Heading } from './headings';
import { packed } from './section-number';
import { stampOf, type Stamp } from './stamp';

export type SectionPlace = Omit<Section, 'substitutions'>;

/** A run of a document's rows: one section, or what lies between two. */
export interface Stretch {
  section: SectionPlace | null;
  rows: Row[];
  /** That of the document, where its cover says that it is an addendum. */
  addendumNumber: number | null;
}

interface Draft {
  /** Null between sections. */
  name: { number: string; title: string } | null;
  rows: Row[];
  /** That of its latest page to have one. */
  stamp?: Stamp;
  hasStart: boolean;
  hasEnd: boolean;
  lacksPages: boolean;
  opensDocument?: true;
  /** Whether it has reached its first part or its last. A form has neither. */
  reached?: 'opening' | 'lastPart';
}

const MAX_ROWS_ON_BLANK_PAGE = 4;

function draft(name: Draft['name'], hasStart = false): Draft {
  return { name, rows: [], hasStart, hasEnd: false, lacksPages: false };
}

function isBlank({ body }: BodyPage): boolean {
  if (body.length > MAX_ROWS_ON_BLANK_PAGE) return false;
  return body.length === 0 || body.some(({ text }) => BLANK_PAGE.test(text));
}

/** Whether a page's stamp is the open section's, be that right or wrong. */
function belongs(stamp: Stamp, open: Draft): boolean {
  if (stamp.number === open.name?.number) return true;
  // "08 71 00.3" may be page 3.
  if (stamp.page === undefined && stamp.number.startsWith(`${open.name?.number}.`))
    return !open.hasEnd;
  if (stamp.number === open.stamp?.number) return stamp.page !== 1;
  const isNextPage = stamp.page !== undefined && stamp.page - 1 === open.stamp?.page;
  return open.name !== null && !open.hasEnd && (isNextPage || (!open.stamp && stamp.page === 2));
}

function startsSection(
  heading: Heading,
  stamp: Stamp | undefined,
  open: Draft,
  inAddendum: boolean,
): boolean {
  if (heading.number === open.name?.number) return heading.opens && open.hasEnd;
  // An addendum heads its own items with the sections that they change, and may quote their parts.
  if (inAddendum && !open.name && heading.at > 0 && !heading.isCentred) return false;
  if (heading.opens) return true;
  if (heading.number === stamp?.number) return heading.isInPlace || heading.at === 0;
  if (stamp && belongs(stamp, open) && !open.hasEnd && (stamp.page ?? 1) > 1) return false;
  return heading.isInPlace && (!inAddendum || isAttachedForm(heading));
}

function isAttachedForm({ isCentred, at, leadsList }: Heading): boolean {
  return isCentred && at === 0 && !leadsList;
}

/** Sections without parts, ends or footers of their own. Nothing shows that one of them is whole. */
function continuesOutline({ leadsList }: Heading, stamp: Stamp | undefined, open: Draft): boolean {
  return leadsList && !stamp && (!open.reached || open.hasEnd);
}

/** The draft that takes the rows above a page's first heading. */
function draftAtTop(
  page: BodyPage,
  stamp: Stamp | undefined,
  headings: Heading[],
  open: Draft,
): Draft {
  const [first] = headings;
  if (!stamp || headings.some(({ number }) => number === stamp.number)) {
    // A schedule bound into a section often lacks its footer. After a form, such a page is new.
    const isAfterForm = !first && open.stamp !== undefined && !open.reached;
    return open.name && (open.hasEnd || isAfterForm) ? draft(null) : open;
  }
  if (belongs(stamp, open) || (first && stamp.page === 1)) return open;
  const hasStart = stamp.page === 1 || page.body.slice(0, 3).some(({ text }) => OPENING.test(text));
  return draft({ number: stamp.number, title: stamp.title }, hasStart);
}

function take(row: Row, open: Draft): void {
  open.rows.push(row);
  if (LAST_PART.test(row.text)) open.reached = 'lastPart';
  else if (OPENING.test(row.text)) open.reached ??= 'opening';
  else if (END_OF_SECTION.test(row.text)) {
    open.hasEnd = true;
    // An excerpt without a header or a footer may still say what it is at its end.
    const [printed] = SECTION_NUMBER.exec(row.text) ?? [];
    if (printed && open.opensDocument) open.name = { number: packed(printed), title: '' };
  }
}

function placeOf(done: Draft, isFollowed: boolean): SectionPlace | null {
  const { name, rows } = done;
  if (!name || CONTENTS_TITLE.test(name.title)) return null;
  const [firstPage, lastPage] = [rows[0]?.page ?? 0, rows.at(-1)?.page ?? 0];
  const on = (page: number): Row[] => rows.filter((row) => row.page === page);
  const hasEnd = done.hasEnd || (isFollowed && done.reached !== 'opening');
  return {
    ...name,
    firstPage,
    lastPage,
    firstLine: on(firstPage).reduce((line, row) => Math.min(line, row.firstLine), Infinity),
    lastLine: on(lastPage).reduce((line, row) => Math.max(line, row.lastLine), 0),
    whole: done.hasStart && hasEnd && !done.lacksPages,
  };
}

/** Hands a page's rows to the open draft, and to those that start on it, which are returned. */
function cut(page: BodyPage, following: Row[], first: Draft, inAddendum: boolean): Draft[] {
  let open = first;
  const begun: Draft[] = [];
  const begin = (next: Draft): void => {
    if (next !== open) begun.push((open = next));
  };

  const candidates = headingsOf(page, following);
  const stamp = stampOf(page.running, [open.name?.number, ...candidates.map((one) => one.number)]);
  const sure = candidates.filter((heading) => startsSection(heading, stamp, open, inAddendum));
  const headings = candidates.filter(
    (heading) =>
      sure.includes(heading) ||
      (!inAddendum && !sure.some(({ opens }) => opens) && continuesOutline(heading, stamp, open)),
  );
  const starts = new Map(headings.map((heading) => [heading.at, heading]));
  if (!starts.has(0)) begin(draftAtTop(page, stamp, headings, open));
  if (headings.length === 0 && stamp?.page && open.stamp?.page)
    open.lacksPages ||= stamp.page - open.stamp.page > stamp.pdfPage - open.stamp.pdfPage;

  page.body.forEach((row, at) => {
    const heading = starts.get(at);
    if (heading && (heading.number !== open.name?.number || open.hasEnd)) {
      const title = heading.title || (stamp?.title ?? '');
      begin(draft({ number: heading.number, title }, sure.includes(heading)));
    }
    take(row, open);
  });
  open.stamp = stamp ?? open.stamp;
  open.hasEnd ||= stamp?.pageCount !== undefined && stamp.page === stamp.pageCount;
  return begun;
}

/** Cuts a document into its sections, weighing headings, headers, footers and printed ends. */
export async function* stretchesOf(pages: Sequence<BodyPage>): AsyncGenerator<Stretch> {
  let open: Draft = { ...draft(null), opensDocument: true };
  let addendumNumber: number | null | undefined;

  function* close(isFollowed: boolean): Generator<Stretch> {
    const { rows } = open;
    if (rows.length > 0)
      yield { section: placeOf(open, isFollowed), rows, addendumNumber: addendumNumber ?? null };
  }

  for await (const { item: page, after } of withNeighbours(pages, 1)) {
    if (addendumNumber === undefined && page.body.length > 0)
      addendumNumber = addendumNumberOf(page.body) ?? addendumNumberOf(page.running);
    if (isBlank(page)) continue;
    for (const next of cut(page, after[0]?.body ?? [], open, Boolean(addendumNumber))) {
      yield* close(true);
      open = next;
    }
  }
  yield* close(false);
}
