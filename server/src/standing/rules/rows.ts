import { isSpecified, type BrandStanding } from '@leads/contract/standing/standing';
import type { NewsRow, SectionRow, StandingRow } from '../tables';
import { bestOf } from './assess';
import type { Conformed } from './conform';
import { newsOf } from './news';

/** All that is stored for one team and project. */
export interface TeamRows {
  standings: StandingRow[];
  sections: SectionRow[];
  news: NewsRow[];
}

function sectionRow(
  project: Conformed,
  section: string | null,
  items: BrandStanding[],
): SectionRow {
  const found = project.sections.find(({ number }) => number === section);
  const ours = bestOf(items.filter(({ relation }) => relation === 'ours'));
  const competitor = bestOf(
    items.filter(({ relation, standing }) => relation === 'competitor' && isSpecified(standing)),
  );
  return {
    section,
    title: found?.title ?? '',
    isReadable: found?.isReadable ?? false,
    ourStanding: ours?.standing ?? 'unknown',
    ourBrand: ours?.brand ?? null,
    competitorStanding: competitor?.standing ?? null,
    competitorBrand: competitor?.brand ?? null,
    namesAnyone: [...items, ...(found?.manufacturers ?? [])].some(
      ({ standing }) => standing !== 'not_named' && standing !== 'unknown',
    ),
    isClosed: found?.substitutions === 'closed',
    closesOn: (found ?? project).closings[0]?.closesOn ?? null,
    hadClosed: Boolean((found ?? project).closings[0]?.closedBeforeMove),
  };
}

export function rowsOf(project: Conformed, assessed: BrandStanding[]): TeamRows {
  const items = assessed.filter(({ section, standing }) => section || standing !== 'unknown');
  return {
    standings: items.map(({ section, brandId, standing, documentId, page }) => ({
      section,
      brandId,
      standing,
      documentId,
      page,
    })),
    sections: [...new Set(items.map(({ section }) => section))].map((section) =>
      sectionRow(
        project,
        section,
        items.filter((item) => item.section === section),
      ),
    ),
    news: project.documents.flatMap((document) => {
      const summary = newsOf(document, items);
      return summary ? { documentId: document.id, summary } : [];
    }),
  };
}
