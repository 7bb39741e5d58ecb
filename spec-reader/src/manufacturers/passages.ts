import type { MentionStanding } from '@leads/contract/reading/reading';
import type { Item } from '../outline/outline';
import { NOT_A_LIST_OF_MAKERS } from '../wording/manufacturers';
import { namesIn, type Name } from './names';

/** An item of the outline, ready to be searched for makers. */
export interface Passage {
  item: Item;
  /** The item's text with unedited master text blanked out, so that offsets are the same. */
  text: string;
  /** What stands before its colon, or the whole of one that is only a heading. Else empty. */
  heading: string;
  /** It stands under a heading such as Submittals or Installer, where firms are not makers. */
  isAboutOthers: boolean;
  names: Name[];
  parent?: Passage;
  children: Passage[];
}

/** A maker found in a passage. */
export interface Naming {
  passage: Passage;
  name: Name;
  /** Where the layout decides it, and not the wording around the name. */
  standing?: MentionStanding;
  /** Where it is not the words beside the name. */
  product?: string | null;
}

const MASTER_TEXT = /\[[^[\]]{0,400}\]|<[^<>]{0,200}>/g;
const HEADING_END = /[:\t]| [-–] (?=.{0,30}[a-z])/;
const MAX_HEADING_LENGTH = 80;
const SENTENCE = /\b(?:shall|provide|furnish|is|are|must|will)\b/i;
const FULL_STOP = /[a-z]{3}\. /i;

function headingOf(text: string): string {
  const marked = text.search(HEADING_END);
  const whole = text.trimEnd();
  const end = marked >= 0 ? marked : whole.length - Number(whole.endsWith('.'));
  const heading = end > MAX_HEADING_LENGTH ? '' : text.slice(0, end);
  const isSentence = SENTENCE.test(heading) || (heading.includes('. ') && FULL_STOP.test(heading));
  return isSentence ? '' : heading.trim();
}

function withoutMasterText(text: string): string {
  const mayHaveAny = text.includes('[') || text.includes('<');
  return mayHaveAny ? text.replace(MASTER_TEXT, ({ length }) => ' '.repeat(length)) : text;
}

export function passagesOf(items: Item[]): Passage[] {
  const passages = new Map<Item | undefined, Passage>();
  for (const item of items) {
    const text = withoutMasterText(item.text);
    const parent = passages.get(item.parent);
    const heading = headingOf(text);
    const passage = {
      item,
      text,
      heading,
      isAboutOthers: Boolean(parent?.isAboutOthers) || NOT_A_LIST_OF_MAKERS.test(heading),
      names: namesIn(text),
      parent,
      children: [],
    };
    passages.set(item, passage);
    parent?.children.push(passage);
  }
  return [...passages.values()];
}

/** The passage and those that it stands under, the nearest first. */
export function lineOf(passage: Passage | undefined): Passage[] {
  return passage ? [passage, ...lineOf(passage.parent)] : [];
}

export function isOnlyHeading({ text, heading }: Passage): boolean {
  return heading !== '' && text.trim().length - heading.length <= 1;
}
