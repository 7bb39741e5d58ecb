import type { Row } from '../lines/rows';
import { paragraphsOf, type Paragraph } from './paragraphs';

/** A paragraph in its place in the outline. */
export interface Item extends Paragraph {
  /** The item that it stands under. An article has none. */
  parent?: Item;
  /** 1 General, 2 Products, 3 Execution. Unknown until a part or an article says. */
  part?: number;
  isArticle: boolean;
}

const PART_TITLES = [/^GENERAL$/, /^PRODUCTS?$/, /^EXECUTION$/];
const SAME_INDENT = 5;
const MAX_DEPTH = 10;

const indentOf = ({ rows }: Paragraph): number => rows[0].left;

/** How many of the open items stay open above a paragraph with a label. */
function depthByLabel(open: Item[], paragraph: Paragraph): number | undefined {
  const { label } = paragraph;
  if (!label || label.style === '•') return undefined;
  const alike = open.filter((item) => item.label?.style === label.style);
  const before = alike.filter((item) => item.label?.ordinal === label.ordinal - 1);
  const distance = (item: Item): number => Math.abs(indentOf(item) - indentOf(paragraph));
  const [previous] = before.sort((a, b) => distance(a) - distance(b));
  if (previous) return open.indexOf(previous);
  const last = open.at(-1);
  if (label.ordinal === 1 && alike.length === 0 && last) {
    const isAside =
      !last.label && !last.text.endsWith(':') && indentOf(last) >= indentOf(paragraph);
    return open.length - Number(isAside && !last.isArticle);
  }
  const [only] = alike;
  // Lists skip and repeat letters. Where one style serves several levels, only the indent tells.
  const isDeeper =
    only &&
    label.ordinal < 10 &&
    indentOf(paragraph) > indentOf(only) + SAME_INDENT &&
    (label.ordinal === 1 || label.ordinal === 9);
  return only && alike.length === 1 && !isDeeper && label.style !== '.1'
    ? open.indexOf(only)
    : undefined;
}

function depthByIndent(open: Item[], paragraph: Paragraph): number {
  const indent = indentOf(paragraph);
  const leadsIn = (item: Item): boolean =>
    item.text.endsWith(':') &&
    !paragraph.text.includes(':') &&
    indentOf(item) <= indent + SAME_INDENT;
  const isAbove = (item: Item): boolean =>
    item.isArticle ||
    indentOf(item) < indent - SAME_INDENT ||
    (leadsIn(item) && (!item.label || item.label.style !== paragraph.label?.style));
  return open.findLastIndex(isAbove) + 1;
}

/** Where the text has no outline numbers, a short row of capitals at the margin heads an article. */
function isBareHeading(paragraph: Paragraph, margin: number): boolean {
  const { label, text } = paragraph;
  return (
    !label &&
    indentOf(paragraph) <= margin + SAME_INDENT &&
    /^\p{Lu}[\p{Lu} ,&/()-]{4,60}:?$/u.test(text)
  );
}

/** The paragraphs of a section in order, each knowing what it stands under. */
export function outlineOf(rows: Row[]): Item[] {
  const paragraphs = paragraphsOf(rows);
  const isNumbered = paragraphs.some(({ label }) => label?.style === 'article');
  const margin = rows.reduce((least, row) => Math.min(least, row.left), Infinity);
  const open: Item[] = [];
  let part: number | undefined;
  const hasProducts = paragraphs.some(({ label, text }) =>
    label?.style === 'part' || label?.style === 'article'
      ? label.ordinal === 2
      : PART_TITLES[1]?.test(text),
  );

  return paragraphs.map((paragraph) => {
    const { label, text } = paragraph;
    const titledPart =
      label && isNumbered ? 0 : PART_TITLES.findIndex((title) => title.test(text)) + 1;
    // Under Products, GENERAL is an article.
    const isPart = label?.style === 'part' || titledPart > (part ?? 0);
    const isArticle =
      label?.style === 'article' || (!isNumbered && !isPart && isBareHeading(paragraph, margin));
    if (label?.style === 'part' || label?.style === 'article') part = label.ordinal;
    else if (isPart) part = titledPart;

    open.length =
      isPart || isArticle
        ? 0
        : Math.min(depthByLabel(open, paragraph) ?? depthByIndent(open, paragraph), MAX_DEPTH);
    const item = {
      ...paragraph,
      parent: open.at(-1),
      part: part === 1 && !hasProducts && !isNumbered ? undefined : part,
      isArticle,
    };
    if (!isPart) open.push(item);
    return item;
  });
}

/** The items that one stands under, the nearest first. */
export function ancestorsOf({ parent }: Item): Item[] {
  return parent ? [parent, ...ancestorsOf(parent)] : [];
}
