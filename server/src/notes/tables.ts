import type { Target } from '@leads/contract/catalogue/target';
import type { Instant } from '../database/columns';

export interface NoteTables {
  notes: Target & {
    userId: string;
    id: string;
    /** Null marks a deletion, so that an older edit cannot bring the note back unnoticed. */
    body: string | null;
    editId: string;
    updatedAt: Instant;
  };
  /** Every edit received, so that none takes effect twice. */
  noteEdits: {
    userId: string;
    noteId: string;
    editId: string;
    updatedAt: Instant;
    lostBody: string | null;
  };
}
