import { rowOf, type Row } from '../lines/rows';
import { labelOf, type Label } from './labels';

export interface Paragraph {
  label?: Label;
  /** Without its label. Wrapped rows are joined by a space, and cells are parted by a tab. */
  text: string;
  rows: [Row, ...Row[]];
  /** Where each row starts in `text`. */
  rowStarts: number[];
}

/** How a section is set. */
interface Setting {
  /** How far to the right each page's text runs. */
  margins: Map<number, number>;
  /** The space between the rows of one paragraph. */
  leading: number;
}

/** Longer text goes on in another paragraph, which bounds the rules' running time. */
const MAX_PARAGRAPH_LENGTH = 2000;
const SAME_INDENT = 4;
const MAX_HANGING_INDENT = 75;
const ROWS_TO_MEASURE = 150;
const MAX_LEADING = 16;
const WRAPPED = /^[a-z]{2,} /;
const UNFINISHED = /(?:[,&/-]|\b(?:and|or|of|by|the|to|for|with|an?))$/i;
const RUN_IN_HEADING = /^\p{Lu}[\p{L}\d-]*(?: \p{Lu}[\p{L}-]*){0,3}:/u;
const INITIALS = /^[B-Z]\. ?[A-Z]\. /;
const FINISHED = /[.:;?]["”)]?$/;

export function pageAt({ rows, rowStarts }: Paragraph, offset: number): number {
  return (rows[rowStarts.findLastIndex((start) => start <= offset)] ?? rows[0]).page;
}

/** "a. Acme    d. Zenith" is two items of a list that is set in columns. */
function itemsIn(row: Row): Row[] {
  const { cells } = row;
  const hasColumns = cells.length > 2 || (cells.length === 2 && cells[0]?.text.includes(' '));
  const style = hasColumns && labelOf(row.text)?.style;
  if (!style) return [row];
  const starts = [...cells.keys()].filter(
    (at) => at === 0 || labelOf(`${cells[at]?.text} `)?.style === style,
  );
  return starts.map((start, at) => rowOf(row, cells.slice(start, starts[at + 1])));
}

function marginsOf(rows: Row[]): Map<number, number> {
  const rights = new Float64Array(rows.map((row) => row.right)).sort();
  const usual = rights[Math.floor(rights.length * 0.9)] ?? 0;
  const margins = new Map<number, number>();
  for (const { page, right } of rows)
    margins.set(page, Math.max(margins.get(page) ?? usual, right));
  return margins;
}

/** A row that starts in lower case is sure to go on from the one above. */
function leadingOf(rows: Row[]): number {
  const gaps = rows
    .slice(0, ROWS_TO_MEASURE)
    .map((row, at) => (WRAPPED.test(row.text) ? row.top - (rows[at - 1]?.bottom ?? 0) : NaN))
    .filter((gap) => Math.abs(gap) <= MAX_LEADING);
  return gaps.sort((a, b) => a - b)[Math.floor(gaps.length / 4)] ?? 0;
}

/** Whether the next row's first word would not have fitted on this one. */
function isFull(row: Row, next: Row, margin: number): boolean {
  const letterWidth = (next.right - next.left) / next.text.length;
  const [firstWord = ''] = next.text.split(/\s/, 1);
  // A row that ends a sentence gets no benefit of the doubt.
  const needed = (firstWord.length + (FINISHED.test(row.text) ? 1 : 6)) * letterWidth * 1.2;
  return row.text.length > 35 && row.right + needed > margin;
}

function isTableRow({ text, cells }: Row): boolean {
  return cells.length > 1 && /[^:.]\t/.test(text.slice(labelOf(text)?.length));
}

function isApart(last: Row, row: Row, { leading }: Setting): boolean {
  const widest = Math.max((row.bottom - row.top) / 2, leading + 2);
  return row.page === last.page && row.top - last.bottom > widest;
}

/** A wrapped row may start like a label: "as made by", "W. Acme". */
function labelledRowWraps(open: Paragraph, last: Row, row: Row, label: Label): boolean {
  const startsItem =
    label.ordinal <= 1 || label.style === open.label?.style || row.cells.length > 1;
  const isIndented = row.left - open.rows[0].left > SAME_INDENT;
  return !startsItem && isIndented && !FINISHED.test(last.text);
}

function continues(open: Paragraph, row: Row, label: Label | undefined, setting: Setting): boolean {
  const [first] = open.rows;
  const last = open.rows.at(-1) ?? first;
  if (open.text.length > MAX_PARAGRAPH_LENGTH || open.label?.style === 'part') return false;
  if (open.text === '') return !label;
  const margin = setting.margins.get(last.page) ?? 0;
  if (label)
    return (
      labelledRowWraps(open, last, row, label) &&
      !isApart(last, row, setting) &&
      isFull(last, row, margin)
    );

  const ending = last.text.slice(-6);
  const isFinished = FINISHED.test(ending);
  const indent = row.left - first.left;
  if (!isFinished && /^[a-z]/.test(row.text)) return true;
  if (isApart(last, row, setting) || isTableRow(row) || indent > MAX_HANGING_INDENT) return false;
  if (indent < -SAME_INDENT && row.page === last.page && !open.label) return false;
  if (UNFINISHED.test(ending)) return true;
  if (isFinished && !open.label && RUN_IN_HEADING.test(row.text)) return false;
  if (isTableRow(last) || !isFull(last, row, margin)) return false;
  if (ending.endsWith(':') && !open.label) return false;
  const hangs = open.label !== undefined && last === first;
  return !isFinished || hangs || Math.abs(row.left - last.left) <= SAME_INDENT;
}

/** Joins rows that wrap, across pages too. */
export function paragraphsOf(rows: Row[]): Paragraph[] {
  const setting = { margins: marginsOf(rows), leading: leadingOf(rows) };
  const paragraphs: Paragraph[] = [];

  function add(row: Row): void {
    const open = paragraphs.at(-1);
    const last = open?.rows.at(-1);
    const label = !open?.label && INITIALS.test(row.text) ? undefined : labelOf(row.text);
    if (open && last && continues(open, row, label, setting)) {
      const isHyphenated = last.text.endsWith('-') && !last.text.endsWith(' -');
      if (open.text !== '' && !isHyphenated) open.text += ' ';
      open.rows.push(row);
      open.rowStarts.push(open.text.length);
      open.text += row.text;
    } else
      paragraphs.push({ label, text: row.text.slice(label?.length), rows: [row], rowStarts: [0] });
  }

  for (const row of rows) itemsIn(row).forEach(add);
  return paragraphs;
}
