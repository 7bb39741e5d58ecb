import type { TargetType, UpdateKind } from '@leads/contract/catalogue/vocabulary';
import type { Generated } from 'kysely';
import type { Instant } from '../database/columns';

export interface UpdateTables {
  updates: {
    id: Generated<number>;
    targetType: TargetType;
    targetId: string;
    /** The project it is about: the target itself, or the company's new project. */
    projectId: string;
    kind: UpdateKind;
    summary: string;
    /** Each team is told what this document means for it, in place of the summary. */
    documentId: string | null;
    importId: string | null;
    createdAt: Instant;
  };
}
