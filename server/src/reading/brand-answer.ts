import type { Brand } from '@leads/contract/brands/routes';
import type { Mention } from '@leads/contract/reading/reading';
import type { Standing } from '@leads/contract/standing/standing';
import { seek, standingsOf } from '../standing/rules/assess';
import { conform, type Conformed, type Naming } from '../standing/rules/conform';
import { runningText } from '../standing/rules/running-text';
import type { ReadFile } from './read-file';

export type BrandMention = Omit<Mention, 'standing'> & { standing: Standing };

export interface BrandAnswer {
  name: string;
  namings: BrandMention[];
  /** Sections that were read whole, and do not hold the name. */
  notNamedIn: string[];
  /** Sections that do not hold it either, but which a naming outside them all may be about. */
  doubtfulIn: string[];
  /** Sections that do not hold it, but of which part is missing or unreadable. */
  unknownIn: string[];
}

const ID = 'file';

/** As a plan, because a file may have drawings bound in, and so none of its pages is passed over. */
function asProject({ pages, unreadablePages, reading }: ReadFile): Conformed {
  const file = { id: ID, title: '', type: 'plan', state: 'ready' } as const;
  const document = { ...reading, ...file, pageCount: pages.length, unreadablePages };
  return conform({ documents: [document], bidDate: null, bidMoves: [] });
}

function mentionOf(naming: Naming): BrandMention {
  const { section, page, printed, product, article, standing, quote } = naming;
  return { section, page, manufacturer: printed, product, article, standing, quote };
}

/** Where one brand stands in one file, by the rules that the app follows. */
export function answerFor(name: string, file: ReadFile): BrandAnswer {
  const project = asProject(file);
  const texts = file.pages.map(({ number, text }) => ({ documentId: ID, page: number, text }));
  const sections = [...new Set(file.reading.sections.map(({ number }) => number))];
  const brand: Brand = { id: ID, name, relation: 'ours', aliases: [], sections };
  const items = seek(project, [brand]).flatMap((sought) =>
    standingsOf(sought, project, runningText(project, texts)),
  );
  const inSections = items.flatMap(({ section, evidence }) =>
    evidence.filter((naming) => section !== null && naming.section === section),
  );
  // Division 00 is searched both as sections and as loose text.
  const outside = (items.find(({ section }) => section === null)?.evidence ?? []).filter(
    (naming) =>
      !inSections.some(({ page, quote }) => page === naming.page && quote === naming.quote),
  );
  const without = items.filter(
    (item) => !inSections.some(({ section }) => section === item.section),
  );
  const sectionsWhere = (wanted: Standing): string[] =>
    without.flatMap(({ section, standing }) => (section && standing === wanted ? section : []));
  return {
    name,
    namings: [...inSections, ...outside].map(mentionOf).sort((a, b) => a.page - b.page),
    notNamedIn: sectionsWhere('not_named'),
    doubtfulIn: sectionsWhere('mentioned'),
    unknownIn: sectionsWhere('unknown'),
  };
}
