import fc from 'fast-check';
import { GONE, LINE_END_HYPHEN } from './characters';
import { tokensIn } from './tokens';

const unit = fc.constantFrom('a', 'é', '𠮷', ' ', '\u00a0', '\r\n', GONE, LINE_END_HYPHEN);

test('words are the text between blanks, and their ends point at their own characters', () => {
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (text) => {
      const { texts, ends, lineEnds } = tokensIn(text);
      const lines = text.replaceAll(GONE, '').replaceAll(LINE_END_HYPHEN, '-\n').split('\n');
      expect(lineEnds.map((end, at) => texts.slice(lineEnds[at - 1], end))).toEqual(
        lines.map((line) => line.match(/\S+/g) ?? []),
      );
      expect(ends.map((at) => [...text.slice(at)][0].replace(LINE_END_HYPHEN, '-'))).toEqual(
        texts.flatMap((word) => [[...word][0], [...word].at(-1)]),
      );
    }),
  );
});
