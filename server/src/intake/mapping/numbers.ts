import type { Conventions } from '@leads/contract/intake/operator-routes';
import { BadRecord, quote } from '../bad-record';
import type { Cell } from '../reading/header';

/** "either" where the file gives reason to doubt the point. */
export type DecimalMark = NonNullable<Conventions['decimalMark']> | 'either';

const WITH_POINT = /^[-+]?(?:\d*|[1-9]\d{0,2}([,\s'’])\d{3}(?:\1\d{3})*)(?:\.\d+)?(?:e[-+]?\d+)?$/i;
const swapMarks = (text: string): string =>
  text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));

function readWithPoint(text: string): number | undefined {
  const number = WITH_POINT.test(text) ? parseFloat(text.replace(/[,\s'’]/g, '')) : NaN;
  return Number.isFinite(number) ? number : undefined;
}

/** `mark` decides only what could be read both ways, such as 1,234. */
export function parseAmount(cell: string, mark: DecimalMark): number {
  const text = cell.replace(/^\$\s*|\s?\$$/g, '').replace('−', '-');
  const [withPoint, withComma] = [readWithPoint(text), readWithPoint(swapMarks(text))];
  const number = mark === ',' ? (withComma ?? withPoint) : (withPoint ?? withComma);
  if (number === undefined) throw new BadRecord(`${quote(cell)} is not a number`);
  const isInDollars = cell.startsWith('$') && cell.includes(',');
  if (mark === 'either' && !isInDollars && (withComma ?? number) !== number) {
    throw new BadRecord(
      `${quote(cell)} could be ${withPoint} or ${withComma}. Pass --decimal-mark . or --decimal-mark ,`,
    );
  }
  return number;
}

/** Degrees have no thousands, so either mark is the decimal one. */
export function parseDegrees(cell: Cell): number {
  if (typeof cell === 'number') return cell;
  const text = cell.replace(',', '.').replace('−', '-').replace(/°$/, '');
  if (!/^[-+]?\d{1,3}(?:\.\d+)?(?:e[-+]?\d{1,2})?$/i.test(text)) {
    throw new BadRecord(`${quote(cell)} is not in decimal degrees, like -96.797`);
  }
  return Number(text);
}
