import type { Section } from '@leads/contract/reading/reading';
import { covers, hasUnreadablePage } from '@leads/contract/reading/sections';
import type { Evidence, ProjectSection, ProjectStanding } from '@leads/contract/standing/standing';
import { closingsFor, datesOf, type LayeredClosing } from './closings';
import type { Dossier, ReadDocument } from './dossier';

export interface Layered extends ReadDocument {
  /** 0 for what was first issued, then 1, 2… for the addenda in the order in which they apply. */
  layer: number;
}

export interface Naming extends Evidence {
  section: string | null;
  layer: number;
}

/** A section as one document prints it. */
export interface Copy {
  document: Layered;
  extent: Section;
}

export interface ConformedSection extends Omit<ProjectSection, 'isOurs'> {
  /** Empty when only an addendum's reference to the section is known. */
  copies: Copy[];
  manufacturers: Naming[];
}

/** A project's documents with every addendum applied. */
export interface Conformed extends Omit<ProjectStanding, 'items' | 'sections'> {
  documents: Layered[];
  sections: ConformedSection[];
  namings: Naming[];
}

interface Placed {
  section: string | null;
  page: number;
}

const NUMBER_IN_TITLE = /addend\p{L}*\D{0,8}(\d{1,3})\b/iu;

/** A damaged file stops casting doubt once a sound one has come under its title. */
function withoutReplaced(documents: ReadDocument[]): ReadDocument[] {
  const sound = documents.filter(({ state }) => state !== 'failed');
  return documents.filter(
    (one) =>
      sound.includes(one) ||
      !sound.some(({ type, title }) => type === one.type && title === one.title),
  );
}

function inLayers(documents: ReadDocument[]): Layered[] {
  const isAddendum = ({ type, addendumNumber }: ReadDocument): boolean =>
    type === 'addendum' || addendumNumber !== null;
  const numberOf = ({ addendumNumber, title }: ReadDocument): number =>
    addendumNumber ?? Number(NUMBER_IN_TITLE.exec(title)?.[1] ?? Number.MAX_SAFE_INTEGER);
  const addenda = documents.filter(isAddendum).sort((a, b) => numberOf(a) - numberOf(b));
  return [
    ...documents.filter((one) => !isAddendum(one)).map((one) => ({ ...one, layer: 0 })),
    ...addenda.map((one, index) => ({ ...one, layer: index + 1 })),
  ];
}

/** In Division 00, where an addendum may number its own text as a section. */
export const isOfBidding = ({ number }: Section): boolean => number.startsWith('00');

export function sourceOf(document: ReadDocument): { documentId: string; documentTitle: string } {
  return { documentId: document.id, documentTitle: document.title };
}

/** A section that an addendum attaches whole replaces the earlier ones. A few pages of it only add. */
function copiesInForce(documents: Layered[]): Map<string, Copy[]> {
  const copies = new Map<string, Copy[]>();
  for (const document of documents) {
    for (const extent of document.sections) {
      const kept = (copies.get(extent.number) ?? []).filter(
        (earlier) => !extent.whole || earlier.document.layer === document.layer,
      );
      copies.set(extent.number, [...kept, { document, extent }]);
    }
  }
  return copies;
}

/** None where an addendum speaks of the section in its own words. */
function holdersOf({ sections }: Layered, { section, page }: Placed): Section[] {
  return sections.filter((one) => one.number === section && covers(one, page));
}

function isReadWhole(copies: Copy[]): boolean {
  const base = copies.filter(({ document }) => document.layer === copies[0]?.document.layer);
  return (
    base.length > 0 &&
    base.every(({ extent }) => extent.whole) &&
    !copies.some(({ document, extent }) =>
      hasUnreadablePage(extent, document.sections, document.unreadablePages),
    )
  );
}

/** Any page outside the sections that it attaches could approve anyone for anything. */
function isUnreadAddendum({ layer, pageCount, unreadablePages, sections }: Layered): boolean {
  const isOwn = (page: number): boolean =>
    !sections.some((extent) => covers(extent, page) && !isOfBidding(extent));
  return layer > 0 && (!pageCount || unreadablePages.some(isOwn));
}

function otherBidDate(documents: Layered[], bidDate: string | null): Conformed['otherBidDate'] {
  const addendum = documents.findLast(({ layer, bidDates }) => layer > 0 && bidDates.length > 0);
  // Its own text comes before the forms that it attaches, which may still bear the old date.
  const stated = addendum?.bidDates[0];
  return stated && stated.date !== bidDate ? { ...stated, ...sourceOf(addendum) } : null;
}

export function conform(dossier: Dossier): Conformed {
  const documents = inLayers(withoutReplaced(dossier.documents));
  const copies = copiesInForce(documents);

  function inForce<Item extends Placed>(document: Layered, items: Item[]): Item[] {
    return items.filter((item) => {
      const holders = holdersOf(document, item);
      const current = copies.get(item.section ?? '') ?? [];
      return holders.length === 0 || current.some(({ extent }) => holders.includes(extent));
    });
  }

  const namings = documents.flatMap((document) =>
    inForce(document, document.mentions).map(({ manufacturer: printed, ...mention }): Naming => ({
      ...mention,
      ...sourceOf(document),
      printed,
      layer: document.layer,
    })),
  );
  const closings = documents.flatMap((document) =>
    inForce(document, document.deadlines).map((rule): LayeredClosing => ({
      ...rule,
      ...sourceOf(document),
      ...datesOf(rule, dossier),
      layer: document.layer,
      amends: holdersOf(document, rule).length === 0,
    })),
  );
  const areAddendaRead = !documents.some(isUnreadAddendum);

  function sectionNumbered(number: string): ConformedSection[] {
    const held = copies.get(number) ?? [];
    const manufacturers = namings.filter(({ section }) => section === number);
    const [first] = held;
    const start = first
      ? { ...sourceOf(first.document), page: first.extent.firstPage }
      : manufacturers[0];
    if (!start) return [];
    const { documentId, documentTitle, page } = start;
    const ruling = held.findLast(({ extent }) => extent.substitutions !== 'unstated');
    return [
      {
        number,
        title: first?.extent.title ?? '',
        documentId,
        documentTitle,
        page,
        copies: held,
        isReadable: areAddendaRead && isReadWhole(held),
        substitutions: ruling?.extent.substitutions ?? 'unstated',
        closings: closingsFor(number, closings),
        manufacturers,
      },
    ];
  }

  const numbers = new Set([...copies.keys(), ...namings.flatMap(({ section }) => section ?? [])]);
  return {
    documents,
    namings,
    sections: [...numbers].sort().flatMap(sectionNumbered),
    closings: closingsFor(null, closings),
    bidDate: dossier.bidDate,
    otherBidDate: otherBidDate(documents, dossier.bidDate),
    unreadDocuments: documents
      .filter(({ state }) => state !== 'ready')
      .map(({ id, title }) => ({ id, title })),
  };
}
