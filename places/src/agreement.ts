import { distanceMeters, type Point } from '@leads/contract/geography/distance';
import { findTowns, type Locality, type Town, type Zip } from './gazetteer';
import { townKey } from './names';

const NEIGHBOUR_METERS = 5_000;
const SAME_COUNTY_METERS = 30_000;
const SAME_NAME_METERS = 100_000;

/** Whether one address can have both. A post office often serves the towns around its own. */
export function agree(zip: Zip, town: Town): boolean {
  if (zip.region !== town.region) return false;
  const meters = distanceMeters(zip, town);
  if (meters <= NEIGHBOUR_METERS) return true;
  if (meters <= SAME_COUNTY_METERS && (!town.county || town.county === zip.county)) return true;
  return meters <= SAME_NAME_METERS && townKey(zip.name) === townKey(town.name);
}

export function nearest(towns: Town[], point: Point): Town | undefined {
  return [...towns].sort((a, b) => distanceMeters(a, point) - distanceMeters(b, point))[0];
}

/** The post office's town as the gazetteer spells it: "St. Louis", where the ZIP has "Saint Louis". */
export function townOfZip(zip: Zip): Locality {
  return nearest(findTowns(townKey(zip.name), zip.region), zip) ?? zip;
}
