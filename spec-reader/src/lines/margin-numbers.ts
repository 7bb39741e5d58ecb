import { rowOf, type Row } from './rows';

const MIN_NUMBERED_ROWS = 3;

const isNumbered = ({ text }: Row): boolean => /^\d{1,5}(?:\t|$)/.test(text);

/** Drops the line numbers that some owners require down the left margin. */
export function withoutMarginNumbers(rows: Row[]): Row[] {
  const numbers = rows.filter(isNumbered).map(({ text }) => parseInt(text));
  const inSequence = numbers.filter((number, at) => at === 0 || numbers[at - 1] === number - 1);
  if (inSequence.length < Math.max(MIN_NUMBERED_ROWS, rows.length / 2)) return rows;
  return rows
    .map((row) => (isNumbered(row) ? rowOf(row, row.cells.slice(1)) : row))
    .filter(({ text }) => text !== '');
}
