import { SEARCH_NOT_READY_MESSAGE, type ProjectDocument } from '@leads/contract/documents/document';
import { namePages } from '@leads/contract/documents/page-names';

/** What search cannot see of a document, and why. */
export function searchCaveat(document: ProjectDocument): string | undefined {
  const { state, failure, indexed, unreadablePages, awaitsOcr } = document;
  if (state === 'failed') return `Cannot be searched. ${failure ?? ''}`.trim();
  if (!indexed) return SEARCH_NOT_READY_MESSAGE;
  if (unreadablePages.length === 0) return undefined;
  if (awaitsOcr) return `${namePages(unreadablePages)} cannot be searched yet: reading the scan`;
  return `${namePages(unreadablePages)} cannot be searched in full`;
}
