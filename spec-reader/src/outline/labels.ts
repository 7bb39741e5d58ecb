/** The number or letter before a paragraph. */
export interface Label {
  /** Labels of one list share it: "A.", "a.", "1.", "(1)", "•", and "part" and "article". */
  style: string;
  /** Its place in its list, from 1. For an article, the number of its part. */
  ordinal: number;
  /** With the space after it. */
  length: number;
}

const PART = /^PART\s?(?:[-–] )?([1-4]|I{1,3}|one|two|three)\b\.?\s?[-–—:.]?\s?/i;
const PART_NAMES = [/^(?:1|I|one)$/i, /^(?:2|II|two)$/i, /^(?:3|III|three)$/i];
const ARTICLE = /^([1-9])\.\s?\d{1,2}\.?\s(?:[-–]\s)?(?=\p{Lu}[\p{L} -])/u;
const SUBARTICLE = /^[1-9](?:\.\d{1,2}){2,4}\.?\s(?=\p{Lu})/u;
const ITEM = /^(\(?)(\d{1,2}|([a-zA-Z])\3?|[ivx]{2,4})(\.\)?|\)[.)]?)(?:\s|$|(?=\p{Lu}\p{Ll}{2}))/u;
/** Canadian specifications number every level ".1". */
const DECIMAL_ITEM = /^\.(\d{1,2})\s/;
const BULLET = /^(?:[•·▪■●○◦‣§*–-]|o(?=\t| \p{Lu}))\s/u;

function itemLabel(match: RegExpExecArray): Label {
  const { 0: whole, 1: open = '', 2: mark = '', 3: letter, 4: close = '' } = match;
  const { length } = whole;
  if (/\d/.test(mark)) return { style: `${open}1${close}`, ordinal: Number(mark), length };
  if (!letter) return { style: `${open}i${close}`, ordinal: 2, length };
  const first = letter === letter.toUpperCase() ? 'A' : 'a';
  const ordinal = letter.charCodeAt(0) - first.charCodeAt(0) + 1 + 26 * (mark.length - 1);
  return { style: `${open}${first}${close}`, ordinal, length };
}

export function labelOf(text: string): Label | undefined {
  let match;
  if ((match = ITEM.exec(text))) return itemLabel(match);
  if ((match = ARTICLE.exec(text)))
    return { style: 'article', ordinal: Number(match[1]), length: match[0].length };
  if ((match = PART.exec(text))) {
    const [{ length }, name = ''] = match;
    return { style: 'part', ordinal: PART_NAMES.findIndex((form) => form.test(name)) + 1, length };
  }
  if ((match = SUBARTICLE.exec(text))) {
    const numbers = match[0].match(/\d+/g) ?? [];
    const style = numbers.map(() => '1').join('.');
    return { style, ordinal: Number(numbers.at(-1)), length: match[0].length };
  }
  if ((match = DECIMAL_ITEM.exec(text)))
    return { style: '.1', ordinal: Number(match[1]), length: match[0].length };
  return BULLET.test(text) ? { style: '•', ordinal: 0, length: 2 } : undefined;
}
