import { SEARCH_NOT_READY_MESSAGE, type ProjectDocument } from '@leads/contract/documents/document';
import { namePages } from '@leads/contract/documents/page-names';
import { plural } from '../../ui/format/count';

/** What search cannot see of a document, and why. */
export function searchCaveat(document: ProjectDocument): string | undefined {
  const { state, failure, indexed, unreadablePages, pageCount, awaitsOcr } = document;
  if (state === 'failed') return `Cannot be searched. ${failure ?? ''}`.trim();
  if (!indexed) return SEARCH_NOT_READY_MESSAGE;
  if (unreadablePages.length === 0) return undefined;
  if (awaitsOcr) return `${namePages(unreadablePages)} cannot be searched yet: reading the scan`;
  if (unreadablePages.length === pageCount)
    return `No searchable text on its ${plural(pageCount, 'page')}`;
  return `${namePages(unreadablePages)} cannot be searched`;
}
