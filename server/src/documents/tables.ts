import type { DocumentState, DocumentType } from '@leads/contract/documents/document';
import type { Generated } from 'kysely';
import type { CalendarDate, Instant, Tsvector } from '../database/columns';
import type { StoredPage } from './indexed-page';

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
    /** An OCR job is queued or running. */
    awaitsOcr: Generated<boolean>;
    reindexing: Generated<boolean>;
    /** Of the reader that made its stored reading. Null while it has none. */
    readerVersion: number | null;
    addendumNumber: number | null;
    createdAt: Instant;
  };
  documentPages: StoredPage & { documentId: string; source: 'text' | 'ocr'; awaitsOcr: boolean };
  /** What search looks through. Most pages are one passage. */
  documentPassages: {
    projectId: string;
    documentId: string;
    page: number;
    part: number;
    search: Tsvector;
    pairs: number[];
  };
}
