import { Readable } from 'node:stream';
import { bodyPages } from '../lines/body';
import { textPageOf } from '../lines/text-page';
import type { Page } from '../pages/page';
import { readSpecification } from '../read-specification';

const LETTER_WIDTH = 5;
const TYPE_HEIGHT = 10;
const LEADING = 12;

function wordsOf(line: string, top: number) {
  return [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text,
    left: 72 + index * LETTER_WIDTH,
    right: 72 + (index + text.length) * LETTER_WIDTH,
    top,
    bottom: top + TYPE_HEIGHT,
  }));
}

/**
 * A page as a typewriter would set it, 94 letters wide. Three spaces part two columns. A line that
 * starts with "^" goes in the header, and one that starts with "_" in the footer.
 */
export function typeset(text: string, number = 1): Page {
  const lines = text.split('\n');
  const margin = Math.min(...lines.filter((line) => line.trim()).map((line) => line.search(/\S/)));
  const tops = { '^': 30, _: 730, body: 130 };
  const placed = lines.map((line) => {
    const place = /^\s*([\^_])/.exec(line)?.[1];
    return place
      ? wordsOf(line.replace(/^\s*./, ''), (tops[place] += LEADING))
      : wordsOf(line.slice(margin), (tops.body += LEADING));
  });
  const filled = placed.filter((words) => words.length > 0);
  return { number, width: 612, height: 792, lines: filled, readable: true };
}

export const textPages = (...pages: string[]) =>
  pages.map((page, at) => textPageOf(typeset(page, at + 1)));

export const collect = (sequence) => Readable.from(sequence).toArray();

export const bodyRows = async (...pages: string[]) =>
  (await collect(bodyPages(textPages(...pages)))).flatMap(({ body }) => body);

export const read = (...pages: string[]) => readSpecification(textPages(...pages));

/** Reads the text as the first article of a section's Part 2. */
export function readProducts(text: string, article = 'EQUIPMENT') {
  const lines = text.split('\n').filter((line) => line.trim());
  const margin = Math.min(...lines.map((line) => line.search(/\S/)));
  const opening = ['SECTION 08 44 13 - SAMPLE WORK', 'PART 1 - GENERAL', '1.1 SUMMARY'];
  const products = ['PART 2 - PRODUCTS', `2.1 ${article}`];
  const body = lines.map((line) => `   ${line.slice(margin)}`);
  return read([...opening, ...products, ...body, 'END OF SECTION'].join('\n'));
}

const MARKS = { listed: '', basis_of_design: '*', approved: '+', rejected: '!' };

/** Each maker once, marked with its standing: * basis of design, + approved, ! rejected. */
export function makersOf({ mentions }) {
  return [...new Set(mentions.map(({ manufacturer, standing }) => MARKS[standing] + manufacturer))];
}
