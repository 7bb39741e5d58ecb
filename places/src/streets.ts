import type { Point } from '@leads/contract/geography/distance';
import { fold } from '@leads/contract/text/tokens';

/** A street of one town, at the position of records whose publisher gave coordinates. */
export interface LearnedStreet extends Point {
  key: string;
}

/** Maps every spelling in a group to the group's first. */
function spellings(groups: string): Map<string, string> {
  return new Map(
    groups.split(',').flatMap((group) => {
      const words = group.trim().split(' ');
      return words.map((word) => [word, words[0] ?? word]);
    }),
  );
}

const suffixes = spellings(`st street str, ave avenue av, blvd boulevard boul, rd road, dr drive,
  ln lane, ct court crt, cir circle, pl place, plz plaza, sq square, ter terrace terr, trl trail,
  cres crescent, way, loop, pkwy parkway pky, hwy highway, fwy freeway frwy, expy expressway expwy,
  tpke turnpike, rte route`);
const directions = spellings(`n north, s south, e east, w west,
  ne northeast, nw northwest, se southeast, sw southwest`);
const nameWords = spellings(`st saint, ft fort, mt mount, 1 first, 2 second, 3 third, 4 fourth,
  5 fifth, 6 sixth, 7 seventh, 8 eighth, 9 ninth, 10 tenth`);

const UNIT =
  /(?:\b(?:suite|ste|unit|apt|floor|fl|room|rm|bldg|building)\b\.?\s{0,3}(?:no\b[.:]?)?\s{0,3}#?|#)\s{0,3}(?:[a-z]?-?\d\w*|[a-z]\b)|\b\d+(?:st|nd|rd|th) floor\b/i;
const HOUSE_NUMBER = /^\d+[a-z]?(?:\s*[-–]\s*\d+[a-z]?)*(?:\s+1\/2)?(?:\s+|$)/i;
const NOT_ONE_STREET = /\bbox\s+\d|\s(?:and|at)\s|[&@]/i;
const ORDINAL = /^(\d+)(?:st|nd|rd|th)$/;

export const isSuffix = (word: string): boolean => suffixes.has(word);
export const isDirection = (word: string): boolean => directions.has(word);

function standardWord(word: string): string {
  return (
    suffixes.get(word) ?? directions.get(word) ?? nameWords.get(word) ?? word.replace(ORDINAL, '$1')
  );
}

function withoutUnit(line: string): string {
  const unit = UNIT.exec(line);
  if (!unit) return line;
  return (line.slice(0, unit.index) || line.slice(unit[0].length).replace(/^[\s-]+/, '')).trim();
}

function withoutHouseNumber(line: string): string {
  const rest = line.replace(HOUSE_NUMBER, '');
  // In "90 Avenue" the number is the street's name.
  return isSuffix(fold(rest)) ? line : rest;
}

/**
 * One key for every way of writing a street: "401 West 164th Street, Suite 2" and "W 164 St" both
 * give "w 164 st". Null for post boxes and crossings. `street` must not include the town.
 */
export function streetKey(street: string): string | null {
  const lines = street
    .split(',')
    .map((line) => withoutUnit(line.trim()))
    .filter((line) => /\p{L}/u.test(line));
  // A building's name may come before the line with the house number.
  const line = lines.find((candidate) => HOUSE_NUMBER.test(candidate)) ?? lines[0];
  if (!line || NOT_ONE_STREET.test(line)) return null;
  return fold(withoutHouseNumber(line)).split(' ').map(standardWord).join(' ') || null;
}

const MIN_PREFIX_LENGTH = 3;

/**
 * The learned street that a key names or begins: "oak" finds "oak st" first, then "n oak st",
 * then "oakley ave".
 */
export function findStreet(key: string, streets: LearnedStreet[]): LearnedStreet | null {
  const undirected = (name: string) => name.replace(/^(?:[ns][ew]?|[ew]) /, '');
  // "1" does not begin "164 st", and "oak st" does not begin "oak station rd".
  const mayBeCutShort =
    key.length >= MIN_PREFIX_LENGTH && !/\d$/.test(key) && !isSuffix(key.split(' ').at(-1) ?? '');
  const tests = [
    (name: string) => name === key,
    (name: string) => name.startsWith(`${key} `),
    (name: string) => `${undirected(name)} `.startsWith(`${key} `),
    (name: string) => mayBeCutShort && undirected(name).startsWith(key),
    (name: string) => mayBeCutShort && name.startsWith(key),
  ];
  for (const test of tests) {
    const [shortest] = streets
      .filter((street) => test(street.key))
      .sort((a, b) => a.key.length - b.key.length || (a.key < b.key ? -1 : 1));
    if (shortest) return shortest;
  }
  return null;
}
