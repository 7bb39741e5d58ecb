import type { Row } from '../lines/rows';
import { ADDENDUM_TITLE } from '../wording/addenda';
import { numberFrom } from '../wording/numbers';

/** A letterhead and an address may come before the title. */
const MAX_ROWS_ABOVE = 20;

/** The number in an addendum's title, if these rows start with one. Addendum B is number 2. */
export function addendumNumberOf(rows: Row[]): number | null {
  for (const { text } of rows.slice(0, MAX_ROWS_ABOVE)) {
    // A manual's cover may list the addenda that it has taken in.
    if (/^project manual$/i.test(text)) break;
    const printed = ADDENDUM_TITLE.exec(text.replace(/A D D E N D U M/, 'ADDENDUM'))?.[1] ?? '';
    const number = /^[A-H]$/.test(printed) ? parseInt(printed, 36) - 9 : numberFrom(printed);
    if (number) return number;
  }
  return null;
}
