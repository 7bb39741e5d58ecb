import { withCells, type Row } from '../lines/rows';
import { labelOf, type Label } from './labels';

export interface Paragraph {
  label?: Label;
  /** Without its label. Wrapped rows are joined by a space, and cells are parted by a tab. */
  text: string;
  rows: [Row, ...Row[]];
  /** Where each row starts in `text`. */
  rowStarts: number[];
}

/** Longer text goes on in another paragraph, which bounds the rules' running time. */
const MAX_PARAGRAPH_LENGTH = 2000;
const SAME_INDENT = 4;
const MAX_HANGING_INDENT = 75;
const UNFINISHED = /(?:[,&/-]|\b(?:and|or|of|by|the|to|for|with|an?))$/i;
const RUN_IN_HEADING = /^\p{Lu}[\p{L}\d-]*(?: \p{Lu}[\p{L}-]*){0,3}:/u;
const FINISHED = /[.:;?]["”)]?$/;

export function pageAt({ rows, rowStarts }: Paragraph, offset: number): number {
  return (rows[rowStarts.findLastIndex((start) => start <= offset)] ?? rows[0]).page;
}

/** "a. Acme    d. Zenith" is two items of a list that is set in columns. */
function splitItems(row: Row): Row[] {
  const style = row.cells.length > 1 && labelOf(row.text)?.style;
  if (!style) return [row];
  const starts = row.cells.flatMap(({ text }, at) =>
    at === 0 || labelOf(`${text} `)?.style === style ? at : [],
  );
  return starts.flatMap((start, at) => withCells(row, row.cells.slice(start, starts[at + 1])));
}

/** How far to the right each page's text runs. */
function marginsOf(rows: Row[]): Map<number, number> {
  const rights = rows.map((row) => row.right).sort((a, b) => a - b);
  const usual = rights[Math.floor(rights.length * 0.9)] ?? 0;
  const margins = new Map<number, number>();
  for (const { page, right } of rows)
    margins.set(page, Math.max(margins.get(page) ?? usual, right));
  return margins;
}

/** Whether the next row's first word would not have fitted on this one. */
function isFull(row: Row, next: Row, margin: number): boolean {
  const letterWidth = (next.right - next.left) / next.text.length;
  const [firstWord = ''] = next.text.split(/\s/, 1);
  // A row that ends a sentence gets no benefit of the doubt.
  const needed = (firstWord.length + (FINISHED.test(row.text) ? 1 : 6)) * letterWidth * 1.2;
  return row.text.length > 35 && row.right + needed > margin;
}

function isTableRow({ text }: Row): boolean {
  return /[^:.]\t/.test(text.slice(labelOf(text)?.length));
}

function continues(open: Paragraph, row: Row, label: Label | undefined, margin: number): boolean {
  const [first] = open.rows;
  const last = open.rows.at(-1) ?? first;
  const indent = row.left - first.left;
  const isApart = row.page === last.page && row.top - last.bottom > (row.bottom - row.top) * 0.5;
  if (open.text.length > MAX_PARAGRAPH_LENGTH || open.label?.style === 'part') return false;
  if (open.text === '') return !label;
  if (label) {
    // A wrapped row may start like a label: "Type\nI. Provide", "by\nW. R. Acme".
    const looksWrapped =
      !row.text.includes('\t') && !isApart && label.ordinal > 1 && indent > SAME_INDENT;
    return (
      looksWrapped &&
      !FINISHED.test(last.text) &&
      isFull(last, row, margin) &&
      label.style !== open.label?.style
    );
  }
  if (/^\p{Ll}/u.test(row.text) && !FINISHED.test(last.text)) return true;
  if (isApart || isTableRow(row) || indent > MAX_HANGING_INDENT) return false;
  if (indent < -SAME_INDENT && row.page === last.page && !open.label) return false;
  if (UNFINISHED.test(last.text)) return true;
  if (FINISHED.test(last.text) && !open.label && RUN_IN_HEADING.test(row.text)) return false;
  if (isTableRow(last) || !isFull(last, row, margin)) return false;
  const staysLevel = Math.abs(row.left - last.left) <= SAME_INDENT;
  if (last.text.endsWith(':')) return open.label !== undefined && (staysLevel || last === first);
  return staysLevel || !FINISHED.test(last.text) || (open.label !== undefined && last === first);
}

/** Joins rows that wrap, across pages too. */
export function paragraphsOf(rows: Row[]): Paragraph[] {
  const margins = marginsOf(rows);
  const paragraphs: Paragraph[] = [];
  for (const row of rows.flatMap(splitItems)) {
    const open = paragraphs.at(-1);
    const startsWithInitials = /^[B-Z]\. ?[A-Z]\. /.test(row.text) && !open?.label;
    const label = startsWithInitials ? undefined : labelOf(row.text);
    const margin = margins.get(open?.rows.at(-1)?.page ?? 0) ?? 0;
    if (open && continues(open, row, label, margin)) {
      if (open.text !== '' && !/\S-$/.test(open.text)) open.text += ' ';
      open.rows.push(row);
      open.rowStarts.push(open.text.length);
      open.text += row.text;
    } else
      paragraphs.push({ label, text: row.text.slice(label?.length), rows: [row], rowStarts: [0] });
  }
  return paragraphs;
}
