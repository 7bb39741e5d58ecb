import type { DocumentHit } from './routes';
import type { Span } from '../text/phrase';

const CHARACTERS_BEFORE = 60;
const CHARACTERS_AFTER = 120;

/** Whole words around the first of `matches`, on one line, with an ellipsis where text is cut. */
export function cutSnippet(
  pageText: string,
  matches: Span[],
): Pick<DocumentHit, 'snippet' | 'marks'> {
  const text = pageText.replaceAll('\n', ' ');
  const first = matches[0] ?? { start: 0, end: 0 };
  const earliest = first.start - CHARACTERS_BEFORE;
  const latest = first.end + CHARACTERS_AFTER;
  const start =
    earliest <= 0 ? 0 : Math.min(text.indexOf(' ', earliest) + 1 || first.start, first.start);
  const end =
    latest >= text.length ? text.length : Math.max(text.lastIndexOf(' ', latest), first.end);
  const lead = start > 0 ? '…' : '';
  const offset = lead.length - start;
  return {
    snippet: lead + text.slice(start, end) + (end < text.length ? '…' : ''),
    marks: matches
      .filter((match) => match.start < end)
      .map((match) => ({ start: match.start + offset, end: Math.min(match.end, end) + offset })),
  };
}
