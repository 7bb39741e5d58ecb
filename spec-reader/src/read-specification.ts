import type { Mention, Reading } from '@leads/contract/reading/reading';
import { addendumNumberOf } from './addenda/addendum-number';
import { rulingsIn } from './addenda/rulings';
import { sectionConcerned } from './addenda/section-concerned';
import { bodyPages } from './lines/body';
import type { TextPage } from './lines/text-page';
import { mentionsIn } from './manufacturers/mentions';
import { outlineOf } from './outline/outline';
import { stretchesOf } from './sections/stretches';
import { bidDatesIn, withoutWrongYears } from './substitutions/bid-dates';
import { deadlinesIn } from './substitutions/deadlines';
import { policyOf } from './substitutions/policy';
import { ADDENDUM_SECTION } from './wording/addenda';

/** Raise it with any change to what the reader finds, so that stored readings are made again. */
export const READER_VERSION = 9;

function withoutRepeats(mentions: Mention[]): Mention[] {
  const seen = new Set<string>();
  return mentions.filter(({ quote, ...mention }) => {
    const key = JSON.stringify(mention);
    return !seen.has(key) && seen.add(key);
  });
}

/** What a document says, from all of its pages in order. */
export function readSpecification(textPages: TextPage[]): Reading {
  const pages = bodyPages(textPages);
  const cover = pages.find(({ body }) => body.length > 0);
  const addendumNumber =
    addendumNumberOf(cover?.body ?? []) ?? addendumNumberOf(cover?.running ?? []);

  const readings = stretchesOf(pages, addendumNumber !== null).map(({ section, rows }) => {
    const outline = outlineOf(rows);
    const number = section?.number ?? null;
    const isAddendum = section
      ? ADDENDUM_SECTION.test(`${number} ${section.title}`)
      : (addendumNumber ?? addendumNumberOf(rows)) !== null;
    return {
      sections: section ? [{ ...section, substitutions: policyOf(outline) }] : [],
      mentions: withoutRepeats(isAddendum ? rulingsIn(outline) : mentionsIn(outline, number)),
      deadlines: deadlinesIn(outline, ({ text, item }) =>
        isAddendum ? sectionConcerned(text, item, outline) : number,
      ),
      bidDates: !number || number.startsWith('00') ? bidDatesIn(outline) : [],
    };
  });
  return {
    sections: readings.flatMap(({ sections }) => sections),
    mentions: readings.flatMap(({ mentions }) => mentions),
    deadlines: readings.flatMap(({ deadlines }) => deadlines),
    bidDates: withoutWrongYears(readings.flatMap(({ bidDates }) => bidDates)),
    addendumNumber,
  };
}
