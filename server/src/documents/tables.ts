import type { DocumentState, DocumentType } from '@leads/contract/documents/document';
import type { Generated } from 'kysely';
import type { CalendarDate, Instant, Tsvector } from '../database/columns';

export interface DocumentTables {
  documents: {
    id: string;
    projectId: string;
    type: DocumentType;
    title: string;
    issuedAt: CalendarDate;
    hash: string;
    sizeBytes: number;
    /** Rises whenever indexing starts afresh, so that an earlier job stores nothing more. */
    revision: Generated<number>;
    pageCount: number | null;
    state: DocumentState;
    failure: string | null;
    unreadablePages: Generated<number[]>;
    createdAt: Instant;
  };
  documentPages: { documentId: string; page: number; text: string; boxes: Uint8Array };
  /** What search looks through. Most pages are one passage. */
  documentPassages: {
    projectId: string;
    documentId: string;
    page: number;
    part: number;
    search: Tsvector;
  };
}
