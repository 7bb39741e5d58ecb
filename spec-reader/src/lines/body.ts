import { withNeighbours, type Sequence } from '../neighbours';
import { END_OF_SECTION, PAGE_MARK } from '../wording/sections';
import { withoutMarginNumbers } from './margin-numbers';
import { columnsOf, type Row } from './rows';
import type { TextPage } from './text-page';

export interface BodyPage {
  number: number;
  width: number;
  /** In reading order. A drawing sheet has none. */
  body: Row[];
  /** Its header, then its footer. */
  running: Row[];
}

/** Wider than any page of a manual that is turned on its side. */
const MIN_SHEET_WIDTH = 1100;
/** Shares of the page's height. */
const HEADER_DEPTH = 0.16;
const FOOTER_DEPTH = 0.14;
const MAX_RUNNING_ROWS = 7;
/** A header's title changes with the section, between rows that stay the same. */
const MAX_CHANGING_ROWS = 2;
/** On each side. Two, because left-hand and right-hand pages may differ. */
const PAGES_COMPARED = 2;
const MAX_DRIFT = 4;

const OUTLINE_ROW =
  /^(?:PART\s\d|\d\.\d\d?\s|(?:\d\d?|[a-z])[.)]\s(?![a-z]\. )|\d+\s(?:EA|SET|PR)\b)/i;

interface EdgeRow {
  row: Row;
  /** Its words without the page number, in an order that mirrored pages share. */
  pattern: string;
}

interface LaidOutPage extends Pick<BodyPage, 'number' | 'width'> {
  rows: Row[];
  edges: EdgeRow[][];
}

function patternOf({ text, cells }: Row): string {
  if (/^section\s/i.test(text) && !PAGE_MARK.test(text)) return text;
  const patterns = cells.map((cell) => cell.text.replace(/\d+/g, '#'));
  return patterns.sort().join(' ');
}

/** The rows that may be a header, and those that may be a footer, each from the edge inward. */
function edgesOf(rows: Row[], height: number): EdgeRow[][] {
  const header = rows.filter((row) => row.top < height * HEADER_DEPTH);
  const footer = rows.filter((row) => row.bottom > height * (1 - FOOTER_DEPTH));
  return [header.sort((a, b) => a.top - b.top), footer.sort((a, b) => b.top - a.top)].map((edge) =>
    edge.slice(0, MAX_RUNNING_ROWS).map((row) => ({ row, pattern: patternOf(row) })),
  );
}

function runningRows(edge: EdgeRow[], nearby: EdgeRow[]): Row[] {
  let count = 0;
  for (const [at, { row, pattern }] of edge.entries()) {
    if (at - count > MAX_CHANGING_ROWS || END_OF_SECTION.test(row.text)) break;
    const isMarked = PAGE_MARK.test(row.text);
    if (!isMarked && OUTLINE_ROW.test(row.text)) break;
    const repeats = nearby.some(
      (other) => other.pattern === pattern && Math.abs(other.row.top - row.top) <= MAX_DRIFT,
    );
    if (isMarked || repeats) count = at + 1;
  }
  return edge.slice(0, count).map(({ row }) => row);
}

function layOut(page: TextPage): LaidOutPage {
  const { number, width, height } = page;
  const isSheet = width > MIN_SHEET_WIDTH && width > height;
  const rows = isSheet
    ? []
    : columnsOf(page)
        .map(withoutMarginNumbers)
        .reduce((all, column) => all.concat(column));
  return { number, width, rows, edges: edgesOf(rows, height) };
}

async function* laidOut(pages: Sequence<TextPage>): AsyncGenerator<LaidOutPage> {
  for await (const page of pages) yield layOut(page);
}

function bodyOf({ number, width, rows, edges }: LaidOutPage, nearby: LaidOutPage[]): BodyPage {
  const running = edges.flatMap((edge, side) =>
    runningRows(
      edge,
      nearby.flatMap((other) => other.edges[side] ?? []),
    ),
  );
  return { number, width, running, body: rows.filter((row) => !running.includes(row)) };
}

/** Parts each page's own text from its running header, footer and margin numbers. */
export async function* bodyPages(pages: Sequence<TextPage>): AsyncGenerator<BodyPage> {
  for await (const { item, before, after } of withNeighbours(laidOut(pages), PAGES_COMPARED))
    yield bodyOf(item, [...before, ...after]);
}
