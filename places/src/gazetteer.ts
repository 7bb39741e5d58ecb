import type { Point } from '@leads/contract/geography/distance';
import tables from '@leads/places/tables';

/** A town, or a ZIP code under the name of its post office. */
export interface Locality extends Point {
  name: string;
  region: string;
  /** A county key; empty for a city that spans several. */
  county: string;
}

export interface Town extends Locality {
  population: number;
}

export interface Zip extends Locality {
  code: string;
}

export interface County extends Point {
  region: string;
}

function firstAtOrAfter(lines: string[], text: string): number {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((lines[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Parses only the rows that are asked for, so that loading costs a phone next to nothing. */
function lookup<Row>(table: string, parse: (fields: string[]) => Row): (key: string) => Row[] {
  const lines = table.split('\n');
  const parsed = new Map<string, Row[]>();
  return (key) => {
    const known = parsed.get(key);
    if (known) return known;
    const rows = lines
      .slice(firstAtOrAfter(lines, `${key}|`), firstAtOrAfter(lines, `${key}|\uffff`))
      .map((line) => parse(line.split('|')));
    if (rows.length > 0) parsed.set(key, rows);
    return rows;
  };
}

function locality([, name = '', region = '', county = '', lat, lon]: string[]): Locality {
  return { name, region, county, lat: Number(lat), lon: Number(lon) };
}

const townRows = lookup<Town>(tables.towns, (fields) => ({
  ...locality(fields),
  population: Number(fields[6]),
}));
const zipRows = lookup<Zip>(tables.zips, (fields) => ({
  ...locality(fields),
  code: fields[0] ?? '',
}));
const countyRows = lookup<County>(tables.counties, ([, region = '', lat, lon]) => ({
  region,
  lat: Number(lat),
  lon: Number(lon),
}));

/** The towns with a key, in one region if given, most populous first. */
export function findTowns(key: string, region: string | null): Town[] {
  return townRows(key)
    .filter((town) => region === null || town.region === region)
    .sort((a, b) => b.population - a.population);
}

export function findZip(code: string): Zip | undefined {
  return zipRows(code)[0];
}

/** Knows only counties small enough for their centre to say where something is. */
export function findCounty(key: string, region: string): County | undefined {
  return countyRows(key).find((county) => county.region === region);
}
