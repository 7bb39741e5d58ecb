import { SEARCH_NOT_READY_MESSAGE, type ProjectDocument } from '@leads/contract/documents/document';
import { plural } from '../../ui/format/count';

const MOST_RUNS_NAMED = 6;

function runsOf(pages: number[]): [first: number, last: number][] {
  const runs: [number, number][] = [];
  for (const page of pages) {
    const run = runs.at(-1);
    if (run?.[1] === page - 1) run[1] = page;
    else runs.push([page, page]);
  }
  return runs;
}

/** "Page 4", "Pages 1–3, 7", or the first few and "and 12 more". */
function namePages(pages: number[]): string {
  const named = runsOf(pages).slice(0, MOST_RUNS_NAMED);
  const list = named.map(([first, last]) => (first === last ? first : `${first}–${last}`));
  const more = pages.length - named.reduce((sum, [first, last]) => sum + last - first + 1, 0);
  return `${pages.length === 1 ? 'Page' : 'Pages'} ${list.join(', ')}${more ? ` and ${more} more` : ''}`;
}

/** What search cannot see of a document, and why. */
export function searchCaveat(document: ProjectDocument): string | undefined {
  const { state, failure, indexed, unreadablePages, pageCount } = document;
  if (state === 'failed') return `Cannot be searched. ${failure ?? ''}`.trim();
  if (!indexed) return SEARCH_NOT_READY_MESSAGE;
  if (unreadablePages.length === 0) return undefined;
  if (unreadablePages.length === pageCount)
    return `No searchable text on its ${plural(pageCount, 'page')}`;
  return `${namePages(unreadablePages)} cannot be searched`;
}
