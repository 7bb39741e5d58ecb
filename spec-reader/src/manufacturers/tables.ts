import type { Cell } from '../lines/rows';
import type { Evidence } from '../wording/cues';
import { ALTERNATIVES_COLUMN, BASIS_OF_DESIGN, MAKER_COLUMN } from '../wording/manufacturers';
import { isDistinctive, meets } from './evidence';
import type { Naming, Passage } from './passages';

/** Cells of one column may miss each other by this many points. */
const SLACK = 6;
const MODEL = /^\S*\d\S*\d/;
const BETWEEN_NAMES = /^ ?(?:[,;/]|,? ?(?:or|and)) ?$/;

function overlap(a: Cell, b: Cell): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

export function makersInCell(
  passage: Passage,
  cell: Cell,
  needs: Evidence = 'plausible',
): Naming[] {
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
    .filter((name) => meets(name, needs))
    .map((name) => ({ passage, name }));
}

function makersInRow(passage: Passage, header: Cell[]): Naming[] {
  return passage.item.rows[0].cells.flatMap((cell) => {
    const column = header.reduce((best, other) =>
      overlap(cell, other) > overlap(cell, best) ? other : best,
    );
    if (!MAKER_COLUMN.test(column.text) && !ALTERNATIVES_COLUMN.test(column.text)) return [];
    const standing = BASIS_OF_DESIGN.test(column.text) ? 'basis_of_design' : 'listed';
    return makersInCell(passage, cell, 'possible').map((naming): Naming => ({
      ...naming,
      standing,
    }));
  });
}

function isHeader(cells: Cell[]): boolean {
  // In "Mfr:  Acme" the colon leads to a value, unless every cell has one.
  const labels = cells.filter(({ text }) => text.endsWith(':')).length;
  const isAlike = labels === 0 || labels === cells.length;
  return cells.length > 1 && isAlike && cells.some(({ text }) => MAKER_COLUMN.test(text));
}

/** Makers in a table's Manufacturer column. */
export function tabledMakers(passages: Passage[]): Naming[] {
  let header: Cell[] = [];
  return passages.flatMap((passage, at) => {
    const { label, rows } = passage.item;
    const { cells } = rows[0];
    if (!label && isHeader(cells)) header = cells;
    if (header.length === 0 || header === cells) return [];
    const isWrapped = !label && passages[at - 1]?.text.endsWith(',');
    const isRow = cells.length > (label ? 2 : 1) || isWrapped;
    const spanned = header.filter((column) => cells.some((cell) => overlap(cell, column) > SLACK));
    if (!isRow && (label || spanned.length > 1)) header = [];
    return isRow ? makersInRow(passage, header) : [];
  });
}

/** Makers that head the columns of a table, each above its own model numbers. */
export function columnMakers(passages: Passage[]): Naming[] {
  return passages.flatMap((passage, at) => {
    const { label, rows } = passage.item;
    if (label || rows[0].cells.length < 2) return [];
    const models = passages[at + 1]?.item.rows[0].cells.filter(({ text }) => MODEL.test(text));
    const heads = rows[0].cells
      .filter((cell) => models?.some((model) => overlap(cell, model) > 0))
      .flatMap((cell) => makersInCell(passage, cell).filter(({ name }) => name.text === cell.text));
    const sure = heads.filter(({ name }) => isDistinctive(name));
    return heads.length > 1 && sure.length >= heads.length / 2
      ? heads.map((naming) => ({ ...naming, product: null }))
      : [];
  });
}
