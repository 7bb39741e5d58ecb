import { withCells, type Row } from './rows';

const MIN_NUMBERED_ROWS = 3;

/** Drops the line numbers that some owners require down the left margin. */
export function withoutMarginNumbers(rows: Row[]): Row[] {
  const numberOf = ({ cells }: Row): number =>
    /^\d{1,5}$/.test(cells[0]?.text ?? '') ? Number(cells[0]?.text) : NaN;
  const numbers = rows.map(numberOf).filter((number) => !Number.isNaN(number));
  const inSequence = numbers.filter((number, at) => at === 0 || numbers[at - 1] === number - 1);
  if (inSequence.length < Math.max(MIN_NUMBERED_ROWS, rows.length / 2)) return rows;
  return rows.flatMap((row) =>
    Number.isNaN(numberOf(row)) ? row : withCells(row, row.cells.slice(1)),
  );
}
