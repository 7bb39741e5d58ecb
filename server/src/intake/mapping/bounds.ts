import { BadRecord, quote } from '../bad-record';
import type { Cell } from '../reading/header';
import { parseAmount, type DecimalMark } from './numbers';

export interface Bounds {
  valueMin?: number;
  valueMax?: number;
}

const SCALE = /(?<=\d) ?(?:(k|thousand)|(mm?|mil|million)|bn?|billion)$/i;
const AT_MOST = /^(?:under|below|less than|up to|<=?|≤) ?(.+)$/i;
const AT_LEAST = /^(?:over|above|(?:more|greater) than|at least|>=?|≥) ?(.+)$|^(.+?) ?\+$/i;
/** A dash after an "e" belongs to an exponent. */
const RANGE = /^(?:between |from )?(.*?[^e ])(?: ?[-–—] ?| to | and )(.+)$/i;
const THREE_DECIMALS = /\.\d{3}\b/;

function readFigure(text: string, mark: DecimalMark | undefined, unit: number) {
  const [word, thousand, million] = SCALE.exec(text) ?? [];
  const scale = word ? (thousand ? 1e3 : million ? 1e6 : 1e9) : undefined;
  const digits = word ? text.slice(0, -word.length) : text;
  // Dollars have no third decimal, so the point in 950.000 probably parts thousands.
  const isInDoubt = (scale ?? unit) === 1 && THREE_DECIMALS.test(digits);
  return { figure: parseAmount(digits, mark ?? (isInDoubt ? 'either' : '.')), scale };
}

const times = (figure: number, scale: number): number => Math.round(figure * scale * 100) / 100;

/** Reads an amount or a range. A scale in the cell, as in "$1.2M", takes the place of `unit`. */
export function parseBounds(cell: Cell, mark: DecimalMark | undefined, unit: number): Bounds {
  const amount = (text: string): number => {
    const { figure, scale = unit } = readFigure(text, mark, unit);
    return times(figure, scale);
  };
  const exactly = (value: number): Bounds => ({ valueMin: value, valueMax: value });
  if (typeof cell === 'number' || /^\d+$/.test(cell)) return exactly(times(Number(cell), unit));

  const [, atMost] = AT_MOST.exec(cell) ?? [];
  if (atMost) return { valueMax: amount(atMost) };
  const [, over, atLeast = over] = AT_LEAST.exec(cell) ?? [];
  if (atLeast) return { valueMin: amount(atLeast) };
  const [, from, to] = RANGE.exec(cell) ?? [];
  if (!from || !to) return exactly(amount(cell));

  const [low, high] = [readFigure(from, mark, unit), readFigure(to, mark, unit)];
  const sharedScale = low.scale || low.figure >= 1000 ? undefined : high.scale;
  const valueMin = sharedScale ? times(low.figure, sharedScale) : amount(from);
  const valueMax = amount(to);
  if (valueMin > valueMax) throw new BadRecord(`${quote(cell)} is not a range, like $500K - $1M`);
  return { valueMin, valueMax };
}
