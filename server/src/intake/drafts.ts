import type { Role } from '@leads/contract/catalogue/vocabulary';
import { place, type Whereabouts } from '@leads/places/placing';
import { isProvince } from '@leads/places/regions';
import type { Selectable } from 'kysely';
import { projectSearchVector } from '../catalogue/search-text';
import type { Tables } from '../database/schema';
import { quote } from './bad-record';
import { firmKey } from './firm-names';
import type { FirmRecord, RecordOf } from './records';
import type { StreetAddress } from './streets';

// Whatever can be worked out from a record alone, before the database is asked anything.

export type Warn = (message: string) => void;

export type ProjectRow = Omit<
  Selectable<Tables['projects']>,
  'documentCount' | 'createdAt' | 'updatedAt'
>;

export interface FirmDraft extends StreetAddress {
  role: Role;
  name: string;
  matchKey: string;
  phone: string | null;
  website: string | null;
}

export interface ProjectDraft {
  /** The project as it would be if it were new. */
  fresh: ProjectRow;
  /** The fields that the record gives. The others erase nothing. */
  given: string[];
  streetKey: string | null;
  firms: FirmDraft[];
}

export interface CompanyDraft extends StreetAddress {
  record: RecordOf<'companies'>;
}

function locate(record: Whereabouts, warn: Warn): StreetAddress {
  const { town, region, lat, lon, precision, streetKey, warnings } = place(record);
  warnings.forEach(warn);
  const written = [record.address, record.town].filter(Boolean).join(', ');
  if (precision === null && written) {
    warn(`${quote(written)} is not a known place, so it gives no position on the map`);
  }
  return {
    position: { address: record.address ?? '', town, region, lat, lon, precision },
    streetKey,
  };
}

function draftFirm(record: FirmRecord, projectRegion: string | null, warn: Warn): FirmDraft {
  const { role, name, phone = null, website = null } = record;
  const { position, streetKey } = locate(record, (message) => warn(`${name}: ${message}`));
  position.region ??= projectRegion;
  return { role, name, matchKey: firmKey(name), phone, website, position, streetKey };
}

export function draftProject(
  record: RecordOf<'projects'>,
  firms: FirmRecord[],
  warn: Warn,
): ProjectDraft {
  const { position, streetKey } = locate(record, warn);
  const fresh = {
    id: record.id,
    title: record.title,
    stage: record.stage,
    valueMin: record.valueMin ?? null,
    valueMax: record.valueMax ?? null,
    currency: record.currency ?? (isProvince(position.region ?? '') ? 'CAD' : 'USD'),
    buildingType: record.buildingType || null,
    bidDate: record.bidDate ?? null,
    bidTime: record.bidTime ?? null,
    description: record.description ?? '',
    ...position,
    search: '',
  };
  fresh.search = projectSearchVector(fresh);
  return {
    fresh,
    given: Object.keys(record),
    streetKey,
    firms: firms.map((firm) => draftFirm(firm, position.region, warn)),
  };
}

export function draftCompany(record: RecordOf<'companies'>, warn: Warn): CompanyDraft {
  return { record, ...locate(record, warn) };
}
