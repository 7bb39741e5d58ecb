import type { Mention, Reading } from '@leads/contract/reading/reading';
import { addendumNumberOf } from './addenda/addendum-number';
import { rulingsIn } from './addenda/rulings';
import { sectionConcerned } from './addenda/section-concerned';
import { bodyPages } from './lines/body';
import type { TextPage } from './lines/text-page';
import { mentionsIn } from './manufacturers/mentions';
import type { Sequence } from './neighbours';
import { outlineOf } from './outline/outline';
import { stretchesOf, type Stretch } from './sections/stretches';
import { bidDatesIn, withoutWrongYears } from './substitutions/bid-dates';
import { deadlinesIn } from './substitutions/deadlines';
import { policyOf } from './substitutions/policy';
import { ADDENDUM_SECTION } from './wording/addenda';

/** Raise it with any change to what the reader finds, so that stored readings are made again. */
export const READER_VERSION = 10;

function withoutRepeats(mentions: Mention[]): Mention[] {
  const seen = new Set<string>();
  return mentions.filter(({ quote, ...mention }) => {
    const key = JSON.stringify(mention);
    return !seen.has(key) && seen.add(key);
  });
}

function readStretch({ section, rows, addendumNumber }: Stretch): Reading {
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
    addendumNumber,
  };
}

/** What a document says, from its pages in order. Each section is read as soon as it has come. */
export async function readSpecification(pages: Sequence<TextPage>): Promise<Reading> {
  const readings: Reading[] = [];
  for await (const stretch of stretchesOf(bodyPages(pages))) readings.push(readStretch(stretch));
  return {
    sections: readings.flatMap(({ sections }) => sections),
    mentions: readings.flatMap(({ mentions }) => mentions),
    deadlines: readings.flatMap(({ deadlines }) => deadlines),
    bidDates: withoutWrongYears(readings.flatMap(({ bidDates }) => bidDates)),
    addendumNumber: readings[0]?.addendumNumber ?? null,
  };
}
