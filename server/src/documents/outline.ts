import type { OutlineSection } from '@leads/contract/documents/routes';
import type { Db } from '../database/schema';

/** A section's makers are those that stand on its pages, the basis of design first. */
export async function outlineOf(db: Db, documentId: string): Promise<OutlineSection[]> {
  const sections = await db
    .selectFrom('documentSections')
    .select(['number', 'title', 'firstPage', 'firstLine', 'lastPage', 'substitutions'])
    .where('documentId', '=', documentId)
    .orderBy('position')
    .execute();
  const mentions = await db
    .selectFrom('documentMentions')
    .select(['section', 'page', 'manufacturer'])
    .where('documentId', '=', documentId)
    .where('standing', '<>', 'rejected')
    .orderBy((eb) => eb('standing', '<>', 'basis_of_design'))
    .orderBy('position')
    .execute();
  return sections.map((section) => {
    const { number, firstPage, lastPage } = section;
    const own = mentions.filter(
      ({ section, page }) => section === number && page >= firstPage && page <= lastPage,
    );
    return { ...section, manufacturers: [...new Set(own.map((each) => each.manufacturer))] };
  });
}
