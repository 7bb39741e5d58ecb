/** A pattern written with `String.raw` that may take in others. It ignores case. */
export function pattern(strings: TemplateStringsArray, ...parts: RegExp[]): RegExp {
  return new RegExp(String.raw(strings, ...parts.map(({ source }) => `(?:${source})`)), 'i');
}

/** Any of the phrases, as whole words. Each is the source of a regular expression. */
export function anyOf(...phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|')})(?![a-z])`, 'i');
}

const globals = new WeakMap<RegExp, RegExp>();

/** The same wording, to find or replace every match of. */
export function everywhere(wording: RegExp): RegExp {
  const global = globals.get(wording) ?? new RegExp(wording, `${wording.flags}g`);
  globals.set(wording, global);
  return global;
}

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Every match of a global pattern that cannot be empty. `matchAll` would copy it on each call. */
export function matchesOf(global: RegExp, text: string): RegExpExecArray[] {
  const matches = [];
  for (let match; (match = global.exec(text));) matches.push(match);
  return matches;
}

export function lastMatch(wording: RegExp, text: string): RegExpExecArray | undefined {
  return matchesOf(everywhere(wording), text).at(-1);
}
