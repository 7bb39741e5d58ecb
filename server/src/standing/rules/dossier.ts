import type { DocumentState, DocumentType } from '@leads/contract/documents/document';
import type { Reading } from '@leads/contract/reading/reading';
import type { Standing } from '@leads/contract/standing/standing';

export interface ReadDocument extends Reading {
  id: string;
  title: string;
  type: DocumentType;
  state: DocumentState;
  pageCount: number | null;
  unreadablePages: number[];
}

export interface BidHistory {
  bidDate: string | null;
  /** Oldest first. */
  bidMoves: { fromDate: string; movedOn: string }[];
}

/** All that is known of a project, whichever team asks. */
export interface Dossier extends BidHistory {
  /** In the order in which they were issued. */
  documents: ReadDocument[];
}

export interface PageText {
  documentId: string;
  page: number;
  text: string;
}

export interface Correction {
  brandId: string;
  section: string | null;
  standing: Standing;
  by: string;
  at: string;
}
