import type { Target } from '@leads/contract/catalogue/target';
import type { SearchDefinition } from '@leads/contract/saved-searches/definition';
import type { Generated, JSONColumnType } from 'kysely';
import type { Instant } from '../database/columns';

export interface SavedSearchTables {
  savedSearches: {
    userId: string;
    id: string;
    isRecent: boolean;
    name: Generated<string>;
    definition: JSONColumnType<SearchDefinition>;
    fingerprint: string;
    /** Null with alerts off. Changes up to this one belong to the silent baseline. */
    alertsAfterChange: number | null;
    newCount: Generated<number>;
    lastRunAt: Instant;
    lastCount: number;
  };
  /** Its other columns are read only by search conditions. */
  catalogueChanges: Target & { id: Generated<number>; importId: string | null };
  /** With a null team, the change concerns every team. */
  documentChanges: {
    id: Generated<number>;
    projectId: string;
    teamId: string | null;
    silent: boolean;
  };
  /** What an alert must not report again. */
  alertMatches: { userId: string; searchId: string; targetId: string };
}
