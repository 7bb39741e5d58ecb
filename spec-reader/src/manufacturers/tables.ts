import type { Cell } from '../lines/rows';
import { BASIS_OF_DESIGN, MAKER_COLUMN } from '../wording/manufacturers';
import { isPlausible } from './evidence';
import type { Naming, Passage } from './passages';

/** Cells of one column may miss each other by this many points. */
const SLACK = 6;
const BETWEEN_NAMES = /^ ?(?:[,/]|or) ?$/;

function overlap(a: Cell, b: Cell): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function makersInCell(passage: Passage, cell: Cell): Naming[] {
  const { text } = passage;
  const cellStart = text.lastIndexOf(cell.text);
  const names = passage.names.filter(
    ({ start }) => start >= cellStart && start < cellStart + cell.text.length,
  );
  return names
    .filter(
      ({ start }, at) =>
        start === cellStart ||
        (at > 0 && BETWEEN_NAMES.test(text.slice(names[at - 1]?.end, start))),
    )
    .filter(isPlausible)
    .map((name) => ({ passage, name }));
}

function makersInRow(passage: Passage, header: Cell[]): Naming[] {
  return passage.item.rows[0].cells.flatMap((cell) => {
    const column = header.reduce((best, other) =>
      overlap(cell, other) > overlap(cell, best) ? other : best,
    );
    if (!MAKER_COLUMN.test(column.text)) return [];
    const standing = BASIS_OF_DESIGN.test(column.text) ? 'basis_of_design' : 'listed';
    return makersInCell(passage, cell).map((naming): Naming => ({ ...naming, standing }));
  });
}

/** Makers in a table's Manufacturer column. */
export function tabledMakers(passages: Passage[]): Naming[] {
  let header: Cell[] = [];
  return passages.flatMap((passage) => {
    const { label, rows } = passage.item;
    const { cells } = rows[0];
    if (cells.length > 1 && !label && cells.some(({ text }) => MAKER_COLUMN.test(text))) {
      header = cells;
      return [];
    }
    const isRow = cells.length > (label ? 2 : 1);
    const spanned = header.filter((column) => cells.some((cell) => overlap(cell, column) > SLACK));
    if (!isRow && (label || spanned.length > 1)) header = [];
    return isRow && header.length > 0 ? makersInRow(passage, header) : [];
  });
}
