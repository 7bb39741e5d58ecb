import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { Instant } from '../database/columns';

export type RetiredKind = TargetType | 'document' | 'contact';

export interface CurationTables {
  retirements: {
    /** Of a contact only a digest, since a list may make its ids from names. */
    id: string;
    kind: RetiredKind;
    name: string;
    /** Never itself merged away. Null for what was withdrawn or erased. */
    survivorId: string | null;
    /** These two know a withdrawn document again when it comes without its id. */
    projectId: string | null;
    hash: string | null;
    retiredAt: Instant;
  };
  /** Each of the records that feed one merged project or company, as it was last imported. */
  mergedRecords: { id: string; kind: TargetType; lastSaid: Record<string, unknown> };
}
