import type { CompanyType, Role, Stage } from '@leads/contract/catalogue/vocabulary';
import type { Precision } from '@leads/contract/geography/distance';
import type { Generated } from 'kysely';
import type { CalendarDate, Instant, Tsvector } from '../database/columns';

interface Listed {
  id: string;
  address: string;
  town: string | null;
  region: string | null;
  lat: number | null;
  lon: number | null;
  precision: Precision | null;
  createdAt: Instant;
  updatedAt: Instant;
  search: Tsvector;
}

export interface CatalogueTables {
  projects: Listed & {
    title: string;
    stage: Stage;
    valueMin: number | null;
    valueMax: number | null;
    currency: string;
    buildingType: string | null;
    bidDate: CalendarDate | null;
    bidTime: string | null;
    description: string;
    documentCount: Generated<number>;
  };
  projectListings: { projectId: string; source: string; lastListedAt: Instant };
  companies: Listed & {
    name: string;
    /** The name without case, punctuation or legal suffix. */
    matchKey: string;
    type: CompanyType;
    website: string | null;
    phone: string | null;
    /** These three are null unless a record gave them. */
    preferredBuildingTypes: string[] | null;
    specifiedProducts: string[] | null;
    avgProjectValue: number | null;
    avgProjectCurrency: string | null;
  };
  contacts: {
    id: string;
    companyId: string;
    name: string;
    title: string;
    phone: string | null;
    email: string | null;
  };
  participations: {
    projectId: string;
    companyId: string;
    role: Role;
    contactId: string | null;
    interestedSince: CalendarDate | null;
  };
}
