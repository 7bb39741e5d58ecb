import { isRuledOut } from './evidence';
import type { Name } from './names';
import type { Naming, Passage } from './passages';
import { makersInCell } from './tables';

/** A quantity, an item, and its maker in the last cell. */
const SET_ROW = /^\d{1,2}(?:[ -]1\/2)?\s(?=.{0,40}[A-Za-z]{3}).*\t/;
const CODE = /^[A-Z]{2,3}$/;
/** Before a name in a legend: "SUM  ", "(SUM) ", "SM - ". */
const CODE_BEFORE = /(?:^|\t)\(?([A-Z][A-Z\d]{1,2})(?:\) ?| ?[-–=:]\s|\s)$/;
const CODE_AFTER = /^(?: \(|\t)([A-Z]{2,3})(?:\)|\t|$)/;

export function isSetRow({ item }: Passage): boolean {
  return item.part !== 1 && item.rows[0].cells.length > 1 && SET_ROW.test(item.rows[0].text);
}

function lastCellOf({ item }: Passage): string {
  return item.rows[0].cells.at(-1)?.text ?? '';
}

/** "SMT" is short for "Summit": its letters come in order, from the first. */
function isShortFor(code: string, { text }: Name): boolean {
  return new RegExp(`^${[...code.replace(/\d/g, '')].join('.*')}`, 'i').test(text);
}

function legendEntries(passage: Passage, codes: ReadonlySet<string>): Naming[] {
  const { text, names } = passage;
  const isExplained = (name: Name): boolean => {
    const code =
      CODE_BEFORE.exec(text.slice(Math.max(name.start - 9, 0), name.start)) ??
      CODE_AFTER.exec(text.slice(name.end));
    return code?.[1] !== undefined && codes.has(code[1]) && isShortFor(code[1], name);
  };
  return names
    .filter((name) => !isRuledOut(name) && isExplained(name))
    .map((name) => ({ passage, name, product: null }));
}

/** Whether a maker is only a set's code, which the legend spells out. */
export function isSetCode({ passage, name }: Naming): boolean {
  const isInSet = isSetRow(passage) || passage.item.rows[0].cells.length > 2;
  return isInSet && CODE.test(name.text) && lastCellOf(passage) === name.text;
}

/** The makers that door hardware sets name, outright or through a legend of codes. */
export function hardwareMakers(passages: Passage[]): Naming[] {
  const rows = new Set(passages.filter(isSetRow));
  if (rows.size === 0) return [];
  const codes = new Set([...rows].map((row) => lastCellOf(row).split(' ').at(-1) ?? ''));
  return passages.flatMap((passage) => {
    const last = passage.item.rows[0].cells.at(-1);
    if (!last || !rows.has(passage)) return legendEntries(passage, codes);
    const named = passage.item.part === 2 ? [] : makersInCell(passage, last);
    return named
      .filter(({ name }) => name.text === last.text)
      .map((naming) => ({ ...naming, product: null }));
  });
}
