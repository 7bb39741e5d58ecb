import type { Point, Precision } from '@leads/contract/geography/distance';
import { parseAddress } from './address';
import { agree, townOfZip } from './agreement';
import { findTowns, findZip, type Locality, type Town } from './gazetteer';
import { townKey } from './names';
import { regionCode } from './regions';
import { findStreet, streetKey, type LearnedStreet } from './streets';

export interface Place extends Point {
  /** What was matched, for the screen: "Plano, TX", "Dallas, TX 75201", "Caviar St, Kenai, AK". */
  placeName: string;
  precision: Exclude<Precision, 'exact'>;
  town: string;
  region: string;
}

export interface GeocodedPlace extends Place {
  /** The other towns that the text could mean, most populous first. */
  alternatives: Place[];
}

export interface Geocoder {
  /** Null means "Address not found". */
  geocode(text: string): Promise<GeocodedPlace | null>;
}

export type StreetSource = (town: { town: string; region: string }) => Promise<LearnedStreet[]>;

/** "Washington" alone is the city, but "California" is not the village in Maryland. */
const MIN_POPULATION_TO_SHARE_A_REGIONS_NAME = 100_000;

function townPlace({ name, region, lat, lon }: Locality): Place {
  return { placeName: `${name}, ${region}`, lat, lon, precision: 'town', town: name, region };
}

function townsNamed(name: string | null, region: string | null): Town[] {
  if (!name) return [];
  const least = !region && regionCode(name) ? MIN_POPULATION_TO_SHARE_A_REGIONS_NAME : 0;
  return findTowns(townKey(name), region).filter(({ population }) => population >= least);
}

function streetName(key: string): string {
  return key.replace(/\b(?:[ns][ew]\b|[a-z])/g, (initial) => initial.toUpperCase());
}

/** Looks text up in the bundled gazetteer, and in a town's learned streets if given a source. */
export function createLocalGeocoder(streetsOf?: StreetSource): Geocoder {
  async function refine(place: GeocodedPlace, street: string): Promise<GeocodedPlace> {
    const key = streetKey(street);
    if (!key || !streetsOf) return place;
    const { town, region } = place;
    // Without the streets, as when offline, the town is still an answer, and says that it is one.
    const found = findStreet(key, await streetsOf({ town, region }).catch(() => []));
    if (!found) return place;
    const placeName = `${streetName(found.key)}, ${town}, ${region}`;
    return { ...place, placeName, lat: found.lat, lon: found.lon, precision: 'street' };
  }

  return {
    async geocode(text) {
      const address = parseAddress(text);
      const towns = townsNamed(address.town, address.region);
      const zip = address.zip ? findZip(address.zip) : undefined;
      const zipTown = zip && (towns.length ? towns.find((town) => agree(zip, town)) : zip);
      if (zip && zipTown) {
        const town = townPlace(towns.length ? zipTown : townOfZip(zip));
        const placeName = `${town.placeName} ${zip.code}`;
        const { lat, lon } = zip;
        return refine(
          { ...town, placeName, lat, lon, precision: 'postal', alternatives: [] },
          address.street,
        );
      }
      const [best, ...others] = towns.map(townPlace);
      if (!best) return null;
      // Of two namesakes in one region, a list could not tell which is which.
      const alternatives = others.filter(
        ({ region }, index) => towns.findIndex((town) => town.region === region) === index + 1,
      );
      return refine({ ...best, alternatives }, address.street);
    },
  };
}
