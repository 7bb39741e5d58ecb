import { REGIONS } from '../wording/names';
import { isTradeWord } from './dictionary';
import { hasLegalSuffix } from './evidence';
import { nameOf, type Name } from './names';
import type { Naming, Passage } from './passages';

/** What the rest of a section says of a name, by the name's first word. */
export interface Acquaintance {
  /** Its lists name such a maker. */
  listed: ReadonlySet<string>;
  /** How many words the names that start so share, where they go on differently. */
  shared: ReadonlyMap<string, number>;
}

const keyOf = ({ words }: Name): string => words[0]?.lower ?? '';

export function acquaintanceOf(passages: Passage[], listed: Naming[]): Acquaintance {
  const longest = new Map<string, Name>();
  const shared = new Map<string, number>();

  function meet(name: Name): void {
    if (name.words.length === 1) return;
    const key = keyOf(name);
    const { words } = longest.get(key) ?? name;
    if (name.words.length >= words.length) longest.set(key, name);
    const differs = name.words.findIndex(({ lower }, at) => lower !== (words[at]?.lower ?? lower));
    if (differs > 0 && !REGIONS.has(key))
      shared.set(key, Math.min(shared.get(key) ?? differs, differs));
  }

  for (const { names } of passages) names.forEach(meet);
  const keys = listed
    .map(({ name }) => keyOf(name))
    .filter((key) => key.length > 1 && !isTradeWord(key));
  return { listed: new Set(keys), shared };
}

export function isListed(name: Name, { listed }: Acquaintance): boolean {
  return listed.has(keyOf(name));
}

/** Running text sets a maker among other capitals: "Silicone Zorvex Sureseal Tape". */
export function makerWithin(name: Name, source: string, { shared }: Acquaintance): Name {
  if (name.words.length === 1 || hasLegalSuffix(name)) return name;
  const own = name.words.findIndex(({ is }) => !is.trade);
  const words = name.words[own]?.is.coined ? name.words.slice(own) : name.words;
  const first = words[0];
  const common = first?.is.coined || first?.is.capitals ? shared.get(first.lower) : undefined;
  const company = words.findLastIndex(({ is }) => is.companyWord);
  const kept = words.slice(0, company > 0 ? company + 1 : common);
  return kept.length === name.words.length ? name : nameOf(source, kept);
}
