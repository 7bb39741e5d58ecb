import { sentencesOf } from '../outline/sentences';
import type { Evidence } from '../wording/cues';
import { MAKERS_FOLLOW } from '../wording/manufacturers';
import { matchesOf } from '../wording/pattern';
import { entryAt, reversedEntryAt } from './entries';
import { isDistinctive, isRuledOut } from './evidence';
import { isMakersLabel, listUnder, PRODUCTS_LABEL } from './lead-ins';
import { isOnlyHeading, type Naming, type Passage } from './passages';

/** A label, and the colon, dash or verb that leads from it to a name. */
const LABEL_END = /(?::| [-–])\s|\t|\b(?:are|is|include|shall be) /g;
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
    isVague ? 'distinctive' : 'plausible',
    /rs$|following$/i.test(label),
  );
}

/** Makers after a label in the same paragraph: "Manufacturers: Acme, Zenith". */
function labelledMakers(passage: Passage): Naming[] {
  if (passage.names.every(({ start }) => start === 0)) return [];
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
  const { text, heading, names, children } = entry;
  if (children.length > 0 && text.trim().endsWith(':') && !names.some(isDistinctive)) return [];
  const found = entryAt(entry, 0, needs);
  if (found.length > 0 || !heading || isOnlyHeading(entry)) return found;
  // "Hinges: Acme, Zenith" under a Manufacturers heading.
  const mark = /^\s*[:\t–-]\s*/.exec(text.slice(heading.length))?.[0] ?? '';
  return entryAt(entry, heading.length + mark.length, 'distinctive', true);
}

/** Among makers, an entry as plain as "Standard Pipe" is one too. */
function plainEntry(entry: Passage): Naming[] {
  const [name] = entry.names;
  const isWhole = name?.start === 0 && /^\.?$/.test(entry.text.slice(name.end));
  const isName =
    isWhole && name.words.length > 1 && entry.children.length === 0 && !isRuledOut(name);
  return isName ? [{ passage: entry, name }] : [];
}

function makersUnder(lead: Passage): Naming[] {
  const { children } = lead;
  const needs = children.length > 0 && listUnder(lead);
  if (!needs) return [];
  // One such entry may be a brand and its owner. Most of them show the order of the list.
  const reversed = children.map((entry) => reversedEntryAt(entry, 0));
  const isReversed = reversed.filter(Boolean).length > children.length / 2;
  const found = children.map((entry, at) => {
    const naming = isReversed && reversed[at];
    return naming ? [naming] : makersInEntry(entry, needs);
  });
  const isOfMakers = needs === 'plausible' && found.flat().length >= children.length / 3;
  return children.flatMap((entry, at) =>
    found[at]?.length || !isOfMakers ? (found[at] ?? []) : plainEntry(entry),
  );
}

/** Makers that stand in a list, under a lead-in or after a label. */
export function listedMakers(passages: Passage[]): Naming[] {
  return [...passages.flatMap(makersUnder), ...passages.flatMap(labelledMakers)];
}
