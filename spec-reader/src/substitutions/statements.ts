import type { Item } from '../outline/outline';
import { pageAt, type Paragraph } from '../outline/paragraphs';
import { sentencesOf } from '../outline/sentences';

/** A whole sentence, even where a cover or a notice breaks it into short rows. */
export interface Statement {
  text: string;
  item: Item;
  /** The paragraph's text before it. */
  earlier: string;
  /** The paragraph before its own. */
  previous: string;
  pageAt(offset: number): number;
}

const MAX_JOINED_LENGTH = 600;

function runsOn(open: Paragraph, next: Item): boolean {
  const [last, [first]] = [open.rows.at(-1) ?? open.rows[0], next.rows];
  const isClose = first.top - last.bottom < first.bottom - first.top;
  const isField = /^[\w ]{1,30}:/.test(next.text);
  return (
    !next.label &&
    isClose &&
    !isField &&
    !/[.?]$/.test(open.text) &&
    open.text.length < MAX_JOINED_LENGTH
  );
}

/** The sentences of the paragraphs that hold a keyword. */
export function statementsIn(outline: Item[], keyword: RegExp): Statement[] {
  if (!outline.some(({ text }) => keyword.test(text))) return [];
  const joined: Item[] = [];
  for (const item of outline) {
    const open = joined.at(-1);
    if (!open || open.label?.style === 'article' || !runsOn(open, item)) joined.push(item);
    else
      joined[joined.length - 1] = {
        ...open,
        text: `${open.text} ${item.text}`,
        rows: [...open.rows, ...item.rows],
        rowStarts: [
          ...open.rowStarts,
          ...item.rowStarts.map((start) => start + open.text.length + 1),
        ],
      };
  }
  return joined.flatMap((item, at) => {
    if (!keyword.test(item.text)) return [];
    return sentencesOf(item.text.replaceAll('\t', ' ')).map(({ text, start }) => ({
      text,
      item,
      earlier: item.text.slice(0, start),
      previous: joined[at - 1]?.text ?? '',
      pageAt: (offset) => pageAt(item, start + offset),
    }));
  });
}
