import type { Deadline, Mention, Section, StatedBidDate } from '@leads/contract/reading/reading';

interface Placed {
  projectId: string;
  documentId: string;
  /** Its place in the reading's list, which is in the document's order. */
  position: number;
}

export interface ReadingTables {
  documentSections: Placed & Section;
  documentMentions: Placed & Mention;
  documentDeadlines: Placed & Deadline;
  documentBidDates: Placed & StatedBidDate;
}
