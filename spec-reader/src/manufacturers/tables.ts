import type { Cell } from '../lines/rows';
import { BASIS_OF_DESIGN, MAKER_COLUMN } from '../wording/manufacturers';
import { isCapitals, isPlausible } from './names';
import type { Naming, Passage } from './naming';

/** A row of a hardware set: a quantity, an item, and its maker in the last cell. */
const HARDWARE_ROW = /^\d{1,2}(?:[ -]1\/2)?\s[^\t]*\p{L}{3}.*\t[^\t\d]+$/u;
const MAX_CODE_LENGTH = 3;
const SLACK = 6;

function overlap(a: Cell, b: Cell): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left) + SLACK;
}

function makersInCell(passage: Passage, cell: Cell): Naming[] {
  const start = passage.text.lastIndexOf(cell.text);
  const names = passage.names.filter(
    (name) => name.start >= start && name.start < start + cell.text.length,
  );
  return (
    names
      .filter((name, at) =>
        at === 0
          ? name.start === start
          : /^(?:[,/]| or) ?$/.test(passage.text.slice(names[at - 1]?.end, name.start)),
      )
      // A set's codes are explained by the section's legend, which is read as a list.
      .filter(
        (name) =>
          isPlausible(name) &&
          !(isCapitals(name) && name.text.length <= MAX_CODE_LENGTH && /^\d/.test(passage.text)),
      )
      .map((name) => ({ passage, name }))
  );
}

/** Makers in a table's Manufacturer column, or at the end of a hardware set's rows. */
export function tabledMakers(passages: Passage[]): Naming[] {
  let header: Cell[] = [];
  return passages.flatMap((passage) => {
    const {
      label,
      rows: [{ cells }],
    } = passage.item;
    if (
      cells.length > 1 &&
      !label &&
      cells.some(({ text }) => MAKER_COLUMN.test(text) && !text.endsWith(':'))
    ) {
      header = cells;
      return [];
    }
    if (
      label ||
      (cells.length === 1 &&
        header.filter((column) => cells.some((cell) => overlap(cell, column) > SLACK)).length > 1)
    )
      header = [];
    if (cells.length < 2) return [];
    const last = cells.at(-1);
    if (header.length === 0)
      return last &&
        passage.item.part !== 1 &&
        HARDWARE_ROW.test(passage.text) &&
        passage.item.part === 3
        ? makersInCell(passage, last).map((naming) => ({ ...naming, product: null }))
        : [];
    return cells.flatMap((cell) => {
      const [column] = header.toSorted((a, b) => overlap(cell, b) - overlap(cell, a));
      if (!column || !MAKER_COLUMN.test(column.text)) return [];
      const standing = BASIS_OF_DESIGN.test(column.text) ? 'basis_of_design' : 'listed';
      return makersInCell(passage, cell).map((naming): Naming => ({ ...naming, standing }));
    });
  });
}
