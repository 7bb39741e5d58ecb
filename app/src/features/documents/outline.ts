import type { OutlineSection } from '@leads/contract/documents/routes';
import { fold } from '@leads/contract/text/tokens';

interface Division {
  number: string;
  sections: OutlineSection[];
}

/** Runs of sections in the document's own order, which is not always the order of the numbers. */
export function byDivision(sections: OutlineSection[]): Division[] {
  const divisions: Division[] = [];
  for (const section of sections) {
    const number = section.number.slice(0, 2);
    const last = divisions.at(-1);
    if (last?.number === number) last.sections.push(section);
    else divisions.push({ number, sections: [section] });
  }
  return divisions;
}

/** Sections whose number starts with what is typed, or whose title and makers hold its words. */
export function narrowOutline(sections: OutlineSection[], typed: string): OutlineSection[] {
  const words = fold(typed).split(' ');
  return sections.filter(({ number, title, manufacturers }) => {
    const text = fold([title, ...manufacturers].join(' '));
    return fold(number).startsWith(words.join('')) || words.every((word) => text.includes(word));
  });
}
