import fc from 'fast-check';
import { encodeCursor } from '../../database/cursor';

export const MARKUP = `=1+1 <img src=x onerror=alert(1)> 50%_\\ "a",'b'; &amp; $1 (?:\r\nX-Extra: 1\u2028`;

const texts = ['', ' ', 'a\0b', 'a\ud800', 'ß'.repeat(2), 'ﷺ'.repeat(190), 'x'.repeat(5000)];
const tricks = [MARKUP, '__proto__', 'constructor', "-' :* & ! |", '\\'];
const numbers = [-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, -(2 ** 53) + 1, 1e308, -1e308];
const numberLike = ['NaN', 'Infinity', '1e999', '0x10', '١٢'];
const days = ['0000-01-01', '0001-01-01', '2027-02-30', '9999-12-31', '275760-09-14'];
const instants = [
  ...days.map((day) => `${day}T00:00:00Z`),
  '0001-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59-14:00',
  '2027-03-01T00:00:00+23:59',
  '2027-03-01T23:59:60Z',
  `2027-03-01T00:00:00.${'1'.repeat(200)}Z`,
];

const nested = (depth) => Array.from({ length: depth }).reduce((inner) => [inner], []);
const otherTypes = [null, undefined, true, 7, 'seven', [], [null], {}, { length: 1 }, nested(500)];

/** A handler may fetch an address, so none is ever made up. */
const generated = fc
  .oneof(fc.constantFrom(...otherTypes), fc.jsonValue(), fc.string({ unit: 'binary' }), fc.double())
  .filter((value) => !URL.canParse(String(JSON.stringify(value)).replaceAll('"', '')));
const pool = fc.sample(generated, 1000);
let drawn = 0;
const draw = (count) => Array.from({ length: count }, () => pool[drawn++ % pool.length]);

/** Every shape of position that a list uses, with one part wrong. */
export function forgedCursors() {
  const good = '2027-03-01T00:00:00Z';
  return [
    ...instants.flatMap((instant) => [
      [instant, 'a'],
      [instant, 1],
    ]),
    ...[...numbers.slice(-5), 'a\0b', 'a\ud800'].flatMap((value) => [
      [good, value],
      [value, value, 'a'],
    ]),
  ].map(encodeCursor);
}

/** What a schema is likeliest to let through in place of `right`, and a few values of any type. */
export function wrongValuesFor(right) {
  const own =
    typeof right === 'number'
      ? [...numbers, ...numberLike]
      : typeof right !== 'string'
        ? [null]
        : /^\d{4}-\d\d-\d\d/.test(right)
          ? [...(right.length > 10 ? instants : days)]
          : [...texts, ...tricks];
  return [...own, ...draw(Number(process.env.WRONG_VALUES ?? 2))];
}

/** The path to each value within `value`, containers included. */
export function pathsIn(value, path = []) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))];
}

export const valueAt = (value, path) => path.reduce((inner, key) => inner[key], value);

export function withValue(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: withValue(value?.[key], rest, replacement) });
}

/** `value`, once for each wrong value in each of its places. */
export const spoiled = (value, paths = pathsIn(value)) =>
  paths.flatMap((path) =>
    wrongValuesFor(valueAt(value, path)).map((wrong) => withValue(value, path, wrong)),
  );
