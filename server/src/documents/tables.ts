import type { DocumentState, DocumentType } from '@leads/contract/documents/document';
import type { Generated } from 'kysely';
import type { CalendarDate, Instant } from '../database/columns';

export interface DocumentTables {
  documents: {
    id: string;
    projectId: string;
    type: DocumentType;
    title: string;
    issuedAt: CalendarDate;
    hash: string;
    sizeBytes: number;
    pageCount: number | null;
    state: DocumentState;
    failure: string | null;
    unreadablePages: Generated<number[]>;
    createdAt: Instant;
  };
}
