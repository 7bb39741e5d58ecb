import { sentencesOf } from '../outline/sentences';
import type { Evidence } from '../wording/cues';
import { MAKERS_FOLLOW, NOT_A_LIST_OF_MAKERS, PROPERTY } from '../wording/manufacturers';
import { matchesOf } from '../wording/pattern';
import { entryAt, reversedEntryAt } from './entries';
import { hasLegalSuffix, isDistinctive, isRuledOut, meets } from './evidence';
import { isMakersLabel, listUnder, PRODUCTS_LABEL } from './lead-ins';
import { isOnlyHeading, type Naming, type Passage } from './passages';

/** A label, and the colon, dash or verb that leads from it to a name. */
const LABEL_END = /(?::| [-–])\s|\t|\b(?:are|is|include|shall be) /g;
const AFTER_PLAIN_NAME = /^(?:\.?$|; [A-Z\d"“]|,? ["“]|,? (?:Model|Series) |[:;,] www\.)/;
/** Among makers these follow a name too, though elsewhere they follow a material as often. */
const CODE_OR_INITIALS = /^ (?:[A-Z]{1,4}-?\d{3}|Type [A-Z]{2}\w*\.?$|\([A-Z]{2,4}\)\.?$)/;
const MAX_LABELS = 4;
const MAX_LABEL_LENGTH = 90;

function makersAfterLabel(passage: Passage, label: string, mark: string, from: number): Naming[] {
  const isLabel = label.length < MAX_LABEL_LENGTH && isMakersLabel(label);
  if (!isLabel && !(mark.startsWith(':') && MAKERS_FOLLOW.test(`${label}:`))) return [];
  const reversed = /product$/i.test(label) && reversedEntryAt(passage, from);
  if (reversed) return [reversed];
  const isVague =
    PRODUCTS_LABEL.test(label) || (!/^[:\t]/.test(mark) && label.split(' ').length > 3);
  return entryAt(
    passage,
    from,
    isVague ? 'distinctive' : /manufacturers?$/i.test(label) ? 'possible' : 'plausible',
    /manufacturers|(?:rs|equals|equivalents|substitutes|following)$/i.test(label),
  );
}

/** Makers after a label in the same paragraph: "Manufacturers: Acme, Zenith". */
function labelledMakers(passage: Passage): Naming[] {
  const marks = matchesOf(LABEL_END, passage.text).slice(0, MAX_LABELS);
  return marks.flatMap(({ 0: mark, index }) => {
    const from = index + mark.length;
    if (!passage.names.some(({ start }) => start >= from && start < from + MAX_LABEL_LENGTH))
      return [];
    const clause =
      passage.text
        .slice(0, index)
        .split(/[:;\t]/)
        .at(-1) ?? '';
    const label = sentencesOf(clause).at(-1)?.text.trim() ?? '';
    return makersAfterLabel(passage, label, mark, from);
  });
}

function makersInEntry(entry: Passage, needs: Evidence): Naming[] {
  const { text, heading, names, children, parent } = entry;
  if (children.length > 0 && text.trim().endsWith(':') && !names.some(isDistinctive)) return [];
  if (NOT_A_LIST_OF_MAKERS.test(heading) && !isOnlyHeading(entry)) return [];
  // The only entry under "Manufacturers" must hold them all.
  const holdsAll = parent?.children.length === 1 && /manufacturers$/i.test(parent.heading);
  const found = entryAt(entry, 0, needs, holdsAll && !text.includes(';'));
  if (found.length > 0 || !heading || isOnlyHeading(entry)) return found;
  // "Hinges: Acme, Zenith" under a Manufacturers heading.
  const mark = /^\s*[:\t–-]\s*/.exec(text.slice(heading.length))?.[0] ?? '';
  const [from, isPlural] = [heading.length + mark.length, !isMakersLabel(heading)];
  const series = PROPERTY.test(heading) ? [] : entryAt(entry, from, 'plausible', isPlural);
  return series.length > 1 ? series : entryAt(entry, from, 'distinctive', isPlural);
}

/** Among makers, an entry as plain as "Standard Pipe" is one too. `isAnnounced` admits one word. */
function plainEntry(entry: Passage, isAnnounced: boolean): Naming[] {
  const [name] = entry.names;
  if (name?.start !== 0 || entry.children.length > 0) return [];
  const after = entry.text.slice(name.end);
  if (!AFTER_PLAIN_NAME.test(after) && !CODE_OR_INITIALS.test(after)) return [];
  const isInitials = isAnnounced && /^[A-Z]{2,4}$/.test(name.text);
  const isName = isInitials || ((isAnnounced || /[ -]/.test(name.text)) && !isRuledOut(name));
  return isName ? [{ passage: entry, name }] : [];
}

/** "Zorvex", "Zorvex; Sureseal": an entry that needs no lead-in to be seen as a maker's. */
function speaksForItself({ text, names, children }: Passage): boolean {
  const name = names[0];
  const isBare =
    name?.start === 0 &&
    children.length === 0 &&
    (hasLegalSuffix(name) || AFTER_PLAIN_NAME.test(text.slice(name.end)));
  return isBare && meets(name, 'distinctive');
}

/** What a list's entries must show, going by its lead-in and by the entries themselves. */
function evidenceFor(lead: Passage): Evidence | undefined {
  const { children, item } = lead;
  const stated = listUnder(lead);
  if (stated === 'plausible' && item.isArticle) {
    // An article called Manufacturers often holds general requirements too.
    const named = children.filter((entry) => entryAt(entry, 0, 'plausible').length > 0);
    return named.length >= children.filter(({ text }) => !text.includes(':')).length / 2
      ? 'plausible'
      : 'distinctive';
  }
  if (stated === 'plausible' || (!stated && item.part !== 2)) return stated;
  const sure = children.filter(speaksForItself).length;
  return sure >= (stated ? 1 : 2) && sure >= children.length / 3 && !item.isArticle
    ? 'plausible'
    : stated;
}

function makersUnder(lead: Passage): Naming[] {
  const { children } = lead;
  const needs = evidenceFor(lead);
  if (!needs) return [];
  // One such entry may be a brand and its owner. Most of them show the order of the list.
  const reversed = children.map((entry) => reversedEntryAt(entry, 0));
  const isReversed = reversed.filter(Boolean).length > children.length / 2;
  const entries = children.map((entry, at) => {
    const naming = isReversed && reversed[at];
    return { entry, found: naming ? [naming] : makersInEntry(entry, needs) };
  });
  const named = entries.filter(({ found }) => found.length > 0);
  const isOfMakers = needs === 'plausible' && named.length >= children.length / 3;
  const isAnnounced = isOfMakers && !lead.item.isArticle && /manufacturers/i.test(lead.text);
  return entries.flatMap(({ entry, found }) =>
    found.length === 0 && isOfMakers ? plainEntry(entry, isAnnounced) : found,
  );
}

/** Makers that stand in a list, under a lead-in or after a label. */
export function listedMakers(passages: Passage[]): Naming[] {
  const leads = passages.filter(({ children }) => children.length > 0);
  const mayHaveLabels = passages.filter(({ names }) => names.some(({ start }) => start > 0));
  return [...leads.flatMap(makersUnder), ...mayHaveLabels.flatMap(labelledMakers)];
}
