import { distanceMeters, type Point } from '@leads/contract/geography/distance';
import { agree, nearest } from './agreement';
import { findCounty, findTowns, type Town, type Zip } from './gazetteer';
import { townKey } from './names';
import { isProvince } from './regions';

/** What else a record says about where it is. */
export interface Clues {
  region: string | null;
  /** A county key. */
  county: string | null;
  zip: Zip | undefined;
  point: Point | null;
}

export interface TownMatch {
  town: Town;
  /** False where the text only mentions the town, as "Surrey to Langley" does. */
  isExact: boolean;
}

export const FAR_FROM_TOWN_METERS = 50_000;
/** With no region to go by, "Houston" is the one in Texas, but "Springfield" is anyone's guess. */
const DOMINANCE = 10;
const HAMLET_POPULATION = 1000;

const TITLE = /^(?:city|town|village|district|municipality|borough) of /i;
const VICINITY = /^(?:near|greater|metro|downtown) | (?:area|region|vicinity)$/gi;
const BETWEEN_TOWNS = /[,;/&()]| (?:to|and|or) | ?[-–] ?/i;

function choose(name: string, { region, county, zip, point }: Clues): Town | undefined {
  const towns = findTowns(townKey(name), region);
  const [largest, runnerUp] = towns;
  if (!largest || !runnerUp) return largest;
  const closest = point && nearest(towns, point);
  const isClear = region !== null || largest.population >= DOMINANCE * runnerUp.population;
  return (
    (closest && distanceMeters(closest, point) < FAR_FROM_TOWN_METERS ? closest : undefined) ??
    towns.find((town) => zip && agree(zip, town)) ??
    towns.find((town) => town.county === county) ??
    (isClear ? largest : undefined)
  );
}

/** Whether the record's county shows that it means another place of the town's name. */
function isNamesake(town: Town, { region, county, zip }: Clues): boolean {
  if (!region || !county || !town.county || town.county === county) return false;
  // "Niagara" in the region of Niagara is that region, not Toronto's neighbourhood.
  if (townKey(town.name) === county && isProvince(region)) return true;
  if (zip || town.population > HAMLET_POPULATION) return false;
  const centre = findCounty(county, region);
  return centre !== undefined && distanceMeters(centre, town) > FAR_FROM_TOWN_METERS;
}

/** The town that a text names, or else the first that it mentions. */
export function matchTown(text: string, clues: Clues): TownMatch | null {
  const named = choose(text, clues) ?? choose(text.replace(TITLE, ''), clues);
  if (named && isNamesake(named, clues)) return null;
  if (named) return { town: named, isExact: true };
  if (!clues.region) return null;
  // A hyphen may be part of a name, so the parts between commas get their turn first.
  const town = [...text.split(','), ...text.split(BETWEEN_TOWNS)]
    .map((part) => choose(part.trim().replace(VICINITY, ''), clues))
    .find((part) => part && (!clues.county || part.county === clues.county));
  return town ? { town, isExact: false } : null;
}
