const UNITS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** "14", "fourteen", "twenty-one", and the start of "tenth". */
export const NUMBER = new RegExp(
  `\\b(?:\\d{1,3}|(?:${TENS.join('|')})(?:[- ](?:${UNITS.slice(0, 9).join('|')}))?|${UNITS.join('|')}|fif(?=th))(?=(?:th)?\\b)`,
);

/** 0 for what is not a number. */
export function numberFrom(printed: string): number {
  if (/^\d+$/.test(printed)) return Number(printed);
  const valueOf = (word: string): number =>
    TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : UNITS.indexOf(word) + 1;
  return printed
    .toLowerCase()
    .replace(/fif$/, 'five')
    .split(/[- ]/)
    .reduce((sum, word) => sum + valueOf(word), 0);
}
