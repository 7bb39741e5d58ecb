import { fold } from '@leads/contract/text/tokens';

const townWords = new Map(
  Object.entries({
    saint: 'st',
    sainte: 'ste',
    ft: 'fort',
    mt: 'mount',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    is: 'island',
    hts: 'heights',
    spgs: 'springs',
    twp: 'township',
    the: '',
    and: '',
  }),
);

const otherNames = new Map([
  ['newyorkcity', 'newyork'],
  ['nyc', 'newyork'],
  ['quebeccity', 'quebec'],
]);

/** The key of a name that is already folded and split into words. */
export function townKeyOfWords(words: string[]): string {
  const key = words.map((word) => townWords.get(word) ?? word).join('');
  return otherNames.get(key) ?? key;
}

/** One key for every spelling of a town: "St. Louis" and "SAINT LOUIS", "LaSalle" and "La Salle". */
export function townKey(name: string): string {
  return townKeyOfWords(fold(name).split(' '));
}

const COUNTY_TITLES =
  /\b(count(y|ies)|parish|borough|census area|city and|united|region(al)?|district|municipality|of)\b/g;

/** One key for "Waterloo", "Waterloo Region" and "Regional Municipality of Waterloo". */
export function countyKey(name: string): string {
  return townKeyOfWords(fold(name).replace(COUNTY_TITLES, '').split(' '));
}
