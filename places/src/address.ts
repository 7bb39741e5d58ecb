import { fold } from '@leads/contract/text/tokens';
import { findTowns } from './gazetteer';
import { townKey, townKeyOfWords } from './names';
import { regionCode, statedRegionCode } from './regions';
import { isDirection, isSuffix } from './streets';

export interface Address {
  street: string;
  town: string | null;
  county: string | null;
  region: string | null;
  zip: string | null;
}

const COUNTRY =
  /(?:^|[\s,])(?:u\.?s\.?a?\.?|united states(?: of america)?|(?<!little |la )canada)$/i;
/** After a province or its postal code, CA is not California. */
const CANADA_AS_CA =
  /(?<=[ ,](?:AB|BC|MB|NB|NL|NS|NT|NU|ON|PE|QC|SK|YT|[A-Z]\d[A-Z] ?\d[A-Z]\d)),? CAN?$/;
/** Spreadsheets drop the zero that ZIP codes begin with in these states. CT may be a court. */
const SHORT_ZIP = /(?<=[ ,](?:MA|ME|NH|NJ|RI|VT),? )\d{4}$|(?<=, ?CT,? )6\d{3}$/;
const ZIP = /(?:^|[\s,])(\d{5})(?:-?\d{4})?$/;
const ENDS_BEFORE_A_NUMBER = /(?:\b(?:box|suite|ste|unit|apt|room|no)\.?|#)$/i;
const CANADIAN_POSTAL_CODE = /(?:^|[\s,])[a-z]\d[a-z](?:[ -]?\d[a-z]\d)?$/i;
const COUNTY = /\s(?:county|parish)$/i;
const MAX_REGION_WORDS = 3;
const MAX_TOWN_WORDS = 5;
const MAX_TOWN_LINES = 8;

const isTown = (name: string, region: string | null): boolean =>
  findTowns(townKey(name), region).length > 0;

/** Whether the words before a town could be a whole street, as "100 N" could not. */
function isStreet(words: string[], mustLookFinished: boolean): boolean {
  const named = words.slice(/^\d/.test(words[0] ?? '') ? 1 : 0).filter((w) => !isDirection(w));
  const last = named.at(-1);
  if (!last || !mustLookFinished) return Boolean(last);
  return named.length > 1 && (isSuffix(last) || /^\d/.test(last));
}

/** Parts "227 Caviar St Kenai", which has no comma to go by, before the longest town name. */
function splitBeforeTown(line: string, region: string | null, isCautious: boolean) {
  const words = line.split(' ');
  const folded = words.map(fold);
  for (let at = Math.max(1, words.length - MAX_TOWN_WORDS); at < words.length; at++) {
    const name = folded.slice(at).join(' ');
    if (isSuffix(name) || !isStreet(folded.slice(0, at), isCautious)) continue;
    if (findTowns(townKeyOfWords(name.split(' ')), region).length > 0) {
      return { street: words.slice(0, at).join(' '), town: words.slice(at).join(' ') };
    }
  }
  return null;
}

/** Reads the lines before the region, if they end in a known town. */
function readKnownTown(lines: string[], region: string | null, isCautious: boolean) {
  // A name may hold commas, as "Stambaugh, Iron River" does.
  for (let at = Math.max(0, lines.length - MAX_TOWN_LINES); at < lines.length; at++) {
    const town = lines.slice(at).join(', ');
    const isStreetLine = at < lines.length - 1 && /\d/.test(lines[at] ?? '');
    if (!isStreetLine && isTown(town, region))
      return { street: lines.slice(0, at).join(', '), town };
  }
  const last = lines.at(-1) ?? '';
  const before = lines.slice(0, -1);
  const mayHoldStreet = before.length === 0 || /\d/.test(last);
  const split = mayHoldStreet ? splitBeforeTown(last, region, isCautious) : null;
  return split && { street: [...before, split.street].join(', '), town: split.town };
}

/** Every way in which the last words can name a region, longest first. */
function regionReadings(lines: string[]) {
  const words = (lines.at(-1) ?? '').split(' ');
  const readings = [];
  for (let at = Math.max(0, words.length - MAX_REGION_WORDS); at < words.length; at++) {
    const written = words.slice(at).join(' ');
    const region = at === 0 && lines.length > 1 ? statedRegionCode(written) : regionCode(written);
    if (!region) continue;
    const rest = [...lines.slice(0, -1), words.slice(0, at).join(' ')].filter(Boolean);
    // Ontario's Norfolk County is a town.
    const isCounty = COUNTY.test(rest.at(-1) ?? '') && !isTown(rest.at(-1) ?? '', region);
    const county = isCounty ? (rest.pop() ?? null) : null;
    // "Ct" and "NE" end streets as well as addresses.
    const isStreetWord = at > 0 && (isSuffix(fold(written)) || isDirection(fold(written)));
    readings.push({ region, county, rest, isSetApart: at === 0, isStreetWord });
  }
  return readings;
}

function readLines(
  lines: string[],
  hadPostalCode: boolean,
  isBesideTown: boolean,
): Omit<Address, 'zip'> {
  const readings = regionReadings(lines);
  const streetOnly = { street: lines.join(', '), town: null, county: null, region: null };
  if (isBesideTown && !hadPostalCode && readings.length === 0) return streetOnly;
  for (const { region, county, rest, isStreetWord } of readings) {
    const found = readKnownTown(rest, region, isStreetWord && !hadPostalCode);
    if (found) return { ...found, county, region };
  }

  const reading = readings.find(
    ({ isSetApart, isStreetWord }) => isSetApart || (hadPostalCode && !isStreetWord),
  );
  // With nothing but a street before them, "New York" and "Washington" are towns.
  const before = fold(reading?.rest.at(-1) ?? '');
  const followsName = /^\D+$/.test(before) && !isSuffix(before.split(' ').at(-1) ?? '');
  const found = followsName ? null : readKnownTown(lines, null, true);
  if (found) return { ...found, county: null, region: null };
  if (!reading) return streetOnly;

  const { region, county, rest } = reading;
  const isUnknownTown =
    followsName &&
    !isSuffix(
      fold(rest.at(-1) ?? '')
        .split(' ')
        .at(-1) ?? '',
    );
  const town = isUnknownTown ? (rest.pop() ?? null) : null;
  return { street: rest.join(', '), town, county, region };
}

/**
 * Reads from the end, where the ZIP, region and town are, so a street's name cannot mislead.
 * @param isBesideTown Spares the search for a town in a text that has no region or postal code.
 */
export function parseAddress(text: string, isBesideTown = false): Address {
  const trim = (rest: string) => rest.replace(/[ ,.]{1,4}$/, '');
  const oneLine = text.trim().replace(/[\n;]/g, ',').replace(/\s+/g, ' ');
  const whole = trim(trim(oneLine).replace(COUNTRY, '').replace(CANADA_AS_CA, '')).replace(
    SHORT_ZIP,
    '0$&',
  );
  const postal = ZIP.exec(whole) ?? CANADIAN_POSTAL_CODE.exec(whole);
  const isPostal = postal !== null && !ENDS_BEFORE_A_NUMBER.test(whole.slice(0, postal.index));
  const lines = (isPostal ? whole.slice(0, postal.index) : whole)
    .split(',')
    .map((line) => line.trim())
    .filter(Boolean);
  const { street, town, county, region } = readLines(lines, isPostal, isBesideTown);
  return { street, town, county, region, zip: (isPostal && postal[1]) || null };
}
