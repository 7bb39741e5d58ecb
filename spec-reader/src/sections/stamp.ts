import type { Row } from '../lines/rows';
import { everywhere, pattern } from '../wording/pattern';
import { SECTION_NUMBER, SECTION_WORD } from '../wording/sections';
import { packed } from './section-number';

/** What a page's header and footer say of its section. */
export interface Stamp {
  number: string;
  title: string;
  pdfPage: number;
  /** The page's number within the section, and how many the section has. */
  page?: number;
  pageCount?: number;
}

/** The most trusted first: a footer's page number is often left over from another section. */
const NUMBER_FORMS = [
  pattern`\b${SECTION_WORD}\s(${SECTION_NUMBER})`,
  pattern`(?<![-/#]|no\. )(${SECTION_NUMBER})\s?(?:[-–—/]\s?|[-–—,]?\s?page\s)\d{1,3}(?![\d/-])`,
  pattern`(?=\d\d \d\d ?\d\d)(?<!(?:issued|dated?|revised|no\.):? )(${SECTION_NUMBER})`,
];
const PAGE_IN_SECTION = pattern`(?:${SECTION_NUMBER}\s?[-–—/]\s?|\bpage\s)(\d{1,3})\b(?: of (\d+))?`;
const NOT_TITLE = everywhere(
  pattern`\b${SECTION_WORD}(?=\s\d)|${PAGE_IN_SECTION}|${SECTION_NUMBER}`,
);

/** The words nearest to the number: in its cell, in a cell beside it, or in the next row. */
function titleNear(row: Row, printed: string, running: Row[]): string {
  const others = running.filter((other) => other !== row && Math.abs(other.top - row.top) < 16);
  const own = row.cells.find((cell) => cell.text.includes(printed));
  const distance = ({ right }: { right: number }): number => Math.abs(right - (own?.right ?? 0));
  const titles = [row, ...others]
    .flatMap(({ cells }) => cells)
    .sort((a, b) => distance(a) - distance(b))
    .map(({ text }) => text.replace(NOT_TITLE, '').replace(/^[-–— :]+/, ''))
    .map((text) => text.trim().replace(/^\((.*)\)$/, '$1'));
  return titles.find((text) => /^\D{4,}$/.test(text)) ?? '';
}

function numbersIn(running: Row[]): { row: Row; printed: string }[] {
  for (const form of NUMBER_FORMS) {
    const found = running.flatMap((row) => {
      const printed = form.exec(row.text)?.[1];
      return printed ? { row, printed } : [];
    });
    if (found.length > 0) return found;
  }
  return [];
}

/** A project's number may look like a section's, so one that is `expected` goes before others. */
export function stampOf(running: Row[], expected: (string | undefined)[]): Stamp | undefined {
  const numbers = numbersIn(running);
  const chosen = numbers.find(({ printed }) => expected.includes(packed(printed))) ?? numbers[0];
  if (!chosen) return undefined;
  const { row, printed } = chosen;
  const text = [row, ...running].map((other) => other.text).join('\n');
  const [, page, pageCount] = PAGE_IN_SECTION.exec(text) ?? [];
  return {
    number: packed(printed),
    pdfPage: row.page,
    title: titleNear(row, printed, running),
    page: page ? Number(page) : undefined,
    pageCount: pageCount ? Number(pageCount) : undefined,
  };
}
