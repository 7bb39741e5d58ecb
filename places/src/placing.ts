import { distanceMeters, type Point, type Precision } from '@leads/contract/geography/distance';
import { parseAddress, type Address } from './address';
import { agree, townOfZip } from './agreement';
import { findCounty, findZip, type Locality, type Zip } from './gazetteer';
import { countyKey, townKey } from './names';
import { isProvince, statedRegionCode } from './regions';
import { streetKey } from './streets';
import { FAR_FROM_TOWN_METERS, matchTown, type Clues } from './town-matching';

/** What a record says. `address` is a street or a whole address; the other fields win over it. */
export interface Whereabouts {
  address?: string | null;
  town?: string | null;
  region?: string | null;
  postalCode?: string | null;
  county?: string | null;
  lat?: number | null;
  lon?: number | null;
}

export interface Placement {
  town: string | null;
  region: string | null;
  lat: number | null;
  lon: number | null;
  /** "exact" for the publisher's own point; null, like `lat` and `lon`, if it cannot be placed. */
  precision: Exclude<Precision, 'street'> | null;
  streetKey: string | null;
  warnings: string[];
}

/** Where the record's words put it. */
interface Estimate {
  town: string | null;
  region: string | null;
  position?: { point: Point; precision: 'postal' | 'town' };
}

type Warn = (message: string) => void;

const NO_ADDRESS: Address = { street: '', town: null, county: null, region: null, zip: null };

const label = ({ name, region }: Locality): string => `${name}, ${region}`;

function publishedPoint({ lat, lon }: Whereabouts, warn: Warn): Point | null {
  // Publishers write 0 for "unknown".
  if (!lat && !lon) return null;
  if (lat && lon && Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  warn(
    `The coordinates ${lat ?? '(none)'}, ${lon ?? '(none)'} are not a position and were ignored`,
  );
  return null;
}

function readAddress(record: Whereabouts, warn: Warn): Address {
  const text = record.address ?? '';
  const town = record.town?.trim() || null;
  const isBesideTown = town !== null && !text.includes(',');
  const parsed = text ? parseAddress(text, isBesideTown) : NO_ADDRESS;
  const writtenRegion = record.region?.trim();
  const region = writtenRegion ? statedRegionCode(writtenRegion) : null;
  if (writtenRegion && !region) warn(`"${writtenRegion}" is not a state or province`);
  // Spreadsheets drop a ZIP's leading zero.
  const zip = /^(\d{4,5})(?:-?\d{4})?$/.exec(record.postalCode?.trim() ?? '')?.[1];
  // Beside a town column, an address of "Broadway" is a street, though a town has that name too.
  const isStreetOnly = isBesideTown && !parsed.region && !parsed.zip;
  return {
    street: isStreetOnly ? text : parsed.street,
    town: town ?? parsed.town,
    county: record.county?.trim() || parsed.county,
    region: region ?? parsed.region,
    zip: zip?.padStart(5, '0') ?? parsed.zip,
  };
}

function knownZip({ zip, region }: Address, warn: Warn): Zip | undefined {
  if (!zip || (region && isProvince(region))) return undefined;
  const found = findZip(zip);
  if (!found) warn(`${zip} is not a known ZIP code`);
  return found;
}

function atZip(zip: Zip, town: string | null): Estimate {
  const position = { point: zip, precision: 'postal' } as const;
  return { town: town ?? townOfZip(zip).name, region: zip.region, position };
}

function withoutKnownTown({ town }: Address, clues: Clues, warn: Warn): Estimate {
  const { region, county, zip, point } = clues;
  if (zip && (!region || zip.region === region)) return atZip(zip, town);
  if (zip) warn(`ZIP ${zip.code} is in ${label(zip)}, not in ${region}, and was ignored`);
  // Lists often put a county where the town belongs.
  const centre = !point && region && findCounty(county ?? countyKey(town ?? ''), region);
  if (!centre) return { town, region };
  warn('Placed at the centre of its county, for want of a known town');
  return { town, region, position: { point: centre, precision: 'town' } };
}

function estimate(address: Address, clues: Clues, warn: Warn): Estimate {
  const match = address.town ? matchTown(address.town, clues) : null;
  if (!match) return withoutKnownTown(address, clues, warn);

  const { town } = match;
  const { zip, county } = clues;
  const name = match.isExact ? town.name : address.town;
  // The gazetteer may know only another town of the post office's name.
  const isOwnPostOffice = zip?.region === town.region && townKey(zip.name) === townKey(town.name);
  if (zip && (isOwnPostOffice || agree(zip, town))) return atZip(zip, name);
  if (zip) {
    const conflict = `ZIP ${zip.code} is in ${label(zip)}, not ${label(town)}`;
    if (zip.county === county && town.county !== county) {
      warn(`${conflict}; the county agrees with the ZIP`);
      return atZip(zip, null);
    }
    warn(`${conflict}; the town was kept`);
  }
  return { town: name, region: town.region, position: { point: town, precision: 'town' } };
}

/** Decides where a record goes on the map. A publisher's point is kept even when reported. */
export function place(record: Whereabouts): Placement {
  const warnings: string[] = [];
  const warn: Warn = (message) => warnings.push(message);
  const address = readAddress(record, warn);
  const point = publishedPoint(record, warn);
  const county = (address.county && countyKey(address.county)) || null;
  const clues = { region: address.region, county, zip: knownZip(address, warn), point };
  const { town, region, position } = estimate(address, clues, warn);

  const metersAway = point && position ? distanceMeters(point, position.point) : 0;
  if (metersAway > FAR_FROM_TOWN_METERS) {
    warn(`The coordinates are ${Math.round(metersAway / 1000)} km from ${town}`);
  }
  const chosen = point ?? position?.point;
  return {
    town,
    region,
    lat: chosen?.lat ?? null,
    lon: chosen?.lon ?? null,
    precision: point ? 'exact' : (position?.precision ?? null),
    // A doubtful point must not teach where a street is.
    streetKey: point && warnings.length > 0 ? null : streetKey(address.street),
    warnings,
  };
}
