import { findPhrase, parsePhrase } from '../text/phrase';
import fc from 'fast-check';
import { cutSnippet } from './snippet';

const snippetOf = (text) => cutSnippet(text, findPhrase(text, parsePhrase('hatch')));

test('a long page is cut at whole words around its first match', () => {
  const { snippet } = snippetOf(`${'before '.repeat(50)}roof\nhatch ${'after '.repeat(50)}`);
  expect(snippet).toMatch(/^…(before )+roof hatch( after)+…$/);
});

test('whatever surrounds a match, the snippet is short and its marks point at the match', () => {
  const filler = fc.stringMatching(/^[xyz \n,]{0,400}$/, { size: 'max' });
  const run = fc.oneof(filler, fc.constant('x'.repeat(300)));
  fc.assert(
    fc.property(run, run, run, (a, b, c) => {
      const { snippet, marks } = snippetOf(`${a}/Hatch/${b}/Hatch/${c}`);
      expect(snippet.length).toBeLessThan(200);
      expect(marks.length).toBeGreaterThan(0);
      for (const { start, end } of marks) expect(snippet.slice(start, end)).toBe('Hatch');
    }),
  );
});
