import { distanceMeters, type Point } from '@leads/contract/geography/distance';
import type tables from '@leads/places/tables';
import type { Locality, Town, Zip } from '../src/gazetteer';
import { townKey } from '../src/names';
import { groupBy, readTowns, readZips } from './sources';

const MAX_COUNTY_RADIUS_METERS = 50_000;

const identity = ({ name, region }: Locality): string => `${townKey(name)} ${region}`;

function centreOf(points: Point[]): Point {
  const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
  return { lat: mean(points.map(({ lat }) => lat)), lon: mean(points.map(({ lon }) => lon)) };
}

/** Villages and districts that have a post office but are missing from the list of towns. */
function postTowns(zips: Zip[], towns: Town[]): Town[] {
  const listed = new Set(towns.map(identity));
  return [...groupBy(zips, identity)].flatMap(([name, group]) =>
    group[0] && !listed.has(name) ? { ...group[0], ...centreOf(group), population: 0 } : [],
  );
}

function compactCounties(towns: Town[]): Locality[] {
  const inCounties = towns.filter(({ county }) => county);
  const groups = groupBy(inCounties, ({ county, region }) => `${county} ${region}`);
  return [...groups.values()].flatMap((group) => {
    const centre = centreOf(group);
    const isCompact = group.every(
      (town) => distanceMeters(town, centre) < MAX_COUNTY_RADIUS_METERS,
    );
    return group[0] && group.length > 1 && isCompact ? { ...group[0], ...centre } : [];
  });
}

/** Three decimals are about 100 m, which is finer than the centre of a town is known. */
const position = ({ lat, lon }: Point): string[] => [lat.toFixed(3), lon.toFixed(3)];
const fields = (row: Locality): string[] => [row.name, row.region, row.county, ...position(row)];

function table(rows: (string | number)[][]): string {
  return rows
    .map((row) => row.join('|'))
    .sort()
    .join('\n');
}

export function allTowns(zips = readZips()): Town[] {
  const listed = readTowns();
  return [...listed, ...postTowns(zips, listed)];
}

export function buildTables(): typeof tables {
  const zips = readZips();
  const towns = allTowns(zips);
  return {
    towns: table(towns.map((town) => [townKey(town.name), ...fields(town), town.population])),
    zips: table(zips.map((zip) => [zip.code, ...fields(zip)])),
    counties: table(
      compactCounties(towns).map((row) => [row.county, row.region, ...position(row)]),
    ),
  };
}
