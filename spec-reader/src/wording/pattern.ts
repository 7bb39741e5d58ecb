/** A pattern written with `String.raw` that may take in others. It ignores case. */
export function pattern(strings: TemplateStringsArray, ...parts: RegExp[]): RegExp {
  return new RegExp(String.raw(strings, ...parts.map(({ source }) => `(?:${source})`)), 'i');
}

/** Any of the phrases, as whole words. Each is the source of a regular expression. */
export function anyOf(...phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|')})(?![a-z])`, 'i');
}

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export function lastMatch(wording: RegExp, text: string): RegExpExecArray | undefined {
  return wording.test(text) ? [...text.matchAll(new RegExp(wording, 'gi'))].at(-1) : undefined;
}
