import { basename, dirname, sep } from 'node:path';
import { unescape } from 'node:querystring';
import type { DocumentType } from '@leads/contract/documents/document';

export const PDF_EXTENSION = /\.pdf$/i;

/** The first that fits decides: "Addendum 2 drawings" is an addendum. */
const typePatterns: [DocumentType, RegExp][] = [
  ['addendum', /addend(um|a)|\b(add|adm) ?(no )?\d/],
  ['other', /\bplan ?holders?\b/],
  // Six digits before nothing but "drawings" are a date.
  ['specification', /^\d\d ?\d\d ?\d\d?(?![\d ]*(drawings|plans)$)\b/],
  ['specification', /\b(specs?|specifications?|manual)\b|\bdiv(ision)? ?\d|\bsection ?\d\d/],
  [
    'plan',
    /\b(drawings?|dwgs?|plans?|planset|sheets?|elevations?)\b|^[a-z]{1,2} ?\d+ \d|^[a-z] ?\d{3}\b/,
  ],
];
const LEADING_DATE = /^(19|20)\d\d \d\d \d\d\b ?/;
const MINOR_WORDS = new Set(['and', 'at', 'for', 'in', 'of', 'on', 'the', 'to']);

/** A download may keep its address's escapes, as in "Project%20Manual.pdf". */
const stem = (name: string): string =>
  (name.includes('%20') ? unescape(name) : name).replace(PDF_EXTENSION, '');

function spaced(name: string): string {
  return name.replace(/(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu, ' ');
}

function typeOfName(name: string): DocumentType | undefined {
  const words =
    spaced(stem(name))
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const text = words.join(' ').replace(LEADING_DATE, '');
  return typePatterns.find(([, pattern]) => pattern.test(text))?.[0];
}

/** From the file's name, or else the nearest folder in `path` that tells: "Addenda/1.pdf". */
export function inferType(path: string): DocumentType {
  const names = [basename(path), ...dirname(path).split(sep).reverse()];
  return names.map(typeOfName).find(Boolean) ?? 'other';
}

/** "087100_door_hardware.pdf" is "087100 Door Hardware". Capitals already there are kept. */
export function inferTitle(path: string): string {
  const name = stem(basename(path));
  if (/^\d{1,3}$/.test(name) && inferType(path) === 'addendum') return `Addendum ${Number(name)}`;
  const isParted = /[_ ]/.test(name);
  const parted = isParted ? name : spaced(name).replace(/(?<=\p{L}{3})-|-(?=\p{L}{3})/gu, ' ');
  const words = parted.match(/[^\s_\p{C}]+/gu) ?? ['Document'];
  const capitalise = (word: string, index: number): string =>
    /\p{Lu}/u.test(word) || (index > 0 && MINOR_WORDS.has(word))
      ? word
      : word.replace(/^\p{L}/u, (letter) => letter.toUpperCase());
  return words.map(capitalise).join(' ');
}
