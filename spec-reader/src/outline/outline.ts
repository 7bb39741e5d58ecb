import type { Row } from '../lines/rows';
import { paragraphsOf, type Paragraph } from './paragraphs';

/** A paragraph in its place in the outline. */
export interface Item extends Paragraph {
  /** The item that it stands under. An article seldom has one. */
  parent?: Item;
  /** 1 General, 2 Products, 3 Execution. Unknown until a part or an article says. */
  part?: number;
  isArticle: boolean;
}

const PART_TITLES = [/^GENERAL$/, /^PRODUCTS?$/, /^EXECUTION$/];
const BARE_HEADING = /^[A-Z][A-Z ,&/()-]{4,60}:?$/;
const MIN_NUMBERED_ARTICLES = 2;
const SAME_INDENT = 5;
const MAX_DEPTH = 10;
/** "i." starts a list as often as it follows "h.". */
const ORDINAL_OF_I = 9;

const indentOf = ({ rows }: Paragraph): number => rows[0].left;

/** How many of the open items stay open above a paragraph, where its label tells. */
function depthByLabel(open: Item[], paragraph: Paragraph): number | undefined {
  const { label } = paragraph;
  if (!label || label.style === '•') return undefined;
  const offset = (item: Item): number => indentOf(paragraph) - indentOf(item);
  const alike = open.filter((item) => item.label?.style === label.style);
  const [previous] = alike
    .filter((item) => item.label?.ordinal === label.ordinal - 1)
    .sort((a, b) => Math.abs(offset(a)) - Math.abs(offset(b)));
  if (previous) return open.indexOf(previous);

  const [only, another] = alike;
  if (!only) {
    if (label.ordinal !== 1) return undefined;
    const isLead = (item: Item): boolean =>
      Boolean(item.label) || item.isArticle || item.text.endsWith(':') || offset(item) > 0;
    return open.findLastIndex(isLead) + 1;
  }
  // Lists skip and repeat letters. Where one style serves several levels, only the indent tells.
  const startsDeeper = offset(only) > SAME_INDENT && [1, ORDINAL_OF_I].includes(label.ordinal);
  return another || startsDeeper || label.style === '.1' ? undefined : open.indexOf(only);
}

/** An addendum's "2.1" stands under its "2.0 APPROVALS". */
function depthOfHeading([top]: Item[], { label }: Paragraph): number {
  const isGroup = top?.rows[0].text.split(/\s/, 1)[0] === `${label?.ordinal}.0`;
  return isGroup && !PART_TITLES.some((title) => title.test(top.text)) ? 1 : 0;
}

function depthByIndent(open: Item[], paragraph: Paragraph): number {
  const isAbove = (item: Item): boolean => {
    const offset = indentOf(paragraph) - indentOf(item);
    const isAlike = item.label !== undefined && item.label.style === paragraph.label?.style;
    const isBullet = paragraph.label?.style === '•';
    const leadsIn =
      !isAlike && (isBullet || (item.text.endsWith(':') && !paragraph.text.includes(':')));
    return item.isArticle || offset > SAME_INDENT || (leadsIn && offset >= -SAME_INDENT);
  };
  return open.findLastIndex(isAbove) + 1;
}

/** The paragraphs of a section in order, each knowing what it stands under. */
export function outlineOf(rows: Row[]): Item[] {
  const paragraphs = paragraphsOf(rows);
  const labelled = (style: string): Paragraph[] =>
    paragraphs.filter(({ label }) => label?.style === style);
  const isNumbered = labelled('article').length >= MIN_NUMBERED_ARTICLES;
  const margin = rows.reduce((least, row) => Math.min(least, row.left), Infinity);
  const open: Item[] = [];
  // A cover sheet before Part 1 is as little about products as Part 1 is.
  let part = labelled('part')[0]?.label?.ordinal === 1 ? 1 : undefined;

  return paragraphs.map((paragraph) => {
    const { label, text } = paragraph;
    const titled = label && isNumbered ? 0 : PART_TITLES.findIndex((title) => title.test(text)) + 1;
    // Under Products, GENERAL is an article.
    const isPart = label?.style === 'part' || titled > (part ?? 0);
    if (label?.style === 'part') part = label.ordinal;
    else if (isPart) part = titled;
    // Some offices number every part's articles from 1.1.
    else if (label?.style === 'article' && isNumbered && (label.ordinal > 1 || !part))
      part = label.ordinal;

    // Where the text has no outline numbers, a row of capitals at the margin heads an article.
    const isAtMargin = !isNumbered && !label && indentOf(paragraph) <= margin + SAME_INDENT;
    const isArticle =
      label?.style === 'article' || (isAtMargin && !isPart && BARE_HEADING.test(text));
    const depth =
      isPart || isArticle
        ? depthOfHeading(open, paragraph)
        : (depthByLabel(open, paragraph) ?? depthByIndent(open, paragraph));
    open.length = Math.min(depth, MAX_DEPTH);
    const item = Object.assign(paragraph, { parent: open.at(-1), part, isArticle });
    if (!isPart) open.push(item);
    return item;
  });
}

/** The items that one stands under, the nearest first. */
export function ancestorsOf({ parent }: Item): Item[] {
  return parent ? [parent, ...ancestorsOf(parent)] : [];
}
