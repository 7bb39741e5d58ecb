import type { Instant } from '../database/columns';

export interface UpkeepTables {
  /** Stored files that nothing referred to when they were last looked at. */
  unusedFiles: { hash: string; noticedAt: Instant; isGoing: boolean };
}
