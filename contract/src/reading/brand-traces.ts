import {
  brandMatcher,
  coreOf,
  standsAlone,
  wordsOf,
  type BrandMatcher,
  type BrandNames,
  type Word,
} from './brand-match';

export interface WordedText {
  text: string;
  words: Word[];
}

const MIN_STEM_LETTERS = 4;
const INFLECTION = /^(?:.?|e[dnrs]s?|ings?|ly|al|ments?)$/;

function startsWithInitials([first]: string[], of: string[]): boolean {
  return of.length > 1 && first === of.map((word) => word[0]).join('');
}

function isInLowerCase(word: string, section: WordedText[]): boolean {
  return section.some(({ text, words }) =>
    words.some(({ folded, start }) => folded === word && text.startsWith(word, start)),
  );
}

/**
 * Finds what may stand for a brand: a word of its name, or a product named after it. That is too
 * little for a standing, and too much for "not named". A word that `section` also has in lower
 * case is an ordinary one.
 */
export function brandTraces({ name, aliases }: BrandNames, section: WordedText[]): BrandMatcher {
  const cores = [name, ...aliases].map(coreOf);
  const leads = cores
    .flatMap((core) => core.find((word) => word.length > 2) ?? [])
    .filter((word) => standsAlone(word) && !isInLowerCase(word, section));
  const byLead = brandMatcher({ name: '', aliases: leads });
  const stems = cores.flat().filter((word) => word.length >= MIN_STEM_LETTERS);

  /** "Sikaflex" for Sika, and "HardiePlank" for James Hardie. */
  function isNamedAfter(stem: string, { folded, start }: Word, text: string): boolean {
    if (folded[0] !== stem[0] || !folded.startsWith(stem)) return false;
    if (INFLECTION.test(folded.slice(stem.length))) return false;
    if (leads.includes(stem)) return !isInLowerCase(folded, section);
    const joint = text.slice(start + stem.length - 1, start + stem.length + 1);
    return /\p{Ll}\p{Lu}/u.test(joint) && !isInLowerCase(stem, section);
  }

  return {
    // "Manville" and "JM" for Johns Manville.
    isNamedBy(printed) {
      const words = coreOf(printed);
      const [first = ''] = words;
      return cores.some(
        (core) =>
          (standsAlone(first) && core.includes(first)) ||
          startsWithInitials(words, core) ||
          startsWithInitials(core, words),
      );
    },
    findIn: (text, words = wordsOf(text)) =>
      [
        ...byLead.findIn(text, words),
        ...words.filter((word) => stems.some((stem) => isNamedAfter(stem, word, text))),
      ].sort((a, b) => a.start - b.start),
  };
}
