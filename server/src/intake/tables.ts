import type { ImportReport, ImportRequest, Problem } from '@leads/contract/intake/operator-routes';
import type { Generated } from 'kysely';
import type { Instant } from '../database/columns';

export type Tally = Pick<ImportReport, 'projects' | 'documents' | 'rejectedCount' | 'warningCount'>;

export interface IntakeTables {
  imports: {
    id: string;
    request: ImportRequest;
    /** The mapping's name. */
    source: string | null;
    /** Records no Updates and sets off no alerts. */
    isSilent: boolean;
    /** How many of the file's records have been dealt with. */
    cursor: Generated<number>;
    progress: Generated<number>;
    tally: Tally;
    failure: string | null;
    startedAt: Instant;
    finishedAt: Instant | null;
  };
  importKeys: { key: string; row: number; fingerprint: string };
  importProblems: {
    id: Generated<number>;
    importId: string;
    isRejection: boolean;
    problem: Problem;
  };
  streets: {
    region: string;
    townKey: string;
    key: string;
    south: number;
    north: number;
    west: number;
    east: number;
  };
}
