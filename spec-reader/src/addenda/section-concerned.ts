import { ancestorsOf, type Item } from '../outline/outline';
import { packed } from '../sections/section-number';
import { pattern } from '../wording/pattern';
import { SECTION_NUMBER } from '../wording/sections';

/** A bare five-digit number is as likely a postcode. */
const SECTION_REFERENCE = pattern`(?:\b(?:section|spec\w*\.?)\s|^|(?=\d\d ?\d\d ?\d\d))(${SECTION_NUMBER})`;

/** A heading that is centred, or no further left than its list, is no part of the outline. */
function headingAbove(top: Item, outline: Item[]): Item[] {
  const earlier = top.label ? outline.slice(0, outline.indexOf(top)) : [];
  const heading = earlier.findLast(({ label, text }) => !label && !/[.?]$/.test(text));
  return heading && /^section\s/i.test(heading.text) ? [heading] : [];
}

/** The section that a sentence of an addendum changes, where the addendum says. */
export function sectionConcerned(sentence: string, item: Item, outline: Item[]): string | null {
  const line = [item, ...ancestorsOf(item)];
  const top = line.findLast(({ label }) => label) ?? item;
  const printed = [sentence, ...[...line, ...headingAbove(top, outline)].map(({ text }) => text)]
    .map((text) => SECTION_REFERENCE.exec(text)?.[1])
    .find(Boolean);
  return printed ? packed(printed) : null;
}
